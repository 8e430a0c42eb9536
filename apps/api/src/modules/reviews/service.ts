import type { PostedReview, ReviewInput } from '@food-rescue/core/contract/reviews';
import { japanDay } from '@food-rescue/core/rules/japan-time';
import {
  BADGES,
  EMPTY_TALLY,
  badgesOf,
  daysLeftToReview,
  ratingTenthsOf,
  withReview,
} from '@food-rescue/core/rules/ratings';
import { eq, sql } from 'drizzle-orm';
import { only } from '../../db/rows';
import type { Tx } from '../../db/store';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { users } from '../accounts/tables';
import { sendMessage } from '../messages/service';
import { lockReservation, markReviewed } from '../reservations/moves';
import { ownedBy } from '../reservations/service';
import { memberIdsOf, roleIn } from '../shops/members';
import { setShopRating } from '../shops/service';
import { badgeChanges, reviewMonths, reviewTallies, reviews, type ReviewRow } from './tables';
import { toReview } from './views';

async function countReview(
  ctx: Context,
  tx: Tx,
  review: ReviewRow,
): Promise<PostedReview['effect']> {
  const { shopId, stars, createdAt } = review;
  // The update changes nothing but takes the row's lock, so a shop's reviews count one at a time.
  const { tally: before } = only(
    await tx
      .insert(reviewTallies)
      .values({ shopId, tally: EMPTY_TALLY })
      .onConflictDoUpdate({ target: reviewTallies.shopId, set: { shopId } })
      .returning(),
  );
  const tally = withReview(before, review);
  await tx.update(reviewTallies).set({ tally }).where(eq(reviewTallies.shopId, shopId));
  await tx
    .insert(reviewMonths)
    .values({ shopId, month: japanDay(createdAt).slice(0, 7), reviewCount: 1, starSum: stars })
    .onConflictDoUpdate({
      target: [reviewMonths.shopId, reviewMonths.month],
      set: {
        reviewCount: sql`${reviewMonths.reviewCount} + 1`,
        starSum: sql`${reviewMonths.starSum} + ${stars}`,
      },
    });

  const held = badgesOf(before);
  const badges = badgesOf(tally);
  const ratingTenths = ratingTenthsOf(tally);
  await setShopRating(tx, shopId, { ratingTenths, reviewCount: tally.count, badges });
  for (const badge of BADGES) {
    const earned = badges.includes(badge);
    if (earned === held.includes(badge)) continue;
    await tx.insert(badgeChanges).values({ shopId, badge, earned, at: createdAt });
    const kind = earned ? 'badgeEarned' : 'badgeLapsed';
    await sendMessage(ctx, tx, await memberIdsOf(tx, shopId), { kind, shopId, badge });
  }
  return {
    ratingAvg: ratingTenths / 10,
    reviewCount: tally.count,
    earned: badges.filter((badge) => !held.includes(badge)),
  };
}

export function postReview(
  ctx: Context,
  userId: string,
  reservationId: string,
  { stars, tags, comment }: ReviewInput,
): Promise<PostedReview> {
  return ctx.transaction(async (tx) => {
    const reservation = ownedBy(userId, await lockReservation(tx, reservationId));
    const { shopId, collectedAt, item } = reservation;
    const now = ctx.clock.now();
    if (!collectedAt) throw new Refusal('review_before_pickup');
    if (reservation.reviewedAt) throw new Refusal('already_reviewed');
    if (daysLeftToReview(collectedAt, now) === 0) throw new Refusal('review_window_closed');
    if (await roleIn(tx, shopId, userId)) throw new Refusal('own_shop_review');

    const review = only(
      await tx
        .insert(reviews)
        .values({
          reservationId,
          shopId,
          userId,
          itemName: item.name,
          stars,
          tags,
          comment: comment || null,
          createdAt: now,
        })
        .returning(),
    );
    await markReviewed(tx, reservation, now);
    const author = only(
      await tx.select({ name: users.displayName }).from(users).where(eq(users.id, userId)),
    );
    const effect = await countReview(ctx, tx, review);
    return { ...toReview(review, author.name), reservationId, userId, effect };
  });
}

/** The stars and tags go on counting. A comment could name its writer, so it goes. */
export async function anonymiseReviews(tx: Tx, userId: string): Promise<void> {
  await tx.update(reviews).set({ userId: null, comment: null }).where(eq(reviews.userId, userId));
}

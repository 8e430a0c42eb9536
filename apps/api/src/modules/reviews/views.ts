import type { Answer, Received } from '@food-rescue/core/contract/endpoints';
import type { Reputation, Review } from '@food-rescue/core/contract/reviews';
import {
  BADGES,
  EMPTY_TALLY,
  meanTenths,
  ratingTenthsOf,
  type Badge,
} from '@food-rescue/core/rules/ratings';
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Sql } from '../../db/engine';
import { pageOf } from '../../db/rows';
import { users } from '../accounts/tables';
import {
  badgeChanges,
  carriesTag,
  reviewMonths,
  reviewTallies,
  reviews,
  type ReviewRow,
} from './tables';

const PAGE_SIZE = 20;
const MONTHS_SHOWN = 12;

export function toReview(row: ReviewRow, author: string | null): Review {
  const { id, shopId, itemName, stars, tags } = row;
  const comment = row.hiddenAt ? null : row.comment;
  return {
    id,
    shopId,
    author,
    itemName,
    stars,
    tags,
    comment,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function listReviews(
  db: Sql,
  shopId: string,
  { tag, cursor }: Received<'GET /shops/:id/reviews', 'query'>,
): Promise<Answer<'GET /shops/:id/reviews'>> {
  const rows = await db
    .select({ ...getTableColumns(reviews), author: users.displayName })
    .from(reviews)
    .leftJoin(users, eq(users.id, reviews.userId))
    .where(
      and(
        eq(reviews.shopId, shopId),
        tag && carriesTag(tag),
        cursor &&
          sql`(${reviews.createdAt}, ${reviews.id}) < (${cursor.at.toISOString()}, ${cursor.id})`,
      ),
    )
    .orderBy(desc(reviews.createdAt), desc(reviews.id))
    .limit(PAGE_SIZE + 1);
  const { items, nextCursor } = pageOf(rows, PAGE_SIZE, (row) => row.createdAt);
  return { items: items.map((row) => toReview(row, row.author)), nextCursor };
}

async function heldSince(db: Sql, shopId: string, badge: Badge): Promise<string | null> {
  const [last] = await db
    .select()
    .from(badgeChanges)
    .where(and(eq(badgeChanges.shopId, shopId), eq(badgeChanges.badge, badge)))
    .orderBy(desc(badgeChanges.id))
    .limit(1);
  return last?.earned ? last.at.toISOString() : null;
}

export async function reputationOf(db: Sql, shopId: string): Promise<Reputation> {
  const [row] = await db.select().from(reviewTallies).where(eq(reviewTallies.shopId, shopId));
  const tally = row?.tally ?? EMPTY_TALLY;
  const months = await db
    .select()
    .from(reviewMonths)
    .where(eq(reviewMonths.shopId, shopId))
    .orderBy(desc(reviewMonths.month))
    .limit(MONTHS_SHOWN);
  return {
    ratingAvg: ratingTenthsOf(tally) / 10,
    reviewCount: tally.count,
    spread: tally.spread,
    badges: await Promise.all(
      BADGES.map(async (badge) => ({
        badge,
        tagged: tally.tagged[badge],
        since: await heldSince(db, shopId, badge),
      })),
    ),
    months: months.map(({ month, reviewCount, starSum }) => ({
      month,
      reviewCount,
      ratingAvg: meanTenths(starSum, reviewCount) / 10,
    })),
  };
}

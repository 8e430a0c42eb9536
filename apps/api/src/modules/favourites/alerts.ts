import { startOfJapanDay } from '@food-rescue/core/rules/japan-time';
import { listingStatusAt } from '@food-rescue/core/rules/listings';
import { MOST_ALERTS_A_DAY } from '@food-rescue/core/rules/messages';
import { and, eq, gte, lt, notExists } from 'drizzle-orm';
import type { Job } from '../../platform/module';
import { users } from '../accounts/tables';
import { listings } from '../listings/tables';
import { sendMessage } from '../messages/service';
import { messages } from '../messages/tables';
import { shops } from '../shops/tables';
import { favourites } from './tables';

/** A job, so that publishing takes no longer for a shop with many followers. */
export const alertFollowers: Job<{ shopId: string; listingId: string }> = {
  name: 'alert followers',
  run: (ctx, { shopId, listingId }) =>
    ctx.transaction(async (tx) => {
      // One shop's alerts take turns across processes, so that the daily count is exact.
      await tx.query('select pg_advisory_xact_lock(hashtextextended($1, 0))', [`alerts ${shopId}`]);
      const now = ctx.clock.now();
      const [listing] = await tx.select().from(listings).where(eq(listings.id, listingId));
      if (!listing || listingStatusAt(listing, now) !== 'open') return;

      const isAlert = and(
        eq(messages.userId, favourites.userId),
        eq(messages.kind, 'newListing'),
        eq(messages.shopId, shopId),
      );
      const alertsToday = tx.$count(
        messages,
        and(isAlert, gte(messages.createdAt, startOfJapanDay(now))),
      );
      const sameAlert = tx
        .select()
        .from(messages)
        .where(and(isAlert, eq(messages.listingId, listingId)));
      const followers = await tx
        .select({ id: favourites.userId })
        .from(favourites)
        .innerJoin(users, eq(users.id, favourites.userId))
        .innerJoin(shops, eq(shops.id, favourites.shopId))
        .where(
          and(
            eq(favourites.shopId, shopId),
            eq(shops.status, 'active'),
            eq(favourites.alertsOn, true),
            eq(users.notifyEnabled, true),
            lt(alertsToday, MOST_ALERTS_A_DAY),
            notExists(sameAlert),
          ),
        );
      const userIds = followers.map(({ id }) => id);
      await sendMessage(ctx, tx, userIds, { kind: 'newListing', shopId, listingId });
    }),
};

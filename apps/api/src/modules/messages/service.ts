import type { Message } from '@food-rescue/core/contract/messages';
import { DAY_MS, HOUR_MS, shifted } from '@food-rescue/core/rules/japan-time';
import { listingStatusAt } from '@food-rescue/core/rules/listings';
import type { MessageKind } from '@food-rescue/core/rules/messages';
import type { Badge } from '@food-rescue/core/rules/ratings';
import { and, desc, eq, inArray, lt, not } from 'drizzle-orm';
import type { Tx } from '../../db/store';
import type { Context } from '../../platform/context';
import type { Job } from '../../platform/module';
import { listings } from '../listings/tables';
import { shops } from '../shops/tables';
import { messages } from './tables';

const BATCH_SIZE = 500;
const MOST_LISTED = 100;
const KEEP_MS = 30 * DAY_MS;

export interface MessageContent {
  kind: MessageKind;
  shopId?: string;
  listingId?: string;
  reservationId?: string;
  badge?: Badge;
}

/** One failed send holds up no other, and a retry repeats only the failed ones. */
export const pushMessages: Job<{ ids: string[] }> = {
  name: 'push messages',
  async run({ db, push }, { ids }) {
    const waiting = await db
      .select()
      .from(messages)
      .where(and(inArray(messages.id, ids), not(messages.isPushed)));
    const pushed: string[] = [];
    const failures: unknown[] = [];
    for (const { id, userId, kind, shopId, listingId, reservationId, badge } of waiting) {
      await push.send(userId, { id, kind, shopId, listingId, reservationId, badge }).then(
        () => pushed.push(id),
        (error: unknown) => failures.push(error),
      );
    }
    await db.update(messages).set({ isPushed: true }).where(inArray(messages.id, pushed));
    if (failures.length > 0) throw failures[0];
  },
};

/** Stores a message for each user, and pushes it once `tx` has committed. */
export async function sendMessage(
  ctx: Context,
  tx: Tx,
  userIds: readonly string[],
  content: MessageContent,
): Promise<void> {
  const createdAt = ctx.clock.now();
  for (let start = 0; start < userIds.length; start += BATCH_SIZE) {
    const batch = userIds.slice(start, start + BATCH_SIZE);
    const stored = await tx
      .insert(messages)
      .values(batch.map((userId) => ({ ...content, userId, createdAt })))
      .returning({ id: messages.id });
    await ctx.jobs.enqueue(tx, pushMessages, { ids: stored.map(({ id }) => id) });
  }
}

export async function listMessages({ db, clock }: Context, userId: string): Promise<Message[]> {
  const now = clock.now();
  const rows = await db
    .select({ message: messages, listing: listings, shopName: shops.name })
    .from(messages)
    .leftJoin(listings, eq(listings.id, messages.listingId))
    .leftJoin(shops, eq(shops.id, messages.shopId))
    .where(eq(messages.userId, userId))
    .orderBy(desc(messages.createdAt), messages.id)
    .limit(MOST_LISTED);
  return rows.map(({ message, listing, shopName }) => {
    const { id, kind, shopId, listingId, reservationId, badge, createdAt } = message;
    const stale =
      kind === 'newListing'
        ? !listing || listingStatusAt(listing, now) !== 'open'
        : createdAt < shifted(now, kind === 'pickupReminder' ? -HOUR_MS : -DAY_MS);
    const listingName = listing?.name ?? null;
    return {
      id,
      kind,
      shopId,
      shopName,
      listingId,
      listingName,
      reservationId,
      badge,
      stale,
      createdAt: createdAt.toISOString(),
    };
  });
}

export async function forgetOldMessages({ db, clock }: Context): Promise<void> {
  await db.delete(messages).where(lt(messages.createdAt, shifted(clock.now(), -KEEP_MS)));
}

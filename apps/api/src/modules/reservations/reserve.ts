import type { Reservation } from '@food-rescue/core/contract/reservations';
import { hasHoldLapsed } from '@food-rescue/core/rules/reservations';
import { inArray } from 'drizzle-orm';
import type { Tx } from '../../db/store';
import { perServer, type Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { inTurns } from '../../platform/turns';
import { changeStock, lockListing } from '../listings/stock';
import { getShop } from '../shops/service';
import { newHold, refusalOf, replayOf, type Standing, type Wish } from './admission';
import { endLapsedHoldsOf } from './holds';
import { announceReservation } from './moves';
import { reservations, type ReservationRow } from './tables';
import { toReservation } from './views';

// A user's row is the lock that keeps their count of holds, and their keys, true across listings.
const LOCK_USERS = 'select id from users where id = any($1::uuid[]) order by id for no key update';

// Planned each time: a plan kept from when the table was small would scan all of it.
const USERS_STANDING = `
  select wish.user_id as "userId",
    (select count(*) filter (where status = 'held' and hold_expires_at > $3) from reservations
      where user_id = wish.user_id and status in ('held', 'paid')) as holds,
    (select id from reservations
      where user_id = wish.user_id and idempotency_key = wish.key) as "earlierId"
  from unnest($1::uuid[], $2::text[]) as wish (user_id, key)`;

const INSERT_HOLDS = `
  insert into reservations (id, listing_id, shop_id, user_id, idempotency_key, item, quantity,
    amount_yen, pickup_at, pickup_day, status, hold_expires_at, created_at)
  select * from json_to_recordset($1::text::json) as hold (id uuid, "listingId" uuid, "shopId" uuid,
    "userId" uuid, "idempotencyKey" text, item jsonb, quantity smallint, "amountYen" integer,
    "pickupAt" timestamptz, "pickupDay" date, status reservation_status,
    "holdExpiresAt" timestamptz, "createdAt" timestamptz)`;

function keyOf({ userId, idempotencyKey }: Wish | ReservationRow): string {
  return `${userId} ${idempotencyKey}`;
}

async function lockUsers(
  tx: Tx,
  wishes: Wish[],
  now: Date,
): Promise<{ holds: Map<string, number>; earlier: Map<string, ReservationRow> }> {
  const userIds = wishes.map(({ userId }) => userId);
  const locked = await tx.query<{ id: string }>(LOCK_USERS, [userIds], 'lock users');
  const existing = new Set(locked.rows.map(({ id }) => id));
  const { rows } = await tx.query<{ userId: string; holds: number; earlierId: string | null }>(
    USERS_STANDING,
    [userIds, wishes.map(({ idempotencyKey }) => idempotencyKey ?? null), now.toISOString()],
  );
  const earlierIds = rows.flatMap(({ earlierId }) => earlierId ?? []);
  const earlier = earlierIds.length
    ? await tx.select().from(reservations).where(inArray(reservations.id, earlierIds))
    : [];
  return {
    holds: new Map(
      rows.filter(({ userId }) => existing.has(userId)).map(({ userId, holds }) => [userId, holds]),
    ),
    earlier: new Map(earlier.map((row) => [keyOf(row), row])),
  };
}

/** Judges one listing's wishes in their order of arrival, under one lock and one commit. */
async function admit(
  ctx: Context,
  tx: Tx,
  listingId: string,
  wishes: Wish[],
): Promise<(Reservation | Refusal)[]> {
  let listing = await lockListing(tx, listingId);
  const shop = await getShop(tx, listing.shopId);
  const now = ctx.clock.now();
  let users = await lockUsers(tx, wishes, now);
  const mayNeedLapsedHolds =
    wishes.reduce((sum, { quantity }) => sum + quantity, 0) > listing.quantityLeft ||
    [...users.earlier.values()].some((row) => hasHoldLapsed(row, now));
  if (mayNeedLapsedHolds && (await endLapsedHoldsOf(ctx, tx, listingId))) {
    listing = await lockListing(tx, listingId);
    users = await lockUsers(tx, wishes, now);
  }

  const { holds, earlier } = users;
  const { quantityLeft } = listing;
  const { minimumYen } = ctx.payments;
  const standing: Standing = { listing, shop, quantityLeft, holds, minimumYen, now };
  const made: ReservationRow[] = [];
  const outcomes = wishes.map((wish) => {
    const repeated = wish.idempotencyKey === undefined ? undefined : earlier.get(keyOf(wish));
    if (repeated) return replayOf(wish, repeated);
    const refusal = refusalOf(wish, standing);
    if (refusal) return refusal;
    const hold = newHold(wish, listing, now);
    standing.quantityLeft -= hold.quantity;
    holds.set(wish.userId, (holds.get(wish.userId) ?? 0) + 1);
    if (wish.idempotencyKey !== undefined) earlier.set(keyOf(wish), hold);
    made.push(hold);
    return hold;
  });

  if (made.length > 0) {
    await tx.query(INSERT_HOLDS, [JSON.stringify(made)], 'insert holds');
    await changeStock(tx, listing, standing.quantityLeft - quantityLeft);
    for (const hold of made) announceReservation(tx, hold);
  }
  return outcomes.map((outcome) =>
    outcome instanceof Refusal ? outcome : toReservation(outcome, shop),
  );
}

// A popular listing's row is the bottleneck, so wishes that arrive while it is locked share a turn.
const turnsOf = perServer((ctx) =>
  inTurns((listingId, wishes: Wish[]) =>
    ctx.transaction((tx) => admit(ctx, tx, listingId, wishes)),
  ),
);

export async function reserve(ctx: Context, wish: Wish): Promise<Reservation> {
  const outcome = await turnsOf(ctx)(wish.listingId, wish);
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

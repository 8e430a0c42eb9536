import type { Answer, Received } from '@food-rescue/core/contract/endpoints';
import type { Reservation } from '@food-rescue/core/contract/reservations';
import { shifted } from '@food-rescue/core/rules/japan-time';
import {
  LATE_TICKET_MS,
  NO_SHOW_GRACE_MS,
  hasHoldLapsed,
  isInTimeToCancel,
} from '@food-rescue/core/rules/reservations';
import { and, asc, eq, gt, not, or, sql } from 'drizzle-orm';
import { pageOf } from '../../db/rows';
import type { Tx } from '../../db/store';
import type { Context } from '../../platform/context';
import { Refusal, found } from '../../platform/refusal';
import { getShop } from '../shops/service';
import { shops } from '../shops/tables';
import { lockCurrent } from './holds';
import { cancelReservation } from './moves';
import { IS_HELD, IS_OPEN, IS_PAID, WAS_PAID, reservations, type ReservationRow } from './tables';
import { toReservation } from './views';

const PAGE_SIZE = 30;

/** Someone else's reservation is answered as if it did not exist. */
export function ownedBy(userId: string, reservation: ReservationRow): ReservationRow {
  if (reservation.userId !== userId) throw new Refusal('not_found');
  return reservation;
}

export async function getOwnReservation(
  ctx: Context,
  userId: string,
  reservationId: string,
): Promise<Reservation> {
  const [row] = await ctx.db
    .select({ reservation: reservations, shop: shops })
    .from(reservations)
    .innerJoin(shops, eq(shops.id, reservations.shopId))
    .where(and(eq(reservations.id, reservationId), eq(reservations.userId, userId)));
  const { reservation, shop } = found(row);
  const current = hasHoldLapsed(reservation, ctx.clock.now())
    ? await ctx.transaction((tx) => lockCurrent(ctx, tx, reservationId))
    : reservation;
  return toReservation(current, shop);
}

/** Holds that were never paid for appear while they last, and leave no history. */
export async function listOwnReservations(
  ctx: Context,
  userId: string,
  { scope, cursor }: Received<'GET /reservations', 'query'>,
): Promise<Answer<'GET /reservations'>> {
  const now = ctx.clock.now();
  const { id, pickupAt, holdExpiresAt } = reservations;
  const isTicket = sql`(${IS_PAID} and ${gt(pickupAt, shifted(now, -LATE_TICKET_MS))})`;
  const isUpcoming = scope === 'upcoming';
  const [beyond, direction] = isUpcoming ? [sql`>`, sql`asc`] : [sql`<`, sql`desc`];
  const rows = await ctx.db
    .select({ id, reservation: reservations, shop: shops })
    .from(reservations)
    .innerJoin(shops, eq(shops.id, reservations.shopId))
    .where(
      and(
        eq(reservations.userId, userId),
        isUpcoming
          ? and(IS_OPEN, or(isTicket, and(IS_HELD, gt(holdExpiresAt, now))))
          : and(WAS_PAID, not(isTicket)),
        cursor && sql`(${pickupAt}, ${id}) ${beyond} (${cursor.at.toISOString()}, ${cursor.id})`,
      ),
    )
    .orderBy(sql`${pickupAt} ${direction}, ${id} ${direction}`)
    .limit(PAGE_SIZE + 1);
  const { items, nextCursor } = pageOf(rows, PAGE_SIZE, (row) => row.reservation.pickupAt);
  return { items: items.map((row) => toReservation(row.reservation, row.shop)), nextCursor };
}

export function cancelOwnReservation(
  ctx: Context,
  userId: string,
  reservationId: string,
): Promise<Reservation> {
  return ctx.transaction(async (tx) => {
    let row = ownedBy(userId, await lockCurrent(ctx, tx, reservationId));
    if (row.status === 'paid' && !isInTimeToCancel(row.pickupAt, ctx.clock.now())) {
      throw new Refusal('too_late_to_cancel');
    }
    // Asking again after a lost answer is not an error.
    if (row.status !== 'cancelled' && row.status !== 'refunded') {
      row = await cancelReservation(ctx, tx, row, { by: 'rescuer', actorId: userId });
    }
    return toReservation(row, await getShop(tx, row.shopId));
  });
}

/** Refuses while a paid pickup is still to come, and otherwise lets go of the user's holds. */
export async function releaseBeforeDeletion(ctx: Context, tx: Tx, userId: string): Promise<void> {
  const open = await tx
    .select()
    .from(reservations)
    .where(and(eq(reservations.userId, userId), IS_OPEN))
    .orderBy(asc(reservations.id))
    .for('no key update');
  const pastBefore = shifted(ctx.clock.now(), -NO_SHOW_GRACE_MS);
  if (open.some(({ status, pickupAt }) => status === 'paid' && pickupAt > pastBefore)) {
    throw new Refusal('pickup_upcoming');
  }
  for (const hold of open.filter(({ status }) => status === 'held')) {
    await cancelReservation(ctx, tx, hold, { by: 'rescuer', actorId: userId });
  }
  await tx
    .update(reservations)
    .set({ idempotencyKey: null })
    .where(eq(reservations.userId, userId));
}

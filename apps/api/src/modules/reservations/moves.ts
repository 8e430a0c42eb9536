import { randomInt } from 'node:crypto';
import { DAY_MS, japanDay, shifted } from '@food-rescue/core/rules/japan-time';
import {
  canMoveReservation,
  type Canceller,
  type ReservationStatus,
} from '@food-rescue/core/rules/reservations';
import { and, eq, gte, or, sql } from 'drizzle-orm';
import type { Tx } from '../../db/store';
import type { Context } from '../../platform/context';
import { Refusal, found } from '../../platform/refusal';
import { newToken } from '../../platform/tokens';
import { changeStock, lockListing } from '../listings/stock';
import { IS_PAID, WAS_PAID, reservationMoves, reservations, type ReservationRow } from './tables';

const SECRET_BYTES = 16;

export interface Move {
  to: ReservationStatus;
  actorId: string | null;
  /** A short code for why, never someone's own words. */
  reason: string;
  changes?: Partial<ReservationRow>;
}

export async function lockReservation(tx: Tx, reservationId: string): Promise<ReservationRow> {
  const [row] = await tx
    .select()
    .from(reservations)
    .where(eq(reservations.id, reservationId))
    .for('no key update');
  return found(row);
}

export function announceReservation(tx: Tx, { id, shopId, userId, status }: ReservationRow): void {
  tx.announce({ topic: 'reservation', reservationId: id, shopId, userId, status });
}

/** The one place where a reservation's status changes. */
export async function moveReservation(
  ctx: Context,
  tx: Tx,
  { id, status: from }: ReservationRow,
  { to, actorId, reason, changes }: Move,
): Promise<ReservationRow> {
  const [reservation] = canMoveReservation(from, to)
    ? await tx
        .update(reservations)
        .set({ ...changes, status: to })
        .where(and(eq(reservations.id, id), eq(reservations.status, from)))
        .returning()
    : [];
  if (!reservation) throw new Refusal('reservation_changed', { details: { status: from } });
  await tx
    .insert(reservationMoves)
    .values({ reservationId: id, from, to, actorId, reason, at: ctx.clock.now() });
  announceReservation(tx, reservation);
  await ctx.emit(tx, 'reservationMoved', { reservation, from });
  return reservation;
}

async function unusedCode(tx: Tx, shopId: string, now: Date): Promise<string> {
  const isRecent = and(WAS_PAID, gte(reservations.pickupDay, japanDay(shifted(now, -DAY_MS))));
  for (;;) {
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    // Two payments that draw the same code at once take turns, and the second draws again.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${shopId + code}, 0))`);
    const taken = await tx.$count(
      reservations,
      and(eq(reservations.shopId, shopId), eq(reservations.code, code), or(IS_PAID, isRecent)),
    );
    if (taken === 0) return code;
  }
}

export async function markPaid(
  ctx: Context,
  tx: Tx,
  held: ReservationRow,
  paymentRef: string,
): Promise<ReservationRow> {
  const paidAt = ctx.clock.now();
  const code = await unusedCode(tx, held.shopId, paidAt);
  return moveReservation(ctx, tx, held, {
    to: 'paid',
    actorId: held.userId,
    reason: 'charged',
    changes: { paidAt, paymentRef, code, secret: newToken(SECRET_BYTES) },
  });
}

export interface Cancellation {
  by: Canceller;
  actorId: string | null;
  /** The shop's words to the rescuer. */
  explanation?: string;
}

/** Stock returns, unless the shop cancelled: then the food is not there to sell. */
export async function cancelReservation(
  ctx: Context,
  tx: Tx,
  reservation: ReservationRow,
  { by, actorId, explanation }: Cancellation,
): Promise<ReservationRow> {
  if (reservation.status === 'refunded') {
    throw new Refusal('reservation_changed', { details: { status: reservation.status } });
  }
  if (by !== 'shop') {
    await changeStock(tx, await lockListing(tx, reservation.listingId), reservation.quantity);
  }
  return moveReservation(ctx, tx, reservation, {
    to: 'cancelled',
    actorId,
    reason: by,
    changes: { cancelledBy: by, cancelReason: explanation },
  });
}

export async function markReviewed(tx: Tx, reservation: ReservationRow, at: Date): Promise<void> {
  await tx.update(reservations).set({ reviewedAt: at }).where(eq(reservations.id, reservation.id));
  announceReservation(tx, reservation);
}

import { hasHoldLapsed } from '@food-rescue/core/rules/reservations';
import { and, eq, lte, type SQL } from 'drizzle-orm';
import type { Tx } from '../../db/store';
import type { Context } from '../../platform/context';
import { cancelReservation, lockReservation } from './moves';
import { IS_HELD, reservations, type ReservationRow } from './tables';

const EXPIRY = { by: 'expiry', actorId: null } as const;

function isLapsed(ctx: Context, listingId?: string): SQL | undefined {
  const ofListing = listingId === undefined ? undefined : eq(reservations.listingId, listingId);
  return and(IS_HELD, lte(reservations.holdExpiresAt, ctx.clock.now()), ofListing);
}

/** Locks a reservation and brings it up to date: a hold ends at its deadline, not at the sweep. */
export async function lockCurrent(
  ctx: Context,
  tx: Tx,
  reservationId: string,
): Promise<ReservationRow> {
  const row = await lockReservation(tx, reservationId);
  return hasHoldLapsed(row, ctx.clock.now()) ? cancelReservation(ctx, tx, row, EXPIRY) : row;
}

/** Says whether any stock came back. A hold that is locked is being settled by someone else. */
export async function endLapsedHoldsOf(ctx: Context, tx: Tx, listingId: string): Promise<boolean> {
  const lapsed = await tx
    .select()
    .from(reservations)
    .where(isLapsed(ctx, listingId))
    .for('no key update', { skipLocked: true });
  for (const hold of lapsed) await cancelReservation(ctx, tx, hold, EXPIRY);
  return lapsed.length > 0;
}

/** Ends the lapsed holds of one listing, or of all, in a short transaction per listing. */
export async function endLapsedHolds(ctx: Context, onlyListingId?: string): Promise<void> {
  const affected = await ctx.db
    .selectDistinct({ listingId: reservations.listingId })
    .from(reservations)
    .where(isLapsed(ctx, onlyListingId));
  for (const { listingId } of affected) {
    await ctx.transaction((tx) => endLapsedHoldsOf(ctx, tx, listingId));
  }
}

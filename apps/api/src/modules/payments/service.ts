import type { Reservation } from '@food-rescue/core/contract/reservations';
import { eq } from 'drizzle-orm';
import { only } from '../../db/rows';
import type { Tx } from '../../db/store';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { hashToken } from '../../platform/tokens';
import { lockCurrent } from '../reservations/holds';
import { getOwnReservation, ownedBy } from '../reservations/service';
import { charge } from './charge';
import { abandon } from './outcomes';
import { payments, type PaymentRow } from './tables';

/** Room for every card in a wallet, but not for testing stolen ones. */
export const MOST_PAYMENTS_PER_HOLD = 20;

type Wish = Pick<PaymentRow, 'reservationId' | 'methodHash' | 'idempotencyKey'>;

/** The payment that this request repeats, else the open one, else a new one; null without a hold. */
async function currentPayment(
  ctx: Context,
  tx: Tx,
  userId: string,
  wish: Wish,
): Promise<PaymentRow | null> {
  const { reservationId, idempotencyKey, methodHash } = wish;
  const { status, amountYen } = ownedBy(userId, await lockCurrent(ctx, tx, reservationId));
  if (status !== 'held') return null;
  const tries = await tx.select().from(payments).where(eq(payments.reservationId, reservationId));
  const repeated = tries.find((each) => idempotencyKey && each.idempotencyKey === idempotencyKey);
  if (repeated && repeated.methodHash !== methodHash) throw new Refusal('idempotency_key_reused');
  const known = repeated ?? tries.find((each) => each.status === 'open');
  if (known) return known;
  if (tries.length >= MOST_PAYMENTS_PER_HOLD) throw new Refusal('rate_limited');
  const values = { ...wish, amountYen, status: 'open', createdAt: ctx.clock.now() } as const;
  return only(await tx.insert(payments).values(values).returning());
}

/**
 * Requests with the same card share one payment; another card replaces it. A request opens at
 * most one payment, so rivals cannot go on cancelling each other.
 */
export async function pay(
  ctx: Context,
  userId: string,
  reservationId: string,
  paymentMethod: string,
  idempotencyKey: string | null = null,
): Promise<Reservation> {
  const methodHash = hashToken(reservationId + paymentMethod);
  const wish = { reservationId, methodHash, idempotencyKey };
  const next = (): Promise<PaymentRow | null> =>
    ctx.transaction((tx) => currentPayment(ctx, tx, userId, wish));

  let payment = await next();
  while (payment && payment.methodHash !== methodHash) {
    await abandon(ctx, payment.id);
    payment = await next();
  }
  if (payment?.status === 'open') await charge(ctx, payment, paymentMethod);

  const reservation = await getOwnReservation(ctx, userId, reservationId);
  if (reservation.paidAt !== null) return reservation;
  if (!payment || reservation.status !== 'held') throw new Refusal('hold_expired');
  const { declineMessage } = only(
    await ctx.db.select().from(payments).where(eq(payments.id, payment.id)),
  );
  if (declineMessage === null) throw new Refusal('payment_replaced');
  throw new Refusal('payment_declined', { message: declineMessage });
}

import type { Reservation } from '@food-rescue/core/contract/reservations';
import { and, eq, ne } from 'drizzle-orm';
import { only } from '../../db/rows';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import type { ChargeState, NoAnswer } from '../../ports/payments';
import { lockCurrent } from '../reservations/holds';
import { markPaid } from '../reservations/moves';
import { getOwnReservation, ownedBy } from '../reservations/service';
import { oweRefund } from './refunds';
import { payments, type PaymentRow } from './tables';

/** Records what the provider said. Money that no live hold waits for goes back. */
async function settle(
  ctx: Context,
  payment: PaymentRow,
  state: ChargeState | NoAnswer,
): Promise<void> {
  if (state.kind === 'noAnswer' || state.kind === 'open') throw new Refusal('payment_timeout');
  if (state.kind === 'actionRequired') {
    throw new Refusal('payment_action_required', { details: { clientSecret: state.clientSecret } });
  }
  await ctx.transaction(async (tx) => {
    const reservation = await lockCurrent(ctx, tx, payment.reservationId);
    const [changed] = await tx
      .update(payments)
      .set({ status: state.kind })
      .where(and(eq(payments.id, payment.id), ne(payments.status, 'succeeded')))
      .returning();
    if (changed?.status !== 'succeeded') return;
    if (reservation.status === 'held')
      await markPaid(ctx, tx, reservation, changed.providerRef ?? '');
    else await oweRefund(ctx, tx, payment.id);
  });
}

export async function abandon(ctx: Context, payment: PaymentRow): Promise<void> {
  const { providerRef } = payment;
  await settle(
    ctx,
    payment,
    providerRef ? await ctx.payments.cancel(providerRef) : { kind: 'cancelled' },
  );
}

export async function pay(
  ctx: Context,
  userId: string,
  reservationId: string,
  paymentMethod: string,
): Promise<Reservation> {
  for (;;) {
    const next = await ctx.transaction(async (tx) => {
      const { status, amountYen } = ownedBy(userId, await lockCurrent(ctx, tx, reservationId));
      if (status !== 'held') return null;
      const isOpen = and(eq(payments.reservationId, reservationId), eq(payments.status, 'open'));
      const [earlier] = await tx.select().from(payments).where(isOpen);
      if (earlier) return { payment: earlier, isNew: false };
      const values = {
        reservationId,
        amountYen,
        status: 'open',
        createdAt: ctx.clock.now(),
      } as const;
      return { payment: only(await tx.insert(payments).values(values).returning()), isNew: true };
    });
    if (!next) break;
    const { payment, isNew } = next;
    if (!isNew) {
      await abandon(ctx, payment);
      continue;
    }
    const prepared = await ctx.payments.prepare({
      paymentId: payment.id,
      amountYen: payment.amountYen,
    });
    if (prepared.kind === 'noAnswer') throw new Refusal('payment_timeout');
    await ctx.db
      .update(payments)
      .set({ providerRef: prepared.ref })
      .where(eq(payments.id, payment.id));
    const state = await ctx.payments.charge(prepared.ref, paymentMethod);
    await settle(ctx, payment, state);
    if (state.kind === 'declined')
      throw new Refusal('payment_declined', { message: state.message });
  }
  const reservation = await getOwnReservation(ctx, userId, reservationId);
  if (reservation.paidAt === null) throw new Refusal('hold_expired');
  return reservation;
}

import { and, eq, isNull, ne } from 'drizzle-orm';
import { only } from '../../db/rows';
import type { Context } from '../../platform/context';
import type { Job } from '../../platform/module';
import { Refusal } from '../../platform/refusal';
import type { ChargeState, NoAnswer } from '../../ports/payments';
import { lockCurrent } from '../reservations/holds';
import { markPaid } from '../reservations/moves';
import { oweRefund } from './refunds';
import { payments } from './tables';

/** Records what the provider said. Money that no live hold waits for goes back. */
export async function recordOutcome(
  ctx: Context,
  { id, reservationId }: { id: string; reservationId: string },
  state: ChargeState | NoAnswer,
): Promise<void> {
  if (state.kind === 'noAnswer' || state.kind === 'open') throw new Refusal('payment_timeout');
  const declineMessage = state.kind === 'declined' ? state.message : null;
  // News of money taken overrides any other ending, so that it is never kept unnoticed.
  const isNews =
    state.kind === 'succeeded' ? ne(payments.status, 'succeeded') : eq(payments.status, 'open');
  await ctx.transaction(async (tx) => {
    const reservation = await lockCurrent(ctx, tx, reservationId);
    const [changed] = await tx
      .update(payments)
      .set({ status: state.kind, declineMessage })
      .where(and(eq(payments.id, id), isNews))
      .returning();
    if (changed?.status !== 'succeeded') return;
    if (reservation.status !== 'held') return oweRefund(ctx, tx, id);
    await markPaid(ctx, tx, reservation, changed.providerRef ?? '');
  });
}

/** Ends an open payment: cancelled, unless the provider says that it has already ended. */
export async function abandon(ctx: Context, paymentId: string): Promise<void> {
  const isIt = eq(payments.id, paymentId);
  // A charge starts only once its reference is stored, so one without it can be ended here.
  await ctx.db
    .update(payments)
    .set({ status: 'cancelled' })
    .where(and(isIt, isNull(payments.providerRef)));
  const payment = only(await ctx.db.select().from(payments).where(isIt));
  if (payment.status !== 'open' || payment.providerRef === null) return;
  await recordOutcome(ctx, payment, await ctx.payments.cancel(payment.providerRef));
}

export const abandonJob: Job<{ paymentId: string }> = {
  name: 'abandon payment',
  run: (ctx, { paymentId }) => abandon(ctx, paymentId),
};

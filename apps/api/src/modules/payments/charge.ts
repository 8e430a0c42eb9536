import { and, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { lockCurrent } from '../reservations/holds';
import { recordOutcome } from './outcomes';
import { payments, type PaymentRow } from './tables';

/** Gives the stored reference, or null when the payment or its hold has ended meanwhile. */
async function prepare(ctx: Context, payment: PaymentRow): Promise<string | null> {
  const { id, amountYen, reservationId } = payment;
  const prepared = await ctx.payments.prepare({ paymentId: id, amountYen });
  if (prepared.kind === 'noAnswer') throw new Refusal('payment_timeout');
  return ctx.transaction(async (tx) => {
    if ((await lockCurrent(ctx, tx, reservationId)).status !== 'held') return null;
    const [stored] = await tx
      .update(payments)
      .set({ providerRef: prepared.ref })
      .where(and(eq(payments.id, id), eq(payments.status, 'open')))
      .returning();
    return stored?.providerRef ?? null;
  });
}

/** Takes an open payment to its end, from wherever it stands. Many may do so at once. */
export async function charge(
  ctx: Context,
  payment: PaymentRow,
  paymentMethod: string,
): Promise<void> {
  if (payment.providerRef !== null) {
    const known = await ctx.payments.inspect(payment.providerRef);
    if (known.kind !== 'open') return recordOutcome(ctx, payment, known);
  }
  const ref = payment.providerRef ?? (await prepare(ctx, payment));
  if (ref === null) return;
  await recordOutcome(ctx, payment, await ctx.payments.charge(ref, paymentMethod));
}

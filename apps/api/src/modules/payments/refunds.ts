import { eq } from 'drizzle-orm';
import { only } from '../../db/rows';
import type { Tx } from '../../db/store';
import type { Context } from '../../platform/context';
import type { Job } from '../../platform/module';
import { lockReservation, moveReservation } from '../reservations/moves';
import { payments, refunds } from './tables';

export const refundJob: Job<{ refundId: string }> = {
  name: 'refund',
  async run(ctx, { refundId }) {
    const { payments: payment } = only(
      await ctx.db
        .select()
        .from(refunds)
        .innerJoin(payments, eq(payments.id, refunds.paymentId))
        .where(eq(refunds.id, refundId)),
    );
    const outcome = await ctx.payments.refund({ refundId, ref: payment.providerRef ?? '' });
    if (outcome.kind !== 'succeeded') throw new Error(`The refund is ${outcome.kind}`);
    await ctx.transaction(async (tx) => {
      const reservation = await lockReservation(tx, payment.reservationId);
      await tx.update(refunds).set({ status: 'succeeded' }).where(eq(refunds.id, refundId));
      if (reservation.status === 'cancelled' && reservation.paymentRef === payment.providerRef) {
        await moveReservation(ctx, tx, reservation, {
          to: 'refunded',
          actorId: null,
          reason: 'refund',
        });
      }
    });
  },
};

export async function oweRefund(ctx: Context, tx: Tx, paymentId: string): Promise<void> {
  const [refund] = await tx
    .insert(refunds)
    .values({ paymentId, status: 'due', createdAt: ctx.clock.now() })
    .onConflictDoNothing()
    .returning();
  if (refund) await ctx.jobs.enqueue(tx, refundJob, { refundId: refund.id });
}

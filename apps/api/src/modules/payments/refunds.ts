import { DAY_MS, HOUR_MS, shifted } from '@food-rescue/core/rules/japan-time';
import { and, eq, lte } from 'drizzle-orm';
import { only } from '../../db/rows';
import type { Tx } from '../../db/store';
import type { Context } from '../../platform/context';
import type { Job, Sweep } from '../../platform/module';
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
  const now = ctx.clock.now();
  const [refund] = await tx
    .insert(refunds)
    .values({ paymentId, status: 'due', createdAt: now, queuedAt: now })
    .onConflictDoNothing()
    .returning();
  if (refund) await ctx.jobs.enqueue(tx, refundJob, { refundId: refund.id });
}

/** The queue gives up on a job in the end; money that is owed is never given up on. */
export const overdueRefundsSweep: Sweep = {
  name: 'overdue refunds',
  everyMs: HOUR_MS,
  run: (ctx) =>
    ctx.transaction(async (tx) => {
      const now = ctx.clock.now();
      const overdue = await tx
        .update(refunds)
        .set({ queuedAt: now })
        .where(and(eq(refunds.status, 'due'), lte(refunds.queuedAt, shifted(now, -DAY_MS))))
        .returning({ refundId: refunds.id });
      for (const data of overdue) await ctx.jobs.enqueue(tx, refundJob, data);
    }),
};

export interface DueRefund {
  since: Date;
  amountYen: number;
  reservationId: string;
  providerRef: string | null;
}

export function listDueRefunds(ctx: Context): Promise<DueRefund[]> {
  const { amountYen, reservationId, providerRef } = payments;
  return ctx.db
    .select({ since: refunds.createdAt, amountYen, reservationId, providerRef })
    .from(refunds)
    .innerJoin(payments, eq(payments.id, refunds.paymentId))
    .where(eq(refunds.status, 'due'))
    .orderBy(refunds.createdAt);
}

import { eq } from 'drizzle-orm';
import type { Module } from '../../platform/module';
import { abandonJob } from './outcomes';
import { overdueRefundsSweep, oweRefund, refundJob } from './refunds';
import { pay } from './service';
import { payments } from './tables';

export const paymentsModule: Module = {
  routes(route, ctx) {
    route('POST /reservations/:id/pay', ({ userId, params, headers, body }) =>
      pay(ctx, userId, params.id, body.paymentMethod, headers['idempotency-key']),
    );
  },
  jobs: [refundJob, abandonJob],
  sweeps: [overdueRefundsSweep],
  reactions: {
    async reservationMoved(ctx, tx, { reservation, from }) {
      const isCancelled = reservation.status === 'cancelled';
      if (!isCancelled && from !== 'held') return;
      const tries = await tx
        .select()
        .from(payments)
        .where(eq(payments.reservationId, reservation.id));
      for (const { id, status } of tries) {
        if (status === 'succeeded' && isCancelled) await oweRefund(ctx, tx, id);
        if (status === 'open') await ctx.jobs.enqueue(tx, abandonJob, { paymentId: id });
      }
    },
  },
};

import { eq } from 'drizzle-orm';
import { only } from '../../db/rows';
import type { Job, Module } from '../../platform/module';
import { oweRefund, refundJob } from './refunds';
import { abandon, pay } from './service';
import { payments } from './tables';

const abandonJob: Job<{ paymentId: string }> = {
  name: 'abandon payment',
  run: async (ctx, { paymentId }) =>
    abandon(ctx, only(await ctx.db.select().from(payments).where(eq(payments.id, paymentId)))),
};

export const paymentsModule: Module = {
  routes(route, ctx) {
    route('POST /reservations/:id/pay', ({ userId, params, body }) =>
      pay(ctx, userId, params.id, body.paymentMethod),
    );
  },
  jobs: [refundJob, abandonJob],
  reactions: {
    async reservationMoved(ctx, tx, { reservation }) {
      if (reservation.status !== 'cancelled') return;
      const tries = await tx
        .select()
        .from(payments)
        .where(eq(payments.reservationId, reservation.id));
      for (const { id, status } of tries) {
        if (status === 'succeeded') await oweRefund(ctx, tx, id);
        if (status === 'open') await ctx.jobs.enqueue(tx, abandonJob, { paymentId: id });
      }
    },
  },
};

import { MINUTE_MS } from '@food-rescue/core/rules/japan-time';
import type { Module } from '../../platform/module';
import { getVisibleShop } from '../shops/service';
import { reportComment } from './moderation';
import { planReviewReminder, sendReviewReminders } from './reminder';
import { anonymiseReviews, postReview } from './service';
import { listReviews, reputationOf } from './views';

export const reviewsModule: Module = {
  routes(route, ctx) {
    route('POST /reservations/:id/review', ({ userId, params, body }) =>
      postReview(ctx, userId, params.id, body),
    );
    route('GET /shops/:id/reviews', async ({ userId, params, query }) => {
      const shop = await getVisibleShop(ctx.db, params.id, userId);
      return listReviews(ctx.db, shop.id, query);
    });
    route('GET /shops/:id/reputation', async ({ userId, params }) => {
      const shop = await getVisibleShop(ctx.db, params.id, userId);
      return reputationOf(ctx.db, shop.id);
    });
    route('POST /reviews/:id/report', ({ params }) => reportComment(ctx, params.id));
  },
  sweeps: [{ name: 'send review reminders', everyMs: MINUTE_MS, run: sendReviewReminders }],
  reactions: {
    reservationMoved: (_ctx, tx, { reservation }) => planReviewReminder(tx, reservation),
    accountDeleting: (_ctx, tx, { userId }) => anonymiseReviews(tx, userId),
  },
};

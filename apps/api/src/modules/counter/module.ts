import type { Module } from '../../platform/module';
import { sendMessage } from '../messages/service';
import { cancelOrder, listOrders, markNoShow } from './orders';
import { verifyCode } from './verify';

export const counterModule: Module = {
  routes(route, ctx) {
    route('POST /shops/:id/verify-code', ({ userId, params, body }) =>
      verifyCode(ctx, { ...body, shopId: params.id, clerkId: userId }),
    );
    route('GET /shops/:id/orders', async ({ userId, params }) => ({
      items: await listOrders(ctx, params.id, userId),
    }));
    route('POST /shops/:id/orders/:orderId/no-show', ({ userId, params: { id, orderId } }) =>
      markNoShow(ctx, { shopId: id, orderId, clerkId: userId }),
    );
    route('POST /shops/:id/orders/:orderId/cancel', ({ userId, params: { id, orderId }, body }) =>
      cancelOrder(ctx, { shopId: id, orderId, clerkId: userId }, body.reason),
    );
  },
  reactions: {
    async reservationMoved(ctx, tx, { reservation, from }) {
      const { id: reservationId, userId, shopId, listingId, cancelledBy } = reservation;
      if (from !== 'paid' || cancelledBy !== 'shop' || !userId) return;
      const about = { shopId, listingId, reservationId };
      await sendMessage(ctx, tx, [userId], { kind: 'shopCancelled', ...about });
    },
  },
};

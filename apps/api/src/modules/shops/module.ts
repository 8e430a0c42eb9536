import type { Module } from '../../platform/module';
import { getVisibleShop, registerShop } from './service';
import { toShop } from './views';

export const shopsModule: Module = {
  routes(route, ctx) {
    route('POST /shops', async ({ userId, body }) => toShop(await registerShop(ctx, userId, body)));
    route('GET /shops/:id', async ({ userId, params }) =>
      toShop(await getVisibleShop(ctx.db, params.id, userId)),
    );
  },
};

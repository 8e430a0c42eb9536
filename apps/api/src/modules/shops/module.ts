import type { Module } from '../../platform/module';
import { editShop, getVisibleShop, registerShop } from './service';
import { toShop } from './views';

export const shopsModule: Module = {
  routes(route, ctx) {
    route('POST /shops', async ({ userId, body }) => toShop(await registerShop(ctx, userId, body)));
    route('PUT /shops/:id', async ({ userId, params, body }) =>
      toShop(await editShop(ctx, userId, params.id, body)),
    );
    route('GET /shops/:id', async ({ userId, params }) =>
      toShop(await getVisibleShop(ctx.db, params.id, userId)),
    );
  },
};

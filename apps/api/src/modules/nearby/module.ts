import type { Module } from '../../platform/module';
import { followCatalogue } from './feed';
import { nearbyPage, shopPins } from './search';
import { getVisibleListing, listOffersOf } from './service';

export const nearbyModule: Module = {
  async routes(route, ctx, app) {
    const { catalogue, stop } = await followCatalogue(ctx);
    app.addHook('onClose', async () => stop());
    const now = (): number => ctx.clock.now().getTime();

    route('GET /listings', ({ query }) => nearbyPage(catalogue, query, now()));
    route('GET /pins', ({ query }) => ({ items: shopPins(catalogue, query, now()) }));
    route('GET /listings/:id', ({ userId, params }) => getVisibleListing(ctx, userId, params.id));
    route('GET /shops/:id/listings', async ({ userId, params }) => ({
      items: await listOffersOf(ctx, userId, params.id),
    }));
  },
};

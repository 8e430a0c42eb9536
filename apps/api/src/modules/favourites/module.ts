import type { Module } from '../../platform/module';
import { alertFollowers } from './alerts';
import { dropFavourite, listFavourites, putFavourite } from './service';

export const favouritesModule: Module = {
  routes(route, ctx) {
    route('GET /favourites', async ({ userId }) => ({ items: await listFavourites(ctx, userId) }));
    route('PUT /favourites/:shopId', ({ userId, params, body }) =>
      putFavourite(ctx, userId, params.shopId, body.alertsOn),
    );
    route('DELETE /favourites/:shopId', ({ userId, params }) =>
      dropFavourite(ctx, userId, params.shopId),
    );
  },
  jobs: [alertFollowers],
  reactions: {
    listingOpened: (ctx, tx, { listing }) =>
      ctx.jobs.enqueue(tx, alertFollowers, { shopId: listing.shopId, listingId: listing.id }),
  },
};

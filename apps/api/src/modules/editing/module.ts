import type { Module } from '../../platform/module';
import { adjustStock, editListing, listOwnListings, withdrawListing } from './service';

/** A shop's changes to its listings. They depend on reservations, which depend on listings. */
export const editingModule: Module = {
  routes(route, ctx) {
    route('GET /shops/:id/own-listings', async ({ userId, params }) => ({
      items: await listOwnListings(ctx, userId, params.id),
    }));
    route('PUT /listings/:id', ({ userId, params, body }) =>
      editListing(ctx, userId, params.id, body),
    );
    route('POST /listings/:id/stock', ({ userId, params, body }) =>
      adjustStock(ctx, userId, params.id, body.by),
    );
    route('POST /listings/:id/withdraw', ({ userId, params }) =>
      withdrawListing(ctx, userId, params.id),
    );
  },
};

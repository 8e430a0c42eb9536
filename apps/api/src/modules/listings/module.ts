import { SECOND_MS } from '@food-rescue/core/rules/japan-time';
import type { Module } from '../../platform/module';
import { closePassedListings, postListing } from './service';

export const listingsModule: Module = {
  routes(route, ctx) {
    route('POST /shops/:id/listings', ({ userId, params, body }) =>
      postListing(ctx, userId, params.id, body),
    );
  },
  sweeps: [{ name: 'close listings', everyMs: 15 * SECOND_MS, run: closePassedListings }],
};

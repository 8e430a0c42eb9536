import type { Route } from '../../http/route';
import type { Context } from '../../platform/context';
import { locateAddress, suggestPlaces } from './service';

export function placeRoutes(route: Route, ctx: Context): void {
  route('GET /places', ({ query }) => ({ items: suggestPlaces(ctx, query.q) }));
  route('GET /geocode', ({ query }) => locateAddress(ctx, query.address));
}

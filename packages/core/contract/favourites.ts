import { z } from 'zod';
import type { EndpointTable, ErrorTable } from './endpoint';
import { id, isoTime, listOf } from './fields';
import { shopSummary } from './shops';

export const favourite = z.object({
  userId: id,
  shopId: id,
  alertsOn: z.boolean(),
  createdAt: isoTime,
  shop: shopSummary,
  /** Listings that can be reserved now. */
  listingCount: z.int(),
});
export type Favourite = z.output<typeof favourite>;

export const favouriteEndpoints = {
  'GET /favourites': { summary: "The caller's favourite shops", response: listOf(favourite) },
  'PUT /favourites/:shopId': {
    summary: 'Favourite a shop, or switch its alerts',
    body: z.object({ alertsOn: z.boolean().default(true) }),
    response: favourite,
  },
  'DELETE /favourites/:shopId': { summary: 'Remove a favourite' },
} as const satisfies EndpointTable;

export const favouriteErrors = {} as const satisfies ErrorTable;

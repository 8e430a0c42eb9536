import { z } from 'zod';
import { DEFAULT_RADIUS_KM, RADII_KM } from '../rules/distance';
import { CATEGORIES } from '../rules/listings';
import { BADGES } from '../rules/ratings';
import type { EndpointTable } from './endpoint';
import { id, listOf, queryFlag, queryNumber, queryPoint, text } from './fields';
import { listing } from './listings';

export const nearbyListing = listing.extend({ distanceM: z.int() });
export type NearbyListing = z.output<typeof nearbyListing>;

export const nearbyFilters = z.object({
  ...queryPoint,
  radius: queryNumber(
    z
      .number()
      .positive()
      .max(Math.max(...RADII_KM)),
  ).default(DEFAULT_RADIUS_KM),
  category: z.enum(CATEGORIES).optional(),
  pickupNow: queryFlag.optional(),
  lastCall: queryFlag.optional(),
  badge: z.enum(BADGES).optional(),
  q: text(100).optional(),
});
export type NearbyFilters = z.output<typeof nearbyFilters>;

const distanceCursor = z
  .string()
  .regex(/^\d{1,5}_[\da-f-]{36}$/, 'not_a_cursor')
  .transform((cursor) => ({ distanceM: Number.parseInt(cursor, 10), id: cursor.slice(-36) }));
export type DistanceCursor = z.output<typeof distanceCursor>;

/** A shop on the map: how many of its listings match, and the cheapest of them. */
export const shopPin = z.object({
  shopId: id,
  lat: z.number(),
  lng: z.number(),
  listingCount: z.int(),
  listingId: id,
  rescuePriceYen: z.int(),
});
export type ShopPin = z.output<typeof shopPin>;

export const nearbyEndpoints = {
  'GET /listings': {
    summary: 'Open listings within a radius (km), nearest first, 30 a page',
    query: nearbyFilters.extend({ cursor: distanceCursor.optional() }),
    response: listOf(nearbyListing),
  },
  'GET /pins': {
    summary: 'Every shop within the radius that has matching food',
    query: nearbyFilters,
    response: listOf(shopPin),
  },
  'GET /listings/:id': { summary: 'A listing', response: listing },
  'GET /shops/:id/listings': {
    summary: 'What a shop offers now, earliest pickup first',
    response: listOf(listing),
  },
} as const satisfies EndpointTable;

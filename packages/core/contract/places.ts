import { z } from 'zod';
import type { EndpointTable, ErrorTable } from './endpoint';
import { line, listOf } from './fields';

export const place = z.object({
  kind: z.enum(['station', 'town', 'city', 'prefecture']),
  name: z.string(),
  /** The Japanese name where the pack has no romanised one. */
  nameEn: z.string(),
  /** What tells namesakes apart, such as 東京都府中市. Empty for a prefecture. */
  region: z.string(),
  regionEn: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type Place = z.output<typeof place>;

export const locatedAddress = z.object({
  lat: z.number(),
  lng: z.number(),
  precision: z.enum(['block', 'town', 'city']),
  /** The part of the address that was understood, in full. */
  matched: z.string(),
});
export type LocatedAddress = z.output<typeof locatedAddress>;

export const placeEndpoints = {
  'GET /places': {
    summary: 'Stations and areas by name, reading or romaji, best first',
    query: z.object({ q: line(200) }),
    response: listOf(place),
  },
  'GET /geocode': {
    summary: 'Where an address is, and how exactly that is known',
    query: z.object({ address: line(300) }),
    response: locatedAddress,
  },
} as const satisfies EndpointTable;

export const placeErrors = {
  address_not_found: [422, 'That address was not found. Include the city or ward.'],
  address_ambiguous: [422, 'Several places match that address. Add the prefecture and city.'],
} as const satisfies ErrorTable;

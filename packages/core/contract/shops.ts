import { z } from 'zod';
import { MOST_SHOP_PHOTOS } from '../rules/photos';
import { BADGES } from '../rules/ratings';
import { SHOP_STATUSES, SHOP_TYPES } from '../rules/shops';
import type { EndpointTable, ErrorTable } from './endpoint';
import { id, isoTime, latitudeInJapan, line, longitudeInJapan, text } from './fields';
import { photoUrl } from './photos';

export const shopSummary = z.object({
  id,
  name: z.string(),
  type: z.enum(SHOP_TYPES),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  ratingAvg: z.number(),
  reviewCount: z.int(),
  /** Strongest first. */
  badges: z.array(z.enum(BADGES)),
});
export type ShopSummary = z.output<typeof shopSummary>;

/** One opening: `day` 0 is Sunday, and a `close` at or before `open` falls on the next day. */
export const opening = z.object({ day: z.int(), open: z.string(), close: z.string() });
export type Opening = z.output<typeof opening>;

export const shop = shopSummary.extend({
  phone: z.string(),
  /** The legal seller and its representative, where the shop has stated them. */
  sellerName: z.string().optional(),
  representative: z.string().optional(),
  hours: z.array(opening),
  photoUrls: z.array(z.string()),
  status: z.enum(SHOP_STATUSES),
  createdAt: isoTime,
});
export type Shop = z.output<typeof shop>;

const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'not_a_time');

export const shopInput = z.object({
  name: line(80),
  type: z.enum(SHOP_TYPES),
  address: line(200),
  phone: line(30),
  sellerName: text(120).optional(),
  representative: text(80).optional(),
  lat: latitudeInJapan.optional(),
  lng: longitudeInJapan.optional(),
  hours: z
    .array(z.object({ day: z.int().min(0).max(6), open: clockTime, close: clockTime }))
    .max(21, 'too_long')
    .optional(),
  photoUrls: z.array(photoUrl).max(MOST_SHOP_PHOTOS, 'too_long').optional(),
});

export const shopEndpoints = {
  'POST /shops': {
    summary: 'Register a shop, owned by the caller',
    body: shopInput,
    response: shop,
    status: 201,
  },
  'PUT /shops/:id': {
    summary: "For the owner: edit the shop's profile",
    body: shopInput,
    response: shop,
  },
  'GET /shops/:id': { summary: 'A shop', response: shop },
} as const satisfies EndpointTable;

export const shopErrors = {} as const satisfies ErrorTable;

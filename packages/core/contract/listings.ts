import { z } from 'zod';
import {
  CATEGORIES,
  HIGHEST_PRICE_YEN,
  LISTING_STATUSES,
  MOST_UNITS_LISTED,
  SURPLUS_REASONS,
  UNIT_WEIGHT_GRAMS,
  isRescuePrice,
} from '../rules/listings';
import { windowProblem } from '../rules/slots';
import type { EndpointTable, ErrorTable } from './endpoint';
import { id, instant, isoTime, line, listOf, text, wholeNumber } from './fields';
import { photoUrl } from './photos';
import { shopSummary } from './shops';

export const listing = z.object({
  id,
  shopId: id,
  name: z.string(),
  category: z.enum(CATEGORIES),
  description: z.string(),
  /** Blank means not stated, never none. */
  allergens: z.string(),
  photoUrl: z.string().nullable(),
  originalPriceYen: z.int(),
  rescuePriceYen: z.int(),
  quantityTotal: z.int(),
  quantityLeft: z.int(),
  pickupStart: isoTime,
  pickupEnd: isoTime,
  status: z.enum(LISTING_STATUSES),
  weightGrams: z.int().nullable(),
  reason: z.enum(SURPLUS_REASONS).nullable(),
  createdAt: isoTime,
  shop: shopSummary,
});
export type Listing = z.output<typeof listing>;

export const listingInput = z
  .object({
    name: line(80),
    category: z.enum(CATEGORIES),
    description: text(1000).default(''),
    allergens: text(500).default(''),
    photoUrl: photoUrl.nullish(),
    originalPriceYen: wholeNumber(1, HIGHEST_PRICE_YEN),
    rescuePriceYen: wholeNumber(1, HIGHEST_PRICE_YEN),
    quantityTotal: wholeNumber(1, MOST_UNITS_LISTED),
    pickupStart: instant,
    pickupEnd: instant,
    status: z.enum(['draft', 'open']).default('open'),
    weightGrams: wholeNumber(UNIT_WEIGHT_GRAMS.least, UNIT_WEIGHT_GRAMS.most).nullish(),
    reason: z.enum(SURPLUS_REASONS).nullish(),
  })
  .superRefine((input, check) => {
    if (!isRescuePrice(input)) {
      check.addIssue({ code: 'custom', path: ['rescuePriceYen'], message: 'not_below_original' });
    }
    const problem = windowProblem(input);
    if (problem) check.addIssue({ code: 'custom', path: ['pickupEnd'], message: problem });
  });

export const listingEndpoints = {
  'POST /shops/:id/listings': {
    summary: 'Post a listing, as a draft or open',
    body: listingInput,
    response: listing,
    status: 201,
  },
  'GET /shops/:id/own-listings': {
    summary: "For members: the shop's listings on sale, its drafts, and those of the last week",
    response: listOf(listing),
  },
  'PUT /listings/:id': {
    summary: 'Edit a listing; the status open publishes a draft',
    body: listingInput,
    response: listing,
  },
  'POST /listings/:id/stock': {
    summary: 'Add units to a listing, or take unreserved ones away',
    body: z.object({ by: z.int().min(-MOST_UNITS_LISTED).max(MOST_UNITS_LISTED) }),
    response: listing,
  },
  'POST /listings/:id/withdraw': {
    summary: 'Withdraw a listing and end its holds; refused while it has paid reservations',
    response: listing,
  },
} as const satisfies EndpointTable;

export const listingErrors = {
  listing_ended: [409, 'This listing has closed or was withdrawn'],
  listing_has_paid_reservations: [409, 'Cancel the paid reservations first, which refunds them'],
} as const satisfies ErrorTable;

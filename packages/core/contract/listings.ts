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
import { id, instant, isoTime, line, text, wholeNumber } from './fields';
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
    photoUrl: line(500).nullish(),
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
} as const satisfies EndpointTable;

export const listingErrors = {} as const satisfies ErrorTable;

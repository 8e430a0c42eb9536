import type { Sent } from '@food-rescue/core/contract/endpoints';
import type { Listing } from '@food-rescue/core/contract/listings';
import {
  DAY_MS,
  HOUR_MS,
  epochMs,
  fromJapanClock,
  japanDay,
  japanTime,
  shifted,
  startOfJapanDay,
  type Instant,
} from '@food-rescue/core/rules/japan-time';
import type { Category, SurplusReason } from '@food-rescue/core/rules/listings';
import { slotAtOrAfter } from '@food-rescue/core/rules/slots';

export type ListingBody = Sent<'PUT /listings/:id', 'body'>;

/** A listing as the editor holds it: numbers as typed, and the window on Japan's clock. */
export interface ListingEntries {
  name: string;
  category: Category;
  description: string;
  allergens: string;
  photoUrl: string | null;
  originalPriceYen: string;
  rescuePriceYen: string;
  quantityTotal: string;
  day: string;
  pickupStart: string;
  pickupEnd: string;
  weightGrams: string;
  reason: SurplusReason | null;
}

type WindowEntries = Pick<ListingEntries, 'day' | 'pickupStart' | 'pickupEnd'>;

function windowEntries(start: Instant, end: Instant): WindowEntries {
  return { day: japanDay(start), pickupStart: japanTime(start), pickupEnd: japanTime(end) };
}

/** Two hours from the next slot, or until midnight. */
function nextWindow(now: Instant): WindowEntries {
  const start = slotAtOrAfter(now);
  return windowEntries(
    start,
    Math.min(start + 2 * HOUR_MS, epochMs(startOfJapanDay(start)) + DAY_MS),
  );
}

/** A new listing, blank or with the food of an earlier one. */
export function newEntries(now: Instant, like?: Listing): ListingEntries {
  return {
    name: like?.name ?? '',
    category: like?.category ?? 'bread',
    description: like?.description ?? '',
    allergens: like?.allergens ?? '',
    photoUrl: like?.photoUrl ?? null,
    originalPriceYen: String(like?.originalPriceYen ?? ''),
    rescuePriceYen: String(like?.rescuePriceYen ?? ''),
    quantityTotal: String(like?.quantityTotal ?? 1),
    weightGrams: String(like?.weightGrams ?? ''),
    reason: like?.reason ?? null,
    ...nextWindow(now),
  };
}

export function entriesOf(listing: Listing): ListingEntries {
  const { pickupStart, pickupEnd } = listing;
  return { ...newEntries(pickupStart, listing), ...windowEntries(pickupStart, pickupEnd) };
}

export function bodyOf({ day, ...entries }: ListingEntries): ListingBody {
  const at = (time: string): Date => fromJapanClock(`${day}T${time}`);
  const { pickupStart, pickupEnd, weightGrams } = entries;
  return {
    ...entries,
    weightGrams: weightGrams.trim() || null,
    pickupStart: at(pickupStart).toISOString(),
    pickupEnd: shifted(at(pickupEnd), pickupEnd === '00:00' ? DAY_MS : 0).toISOString(),
  };
}

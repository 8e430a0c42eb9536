import { epochMs, type Instant } from './japan-time';
import { hasSlotLeft, type PickupWindow } from './slots';

export const CATEGORIES = ['bread', 'deli', 'meal', 'sweets', 'other'] as const;
export type Category = (typeof CATEGORIES)[number];

export const LISTING_STATUSES = ['draft', 'open', 'soldOut', 'closed', 'withdrawn'] as const;
export type ListingStatus = (typeof LISTING_STATUSES)[number];

export const SURPLUS_REASONS = ['unsold', 'cancelledBooking', 'trimmings', 'other'] as const;
export type SurplusReason = (typeof SURPLUS_REASONS)[number];

export const HIGHEST_PRICE_YEN = 100_000;
export const MOST_UNITS_LISTED = 9999;
export const UNIT_WEIGHT_GRAMS = { least: 5, most: 10_000 } as const;

const LISTING_MOVES: Record<ListingStatus, readonly ListingStatus[]> = {
  draft: ['open', 'withdrawn'],
  open: ['soldOut', 'closed', 'withdrawn'],
  soldOut: ['open', 'closed', 'withdrawn'],
  closed: [],
  withdrawn: [],
};

export function canMoveListing(from: ListingStatus, to: ListingStatus): boolean {
  return LISTING_MOVES[from].includes(to);
}

export function isOnSale(status: ListingStatus): boolean {
  return status === 'open' || status === 'soldOut';
}

/** A window closes when it passes, whether or not that has been stored yet. */
export function listingStatusAt(
  listing: PickupWindow & { status: ListingStatus },
  now: Instant,
): ListingStatus {
  const passed = epochMs(now) > epochMs(listing.pickupEnd);
  return passed && isOnSale(listing.status) ? 'closed' : listing.status;
}

export function statusForStock(status: ListingStatus, quantityLeft: number): ListingStatus {
  if (!isOnSale(status)) return status;
  return quantityLeft > 0 ? 'open' : 'soldOut';
}

export function isOffered(
  listing: PickupWindow & { status: ListingStatus },
  now: Instant,
): boolean {
  return listing.status === 'open' && hasSlotLeft(listing, now);
}

export function isRescuePrice(prices: {
  originalPriceYen: number;
  rescuePriceYen: number;
}): boolean {
  return prices.rescuePriceYen >= 1 && prices.rescuePriceYen < prices.originalPriceYen;
}

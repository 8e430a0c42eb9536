import type { Listing } from '@food-rescue/core/contract/listings';
import { listingStatusAt } from '@food-rescue/core/rules/listings';
import type { ShopRow } from '../shops/tables';
import { toShopSummary } from '../shops/views';
import type { ListingRow } from './tables';

export function toListingAlone(row: ListingRow, now: Date): Omit<Listing, 'shop'> {
  return {
    id: row.id,
    shopId: row.shopId,
    name: row.name,
    category: row.category,
    description: row.description,
    allergens: row.allergens,
    photoUrl: row.photoUrl,
    originalPriceYen: row.originalPriceYen,
    rescuePriceYen: row.rescuePriceYen,
    quantityTotal: row.quantityTotal,
    quantityLeft: row.quantityLeft,
    pickupStart: row.pickupStart.toISOString(),
    pickupEnd: row.pickupEnd.toISOString(),
    status: listingStatusAt(row, now),
    weightGrams: row.weightGrams,
    reason: row.reason,
    createdAt: row.createdAt.toISOString(),
  };
}

export function toListing(row: ListingRow, shop: ShopRow, now: Date): Listing {
  return { ...toListingAlone(row, now), shop: toShopSummary(shop) };
}

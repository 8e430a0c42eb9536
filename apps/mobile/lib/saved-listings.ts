import type { NearbyListing } from '@food-rescue/core/contract/nearby';
import { metresBetween } from '@food-rescue/core/rules/distance';
import { isOffered } from '@food-rescue/core/rules/listings';
import { isPickupNow } from '@food-rescue/core/rules/slots';
import type { NearbyQuery } from '@/stores/filters';

/** Answers a search from saved listings, measuring again from where the user is now. */
export function searchSaved(
  saved: NearbyListing[],
  query: NearbyQuery,
  now: number,
): NearbyListing[] {
  return saved
    .map((listing) => ({ ...listing, distanceM: Math.round(metresBetween(query, listing.shop)) }))
    .filter(
      (listing) =>
        listing.distanceM <= query.radius * 1000 &&
        isOffered(listing, now) &&
        (!query.category || listing.category === query.category) &&
        (!query.pickupNow || isPickupNow(listing, now)) &&
        (!query.badge || listing.shop.badges.includes(query.badge)),
    )
    .sort((a, b) => a.distanceM - b.distanceM);
}

import type { NearbyListing } from '@food-rescue/core/contract/nearby';
import { metresBetween } from '@food-rescue/core/rules/distance';
import type { Instant } from '@food-rescue/core/rules/japan-time';
import { isOffered } from '@food-rescue/core/rules/listings';
import { isPickupNow } from '@food-rescue/core/rules/slots';
import { foldForSearch, searchWords } from '@food-rescue/core/rules/text';
import Fuse from 'fuse.js';
import type { NearbyQuery } from '@/stores/filters';

// One slip in five characters: a short word, such as パン, must match exactly.
const MATCHING = { threshold: 0.2, ignoreLocation: true, shouldSort: false };

/** The saved listings that the server would have answered with, nearest first. */
export function searchSaved(
  saved: NearbyListing[],
  text: string,
  query: NearbyQuery,
  now: Instant,
): NearbyListing[] {
  const candidates = saved
    .map((listing) => ({ ...listing, distanceM: Math.round(metresBetween(query, listing.shop)) }))
    .filter(
      (listing) =>
        isOffered(listing, now) &&
        listing.distanceM <= query.radius * 1000 &&
        (!query.category || listing.category === query.category) &&
        (!query.pickupNow || isPickupNow(listing, now)) &&
        (!query.badge || listing.shop.badges.includes(query.badge)),
    )
    .sort((one, other) => one.distanceM - other.distanceM);
  const names = new Fuse(
    candidates.map(({ name, shop }) => `${foldForSearch(name)} ${foldForSearch(shop.name)}`),
    MATCHING,
  );
  const hits = searchWords(text).map(
    (word) => new Set(names.search(word).map(({ refIndex }) => refIndex)),
  );
  return candidates.filter((_, at) => hits.every((hit) => hit.has(at)));
}

import type { NearbyListing } from '@food-rescue/core/contract/nearby';
import { foldForSearch, searchWords } from '@food-rescue/core/rules/text';
import Fuse from 'fuse.js';

// One slip in five characters: a short word, such as パン, must match exactly.
const MATCHING = { threshold: 0.2, ignoreLocation: true, shouldSort: false };

/** The listings whose own or shop's name holds every word, in their given order. */
export function matchingWords(listings: NearbyListing[], text: string): NearbyListing[] {
  const names = new Fuse(
    listings.map(({ name, shop }) => `${foldForSearch(name)} ${foldForSearch(shop.name)}`),
    MATCHING,
  );
  const hits = searchWords(text).map(
    (word) => new Set(names.search(word).map(({ refIndex }) => refIndex)),
  );
  return listings.filter((_, at) => hits.every((hit) => hit.has(at)));
}

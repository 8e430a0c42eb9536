import type { DistanceCursor, NearbyFilters, ShopPin } from '@food-rescue/core/contract/nearby';
import { metresBetween } from '@food-rescue/core/rules/distance';
import { hasSlotLeft, isLastCall, isPickupNow } from '@food-rescue/core/rules/slots';
import { searchWords } from '@food-rescue/core/rules/text';
import type { Catalogue, Offer, Stall } from './catalogue';
import { ORDER_SLACK } from './point-index';

const PAGE_SIZE = 30;
const FIRST_GUESS_SHOPS = 24;

interface Hit {
  stall: Stall;
  offer: Offer;
  distanceM: number;
}

type Matcher = (stall: Stall, offer: Offer) => boolean;

function matcherFor(filters: NearbyFilters, now: number): Matcher {
  const { category, pickupNow, lastCall, badge, q } = filters;
  const words = q ? searchWords(q) : [];
  return (stall, offer) =>
    (!category || offer.category === category) &&
    hasSlotLeft(offer, now) &&
    (!pickupNow || isPickupNow(offer, now)) &&
    (!lastCall || isLastCall(offer, now)) &&
    (!badge || stall.badges.includes(badge)) &&
    words.every((word) => offer.foldedName.includes(word) || stall.foldedName.includes(word));
}

function byDistanceThenId(a: Hit, b: Hit): number {
  return a.distanceM - b.distanceM || (a.offer.id < b.offer.id ? -1 : 1);
}

function isBeyond(cursor: DistanceCursor, distanceM: number, id: string): boolean {
  return distanceM > cursor.distanceM || (distanceM === cursor.distanceM && id > cursor.id);
}

/** The page's hits and, when there is one, the first of the next page. */
function nearestHits(
  catalogue: Catalogue,
  filters: NearbyFilters & { cursor?: DistanceCursor },
  now: number,
): Hit[] {
  const { cursor } = filters;
  const radiusM = filters.radius * 1000;
  const matches = matcherFor(filters, now);
  const isWanted = (stall: Stall): boolean =>
    stall.offers.some((offer) => matches(stall, offer)) &&
    (!cursor || metresBetween(filters, stall) > cursor.distanceM - 1);

  for (let count = FIRST_GUESS_SHOPS; ; count *= 2) {
    const stalls = catalogue.index.nearest(filters, radiusM, count, isWanted);
    const hits: Hit[] = [];
    let reachedM = 0;
    for (const stall of stalls) {
      reachedM = metresBetween(filters, stall);
      if (reachedM > radiusM) continue;
      const distanceM = Math.round(reachedM);
      for (const offer of stall.offers) {
        if (matches(stall, offer) && (!cursor || isBeyond(cursor, distanceM, offer.id))) {
          hits.push({ stall, offer, distanceM });
        }
      }
    }
    hits.sort(byDistanceThenId);
    const needed = hits[PAGE_SIZE];
    const noneUnseenIsNearer = needed && reachedM > (needed.distanceM + 1) * ORDER_SLACK;
    if (stalls.length < count || noneUnseenIsNearer) return hits.slice(0, PAGE_SIZE + 1);
  }
}

/** The JSON answer of `GET /listings`. */
export function nearbyPage(
  catalogue: Catalogue,
  filters: NearbyFilters & { cursor?: DistanceCursor },
  now: number,
): Buffer {
  const hits = nearestHits(catalogue, filters, now);
  const cards = hits
    .slice(0, PAGE_SIZE)
    .map(
      ({ offer, stall, distanceM }) =>
        `${offer.json},"shop":${stall.json},"distanceM":${distanceM}}`,
    );
  const last = hits.length > PAGE_SIZE ? hits[PAGE_SIZE - 1] : undefined;
  const cursor = last ? `,"nextCursor":"${last.distanceM}_${last.offer.id}"` : '';
  return Buffer.from(`{"items":[${cards.join()}]${cursor}}`, 'latin1');
}

export function shopPins(catalogue: Catalogue, filters: NearbyFilters, now: number): ShopPin[] {
  const radiusM = filters.radius * 1000;
  const matches = matcherFor(filters, now);
  const isInside = (stall: Stall): boolean => metresBetween(filters, stall) <= radiusM;
  return catalogue.index.nearest(filters, radiusM, Infinity, isInside).flatMap((stall) => {
    const offers = stall.offers.filter((offer) => matches(stall, offer));
    const [cheapest] = offers.sort((a, b) => a.rescuePriceYen - b.rescuePriceYen);
    if (!cheapest) return [];
    const { id: shopId, lat, lng } = stall;
    const { id: listingId, rescuePriceYen } = cheapest;
    return { shopId, lat, lng, listingCount: offers.length, listingId, rescuePriceYen };
  });
}

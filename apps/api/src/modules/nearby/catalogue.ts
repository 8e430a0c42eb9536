import type { Point } from '@food-rescue/core/rules/distance';
import type { Category } from '@food-rescue/core/rules/listings';
import type { Badge } from '@food-rescue/core/rules/ratings';
import { foldForSearch } from '@food-rescue/core/rules/text';
import type { ListingRow } from '../listings/tables';
import { toListingAlone } from '../listings/views';
import type { ShopRow } from '../shops/tables';
import { toShopSummary } from '../shops/views';
import { PointIndex } from './point-index';

export interface Offer {
  id: string;
  shopId: string;
  version: string;
  category: Category;
  rescuePriceYen: number;
  pickupStart: number;
  pickupEnd: number;
  foldedName: string;
  /** The listing's JSON without its closing brace; see `utf8Bytes`. */
  json: string;
}

export interface Stall extends Point {
  id: string;
  version: string;
  badges: Badge[];
  foldedName: string;
  json: string;
  offers: Offer[];
}

/** JSON as UTF-8, one byte a character, so that answering only copies it. Write it as latin1. */
function utf8Bytes(json: string): string {
  return Buffer.from(json).toString('latin1');
}

/** Every active shop and open listing, in memory and serialised once. */
export class Catalogue {
  readonly stalls = new Map<string, Stall>();
  readonly offers = new Map<string, Offer>();
  // Kept apart from the stalls, so that it does not matter whether a shop or its food is read first.
  private readonly offersByShop = new Map<string, Offer[]>();
  private builtIndex: PointIndex<Stall> | null = null;

  get index(): PointIndex<Stall> {
    this.builtIndex ??= new PointIndex([...this.stalls.values()]);
    return this.builtIndex;
  }

  putShop(row: ShopRow, version: string): void {
    const stall: Stall = {
      id: row.id,
      version,
      lat: row.lat,
      lng: row.lng,
      badges: row.badges,
      foldedName: foldForSearch(row.name),
      json: utf8Bytes(JSON.stringify(toShopSummary(row))),
      offers: this.offersOf(row.id),
    };
    const known = this.stalls.get(row.id);
    if (known?.lat === row.lat && known.lng === row.lng) {
      Object.assign(known, stall);
    } else {
      this.stalls.set(row.id, stall);
      this.builtIndex = null;
    }
  }

  removeShop(shopId: string): void {
    if (this.stalls.delete(shopId)) this.builtIndex = null;
  }

  putListing(row: ListingRow, version: string): void {
    this.removeListing(row.id);
    const offer: Offer = {
      id: row.id,
      shopId: row.shopId,
      version,
      category: row.category,
      rescuePriceYen: row.rescuePriceYen,
      pickupStart: row.pickupStart.getTime(),
      pickupEnd: row.pickupEnd.getTime(),
      foldedName: foldForSearch(row.name),
      // It is only ever shown while it is open, as it is at its start.
      json: utf8Bytes(JSON.stringify(toListingAlone(row, row.pickupStart)).slice(0, -1)),
    };
    this.offers.set(row.id, offer);
    this.offersOf(row.shopId).push(offer);
  }

  removeListing(listingId: string): void {
    const offer = this.offers.get(listingId);
    if (!offer) return;
    this.offers.delete(listingId);
    const siblings = this.offersOf(offer.shopId);
    siblings.splice(siblings.indexOf(offer), 1);
  }

  private offersOf(shopId: string): Offer[] {
    const offers = this.offersByShop.get(shopId) ?? [];
    this.offersByShop.set(shopId, offers);
    return offers;
  }
}

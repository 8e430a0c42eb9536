import { randomUUID } from 'node:crypto';
import type { ReservationInput } from '@food-rescue/core/contract/reservations';
import { japanDay, shifted } from '@food-rescue/core/rules/japan-time';
import { isOnSale } from '@food-rescue/core/rules/listings';
import { HOLD_MS, MOST_HOLDS, totalYen } from '@food-rescue/core/rules/reservations';
import { hasSlotLeft, slotProblem } from '@food-rescue/core/rules/slots';
import { Refusal, invalidField } from '../../platform/refusal';
import type { ListingRow } from '../listings/tables';
import type { ShopRow } from '../shops/tables';
import type { ReservationRow } from './tables';

export interface Wish extends ReservationInput {
  userId: string;
  idempotencyKey?: string;
}

/** What a wish is judged against, as it stands after the wishes before it. */
export interface Standing {
  listing: ListingRow;
  shop: ShopRow;
  quantityLeft: number;
  /** Live holds by user; a user who is absent no longer has an account. */
  holds: Map<string, number>;
  minimumYen: number;
  now: Date;
}

export function refusalOf(wish: Wish, standing: Standing): Refusal | null {
  const { listing, shop, quantityLeft, minimumYen, now } = standing;
  const holds = standing.holds.get(wish.userId);
  if (holds === undefined) return new Refusal('unauthenticated');
  if (listing.status === 'draft' || shop.status === 'pending') return new Refusal('not_found');
  if (shop.status !== 'active' || !isOnSale(listing.status) || !hasSlotLeft(listing, now)) {
    return new Refusal('listing_unavailable');
  }
  const problem = slotProblem(listing, wish.pickupAt, now);
  if (problem) return invalidField('pickupAt', problem);
  if (quantityLeft === 0) return new Refusal('sold_out');
  if (quantityLeft < wish.quantity) {
    const message = `Only ${quantityLeft} left`;
    return new Refusal('not_enough_left', { message, details: { quantityLeft } });
  }
  if (totalYen(listing.rescuePriceYen, wish.quantity) < minimumYen) {
    const message = `The smallest card charge is ¥${minimumYen}`;
    return new Refusal('below_minimum_charge', { message, details: { minimumYen } });
  }
  return holds >= MOST_HOLDS ? new Refusal('too_many_holds') : null;
}

/** A repeated request gets the first one's reservation, if it really is the same request. */
export function replayOf(wish: Wish, earlier: ReservationRow): ReservationRow | Refusal {
  const isSame =
    earlier.listingId === wish.listingId &&
    earlier.quantity === wish.quantity &&
    earlier.pickupAt.getTime() === wish.pickupAt.getTime();
  return isSame ? earlier : new Refusal('idempotency_key_reused');
}

export function newHold(wish: Wish, listing: ListingRow, now: Date): ReservationRow {
  const { name, category, allergens, photoUrl, originalPriceYen, rescuePriceYen, weightGrams } =
    listing;
  return {
    id: randomUUID(),
    listingId: listing.id,
    shopId: listing.shopId,
    userId: wish.userId,
    idempotencyKey: wish.idempotencyKey ?? null,
    item: { name, category, allergens, photoUrl, originalPriceYen, rescuePriceYen, weightGrams },
    quantity: wish.quantity,
    amountYen: totalYen(rescuePriceYen, wish.quantity),
    pickupAt: wish.pickupAt,
    pickupDay: japanDay(listing.pickupStart),
    status: 'held',
    holdExpiresAt: shifted(now, HOLD_MS),
    code: null,
    secret: null,
    paymentRef: null,
    createdAt: now,
    paidAt: null,
    collectedAt: null,
    reviewedAt: null,
    cancelledBy: null,
    cancelReason: null,
  };
}

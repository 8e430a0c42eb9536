import type { Received } from '@food-rescue/core/contract/endpoints';
import type { Listing } from '@food-rescue/core/contract/listings';
import { DAY_MS, shifted } from '@food-rescue/core/rules/japan-time';
import {
  MOST_UNITS_LISTED,
  canMoveListing,
  listingStatusAt,
  statusForStock,
} from '@food-rescue/core/rules/listings';
import { hasSlotLeft } from '@food-rescue/core/rules/slots';
import { and, desc, eq, gte, notInArray, or } from 'drizzle-orm';
import { only } from '../../db/rows';
import type { Tx } from '../../db/store';
import type { Context } from '../../platform/context';
import { Refusal, invalidField } from '../../platform/refusal';
import { lockListing } from '../listings/stock';
import { listings, type ListingRow } from '../listings/tables';
import { toListing } from '../listings/views';
import { endLapsedHoldsOf } from '../reservations/holds';
import { cancelReservation } from '../reservations/moves';
import { IS_OPEN, reservations } from '../reservations/tables';
import { requireMember } from '../shops/members';
import { getShop } from '../shops/service';

const LOCKED_BY_RESERVATIONS = [
  'allergens',
  'originalPriceYen',
  'rescuePriceYen',
  'pickupStart',
  'pickupEnd',
] as const;
const RECENT_MS = 7 * DAY_MS;
const MOST_SHOWN = 500;

export async function listOwnListings(
  ctx: Context,
  userId: string,
  shopId: string,
): Promise<Listing[]> {
  await requireMember(ctx.db, shopId, userId);
  const now = ctx.clock.now();
  const shop = await getShop(ctx.db, shopId);
  const isRecent = gte(listings.pickupStart, shifted(now, -RECENT_MS));
  const rows = await ctx.db
    .select()
    .from(listings)
    .where(and(eq(listings.shopId, shopId), or(isRecent, eq(listings.status, 'draft'))))
    .orderBy(desc(listings.pickupStart), listings.id)
    .limit(MOST_SHOWN);
  return rows.map((row) => toListing(row, shop, now));
}

/** Locks a member's listing that has not ended, and saves the changes that `decide` gives. */
function change(
  ctx: Context,
  userId: string,
  listingId: string,
  decide: (tx: Tx, listing: ListingRow) => Partial<ListingRow> | Promise<Partial<ListingRow>>,
): Promise<Listing> {
  return ctx.transaction(async (tx) => {
    await endLapsedHoldsOf(ctx, tx, listingId);
    const before = await lockListing(tx, listingId);
    await requireMember(tx, before.shopId, userId);
    const now = ctx.clock.now();
    if (!canMoveListing(listingStatusAt(before, now), 'withdrawn'))
      throw new Refusal('listing_ended');
    const changes = await decide(tx, before);
    const listing = only(
      await tx.update(listings).set(changes).where(eq(listings.id, listingId)).returning(),
    );
    tx.announce({ topic: 'listing', listingId, shopId: listing.shopId });
    if (before.status === 'draft' && listing.status === 'open') {
      await ctx.emit(tx, 'listingOpened', { listing });
    }
    return toListing(listing, await getShop(tx, listing.shopId), now);
  });
}

function stockFor(listing: ListingRow, quantityTotal: number): Partial<ListingRow> {
  const quantityLeft = listing.quantityLeft + quantityTotal - listing.quantityTotal;
  if (quantityLeft < 0) throw invalidField('quantityTotal', 'below_reserved');
  if (quantityTotal < 1) throw invalidField('quantityTotal', 'too_small');
  if (quantityTotal > MOST_UNITS_LISTED) throw invalidField('quantityTotal', 'too_big');
  return { quantityTotal, quantityLeft, status: statusForStock(listing.status, quantityLeft) };
}

export function editListing(
  ctx: Context,
  userId: string,
  listingId: string,
  input: Received<'PUT /listings/:id', 'body'>,
): Promise<Listing> {
  return change(ctx, userId, listingId, async (tx, listing) => {
    const isDraft = listing.status === 'draft';
    if (!isDraft && input.status === 'draft') throw invalidField('status', 'already_published');
    if (input.status === 'open' && !hasSlotLeft(input, ctx.clock.now())) {
      throw invalidField('pickupEnd', 'window_is_over');
    }
    const changed = LOCKED_BY_RESERVATIONS.find(
      (field) => input[field].valueOf() !== listing[field].valueOf(),
    );
    const stands = and(
      eq(reservations.listingId, listingId),
      notInArray(reservations.status, ['cancelled', 'refunded']),
    );
    if (changed && (await tx.$count(reservations, stands)) > 0) {
      throw invalidField(changed, 'locked_by_reservations');
    }
    return {
      ...input,
      ...stockFor(listing, input.quantityTotal),
      ...(isDraft && { status: input.status }),
    };
  });
}

/** A difference, not a total, so that two clerks' taps both count. */
export function adjustStock(
  ctx: Context,
  userId: string,
  listingId: string,
  by: number,
): Promise<Listing> {
  return change(ctx, userId, listingId, (_, listing) =>
    stockFor(listing, listing.quantityTotal + by),
  );
}

export function withdrawListing(ctx: Context, userId: string, listingId: string): Promise<Listing> {
  return change(ctx, userId, listingId, async (tx) => {
    const open = await tx
      .select()
      .from(reservations)
      .where(and(eq(reservations.listingId, listingId), IS_OPEN))
      .for('no key update');
    if (open.some(({ status }) => status === 'paid'))
      throw new Refusal('listing_has_paid_reservations');
    for (const hold of open)
      await cancelReservation(ctx, tx, hold, { by: 'shop', actorId: userId });
    return { status: 'withdrawn' };
  });
}

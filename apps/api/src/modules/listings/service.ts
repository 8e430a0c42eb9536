import type { Received } from '@food-rescue/core/contract/endpoints';
import type { Listing } from '@food-rescue/core/contract/listings';
import { hasSlotLeft } from '@food-rescue/core/rules/slots';
import { and, inArray, lt } from 'drizzle-orm';
import { only } from '../../db/rows';
import type { Context } from '../../platform/context';
import { invalidField } from '../../platform/refusal';
import { requireMember } from '../shops/members';
import { getShop } from '../shops/service';
import { ON_SALE, listings } from './tables';
import { toListing } from './views';

export function postListing(
  ctx: Context,
  userId: string,
  shopId: string,
  input: Received<'POST /shops/:id/listings', 'body'>,
): Promise<Listing> {
  return ctx.transaction(async (tx) => {
    await requireMember(tx, shopId, userId);
    const now = ctx.clock.now();
    const isOpen = input.status === 'open';
    if (isOpen && !hasSlotLeft(input, now)) throw invalidField('pickupEnd', 'window_is_over');
    const listing = only(
      await tx
        .insert(listings)
        .values({ ...input, shopId, quantityLeft: input.quantityTotal, createdAt: now })
        .returning(),
    );
    tx.announce({ topic: 'listing', listingId: listing.id, shopId });
    if (isOpen) await ctx.emit(tx, 'listingOpened', { listing });
    return toListing(listing, await getShop(tx, shopId), now);
  });
}

export function closePassedListings(ctx: Context): Promise<void> {
  return ctx.transaction(async (tx) => {
    const passed = tx
      .select({ id: listings.id })
      .from(listings)
      .where(and(ON_SALE, lt(listings.pickupEnd, ctx.clock.now())))
      .for('no key update', { skipLocked: true });
    const closed = await tx
      .update(listings)
      .set({ status: 'closed' })
      .where(inArray(listings.id, passed))
      .returning({ listingId: listings.id, shopId: listings.shopId });
    for (const listing of closed) tx.announce({ topic: 'listing', ...listing });
  });
}

import type { Listing } from '@food-rescue/core/contract/listings';
import { isOffered } from '@food-rescue/core/rules/listings';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { Refusal, found } from '../../platform/refusal';
import { ON_SALE, listings } from '../listings/tables';
import { toListing } from '../listings/views';
import { endLapsedHolds } from '../reservations/holds';
import { roleIn } from '../shops/members';
import { getVisibleShop } from '../shops/service';
import { shops } from '../shops/tables';

/** Drafts, and the food of a shop that is not active, exist only for that shop's members. */
export async function getVisibleListing(
  ctx: Context,
  userId: string,
  listingId: string,
): Promise<Listing> {
  await endLapsedHolds(ctx, listingId);
  const [row] = await ctx.db
    .select({ listing: listings, shop: shops })
    .from(listings)
    .innerJoin(shops, eq(shops.id, listings.shopId))
    .where(eq(listings.id, listingId));
  const { listing, shop } = found(row);
  const isPublic = listing.status !== 'draft' && shop.status === 'active';
  if (!isPublic && !(await roleIn(ctx.db, shop.id, userId))) throw new Refusal('not_found');
  return toListing(listing, shop, ctx.clock.now());
}

export async function listOffersOf(
  ctx: Context,
  userId: string,
  shopId: string,
): Promise<Listing[]> {
  const shop = await getVisibleShop(ctx.db, shopId, userId);
  const now = ctx.clock.now();
  const onSale = await ctx.db
    .select()
    .from(listings)
    .where(and(eq(listings.shopId, shopId), ON_SALE))
    .orderBy(listings.pickupStart, listings.id);
  return onSale.filter((row) => isOffered(row, now)).map((row) => toListing(row, shop, now));
}

import type { Favourite } from '@food-rescue/core/contract/favourites';
import { and, desc, eq, gte, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { found } from '../../platform/refusal';
import { ON_SALE, listings } from '../listings/tables';
import { shops } from '../shops/tables';
import { toShopSummary } from '../shops/views';
import { favourites } from './tables';

export async function listFavourites(
  { db, clock }: Context,
  userId: string,
  which?: SQL,
): Promise<Favourite[]> {
  const isReservable = and(
    eq(listings.shopId, shops.id),
    ON_SALE,
    eq(listings.status, 'open'),
    gte(listings.pickupEnd, clock.now()),
  );
  const rows = await db
    .select({ favourite: favourites, shop: shops, listingCount: db.$count(listings, isReservable) })
    .from(favourites)
    .innerJoin(shops, eq(shops.id, favourites.shopId))
    .where(and(eq(favourites.userId, userId), eq(shops.status, 'active'), which))
    .orderBy(desc(favourites.createdAt), favourites.shopId);
  return rows.map(({ favourite, shop, listingCount }) => ({
    ...favourite,
    createdAt: favourite.createdAt.toISOString(),
    shop: toShopSummary(shop),
    listingCount,
  }));
}

export async function putFavourite(
  ctx: Context,
  userId: string,
  shopId: string,
  alertsOn: boolean,
): Promise<Favourite> {
  const isThisShop = eq(shops.id, shopId);
  const [shop] = await ctx.db
    .select()
    .from(shops)
    .where(and(isThisShop, eq(shops.status, 'active')));
  await ctx.db
    .insert(favourites)
    .values({ userId, shopId: found(shop).id, alertsOn, createdAt: ctx.clock.now() })
    .onConflictDoUpdate({ target: [favourites.userId, favourites.shopId], set: { alertsOn } });
  const [favourite] = await listFavourites(ctx, userId, isThisShop);
  return found(favourite);
}

export async function dropFavourite(
  { db }: Context,
  userId: string,
  shopId: string,
): Promise<void> {
  await db
    .delete(favourites)
    .where(and(eq(favourites.userId, userId), eq(favourites.shopId, shopId)));
}

import type { Received } from '@food-rescue/core/contract/endpoints';
import type { Point } from '@food-rescue/core/rules/distance';
import { eq } from 'drizzle-orm';
import type { Sql } from '../../db/engine';
import { only } from '../../db/rows';
import type { Tx } from '../../db/store';
import type { Context } from '../../platform/context';
import { Refusal, found } from '../../platform/refusal';
import { locateAddress } from '../places/service';
import { roleIn } from './members';
import { shopMembers, shops, type ShopRow } from './tables';

export async function getShop(db: Sql, shopId: string): Promise<ShopRow> {
  const [row] = await db.select().from(shops).where(eq(shops.id, shopId));
  return found(row);
}

/** A shop that is not active exists only for its members. */
export async function getVisibleShop(db: Sql, shopId: string, userId: string): Promise<ShopRow> {
  const shop = await getShop(db, shopId);
  if (shop.status !== 'active' && !(await roleIn(db, shopId, userId))) {
    throw new Refusal('not_found');
  }
  return shop;
}

type ShopInput = Received<'POST /shops', 'body'>;

/** Where the pin was set or, without one, where the address is. */
function positionOf(ctx: Context, { lat, lng, address }: ShopInput): Point {
  if (lat !== undefined && lng !== undefined) return { lat, lng };
  const located = locateAddress(ctx, address);
  return { lat: located.lat, lng: located.lng };
}

export async function registerShop(
  ctx: Context,
  userId: string,
  input: ShopInput,
): Promise<ShopRow> {
  const position = positionOf(ctx, input);
  const status = ctx.config.mode === 'demo' ? 'active' : 'pending';
  return ctx.transaction(async (tx) => {
    const shop = only(
      await tx
        .insert(shops)
        .values({ ...input, ...position, status, createdAt: ctx.clock.now() })
        .returning(),
    );
    await tx.insert(shopMembers).values({ shopId: shop.id, userId, role: 'owner' });
    tx.announce({ topic: 'shop', shopId: shop.id });
    tx.announce({ topic: 'account', userId });
    return shop;
  });
}

export async function editShop(
  ctx: Context,
  userId: string,
  shopId: string,
  input: ShopInput,
): Promise<ShopRow> {
  if ((await roleIn(ctx.db, shopId, userId)) !== 'owner') throw new Refusal('forbidden');
  const changes = { ...input, ...positionOf(ctx, input) };
  return ctx.transaction((tx) => changeShop(tx, shopId, changes));
}

export async function changeShop(
  tx: Tx,
  shopId: string,
  changes: Partial<ShopRow>,
): Promise<ShopRow> {
  const [shop] = await tx.update(shops).set(changes).where(eq(shops.id, shopId)).returning();
  tx.announce({ topic: 'shop', shopId });
  return found(shop);
}

export function listShops(db: Sql): Promise<ShopRow[]> {
  return db.select().from(shops).orderBy(shops.status, shops.createdAt);
}

export async function setShopRating(
  tx: Tx,
  shopId: string,
  rating: Pick<ShopRow, 'ratingTenths' | 'reviewCount' | 'badges'>,
): Promise<void> {
  await changeShop(tx, shopId, rating);
}

import type { Received } from '@food-rescue/core/contract/endpoints';
import { eq } from 'drizzle-orm';
import type { Sql } from '../../db/engine';
import { only } from '../../db/rows';
import type { Tx } from '../../db/store';
import type { Context } from '../../platform/context';
import { Refusal, found, invalidField } from '../../platform/refusal';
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

export async function registerShop(
  ctx: Context,
  userId: string,
  { lat, lng, ...details }: Received<'POST /shops', 'body'>,
): Promise<ShopRow> {
  if (lat === undefined || lng === undefined) throw invalidField('address', 'address_not_found');
  const status = ctx.config.mode === 'demo' ? 'active' : 'pending';
  return ctx.transaction(async (tx) => {
    const shop = only(
      await tx
        .insert(shops)
        .values({ ...details, lat, lng, status, createdAt: ctx.clock.now() })
        .returning(),
    );
    await tx.insert(shopMembers).values({ shopId: shop.id, userId, role: 'owner' });
    tx.announce({ topic: 'shop', shopId: shop.id });
    tx.announce({ topic: 'account', userId });
    return shop;
  });
}

export async function setShopRating(
  tx: Tx,
  shopId: string,
  rating: Pick<ShopRow, 'ratingTenths' | 'reviewCount' | 'badges'>,
): Promise<void> {
  await tx.update(shops).set(rating).where(eq(shops.id, shopId));
  tx.announce({ topic: 'shop', shopId });
}

import type { Membership } from '@food-rescue/core/contract/accounts';
import type { MemberRole } from '@food-rescue/core/rules/shops';
import { and, eq } from 'drizzle-orm';
import type { Sql } from '../../db/engine';
import { Refusal } from '../../platform/refusal';
import { shopMembers, shops } from './tables';

export async function roleIn(db: Sql, shopId: string, userId: string): Promise<MemberRole | null> {
  const [member] = await db
    .select({ role: shopMembers.role })
    .from(shopMembers)
    .where(and(eq(shopMembers.shopId, shopId), eq(shopMembers.userId, userId)));
  return member?.role ?? null;
}

export async function requireMember(db: Sql, shopId: string, userId: string): Promise<MemberRole> {
  const role = await roleIn(db, shopId, userId);
  if (!role) throw new Refusal('forbidden');
  return role;
}

export async function memberIdsOf(db: Sql, shopId: string): Promise<string[]> {
  const members = await db.select().from(shopMembers).where(eq(shopMembers.shopId, shopId));
  return members.map(({ userId }) => userId);
}

export function membershipsOf(db: Sql, userId: string): Promise<Membership[]> {
  return db
    .select({
      shopId: shops.id,
      shopName: shops.name,
      shopStatus: shops.status,
      role: shopMembers.role,
    })
    .from(shopMembers)
    .innerJoin(shops, eq(shops.id, shopMembers.shopId))
    .where(eq(shopMembers.userId, userId))
    .orderBy(shops.createdAt, shops.id);
}

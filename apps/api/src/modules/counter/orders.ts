import type { Order } from '@food-rescue/core/contract/counter';
import { japanDay } from '@food-rescue/core/rules/japan-time';
import { canMarkNoShow } from '@food-rescue/core/rules/reservations';
import { and, eq, or } from 'drizzle-orm';
import type { Tx } from '../../db/store';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { users } from '../accounts/tables';
import { cancelReservation, lockReservation, moveReservation } from '../reservations/moves';
import { IS_PAID, WAS_PAID, reservations, type ReservationRow } from '../reservations/tables';
import { requireMember } from '../shops/members';

interface OrderAction {
  shopId: string;
  orderId: string;
  clerkId: string;
}

export async function listOrders(ctx: Context, shopId: string, clerkId: string): Promise<Order[]> {
  await requireMember(ctx.db, shopId, clerkId);
  const isToday = and(WAS_PAID, eq(reservations.pickupDay, japanDay(ctx.clock.now())));
  const rows = await ctx.db
    .select({ row: reservations, rescuerName: users.displayName })
    .from(reservations)
    .leftJoin(users, eq(users.id, reservations.userId))
    .where(and(eq(reservations.shopId, shopId), or(IS_PAID, isToday)))
    .orderBy(reservations.pickupAt, reservations.paidAt, reservations.id);
  return rows.map(({ row, rescuerName }) => ({
    id: row.id,
    listingId: row.listingId,
    quantity: row.quantity,
    amountYen: row.amountYen,
    status: row.status,
    pickupAt: row.pickupAt.toISOString(),
    pickupDay: row.pickupDay,
    collectedAt: row.collectedAt?.toISOString() ?? null,
    itemName: row.item.name,
    rescuerName,
    code: row.code,
  }));
}

async function lockOrder(
  tx: Tx,
  { shopId, orderId, clerkId }: OrderAction,
): Promise<ReservationRow> {
  await requireMember(tx, shopId, clerkId);
  const row = await lockReservation(tx, orderId);
  if (row.shopId !== shopId || !row.paidAt) throw new Refusal('not_found');
  return row;
}

export function markNoShow(ctx: Context, action: OrderAction): Promise<void> {
  return ctx.transaction(async (tx) => {
    const row = await lockOrder(tx, action);
    if (row.status === 'noShow') return;
    if (!canMarkNoShow(row.pickupAt, ctx.clock.now())) throw new Refusal('too_early_for_no_show');
    await moveReservation(ctx, tx, row, { to: 'noShow', actorId: action.clerkId, reason: 'staff' });
  });
}

export function cancelOrder(ctx: Context, action: OrderAction, explanation: string): Promise<void> {
  return ctx.transaction(async (tx) => {
    const row = await lockOrder(tx, action);
    if (row.status === 'cancelled' || row.status === 'refunded') return;
    await cancelReservation(ctx, tx, row, { by: 'shop', actorId: action.clerkId, explanation });
  });
}

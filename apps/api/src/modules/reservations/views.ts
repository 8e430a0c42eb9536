import type { Reservation } from '@food-rescue/core/contract/reservations';
import type { ShopRow } from '../shops/tables';
import type { ReservationRow } from './tables';

/** The reservation as its owner sees it, with its code and secret. */
export function toReservation(row: ReservationRow, shop: ShopRow): Reservation {
  const { id, name, address, phone, lat, lng } = shop;
  return {
    id: row.id,
    listingId: row.listingId,
    shopId: row.shopId,
    userId: row.userId,
    quantity: row.quantity,
    pickupAt: row.pickupAt.toISOString(),
    pickupDay: row.pickupDay,
    amountYen: row.amountYen,
    code: row.code,
    secret: row.secret,
    paymentRef: row.paymentRef,
    status: row.status,
    holdExpiresAt: row.holdExpiresAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
    paidAt: row.paidAt?.toISOString() ?? null,
    collectedAt: row.collectedAt?.toISOString() ?? null,
    reviewedAt: row.reviewedAt?.toISOString() ?? null,
    cancelledBy: row.cancelledBy,
    cancelReason: row.cancelReason,
    refundDue: row.status === 'cancelled' && row.paidAt !== null,
    item: row.item,
    shop: { id, name, address, phone, lat, lng },
  };
}

import { HOUR_MS, MINUTE_MS, epochMs, shifted, type Instant } from './japan-time';

export const RESERVATION_STATUSES = [
  'held',
  'paid',
  'collected',
  'cancelled',
  'noShow',
  'refunded',
] as const;
export type ReservationStatus = (typeof RESERVATION_STATUSES)[number];

/** Who ended a reservation: its hold's deadline, its owner, or the shop (or operator). */
export const CANCELLERS = ['expiry', 'rescuer', 'shop'] as const;
export type Canceller = (typeof CANCELLERS)[number];

export const HOLD_MS = 5 * MINUTE_MS;
export const CANCEL_NOTICE_MS = 30 * MINUTE_MS;
export const NO_SHOW_GRACE_MS = 30 * MINUTE_MS;
/** How long after its slot an uncollected ticket stays under Upcoming. */
export const LATE_TICKET_MS = 3 * HOUR_MS;
export const MOST_HOLDS = 3;
export const MOST_UNITS_RESERVED = 5;

const RESERVATION_MOVES: Record<ReservationStatus, readonly ReservationStatus[]> = {
  held: ['paid', 'cancelled'],
  paid: ['collected', 'cancelled', 'noShow'],
  cancelled: ['refunded'],
  // A bank can return a refund that it first accepted; the money is then owed again.
  refunded: ['cancelled'],
  collected: [],
  noShow: [],
};

export function canMoveReservation(from: ReservationStatus, to: ReservationStatus): boolean {
  return RESERVATION_MOVES[from].includes(to);
}

export function mostReservable(quantityLeft: number): number {
  return Math.min(quantityLeft, MOST_UNITS_RESERVED);
}

export function totalYen(rescuePriceYen: number, quantity: number): number {
  return rescuePriceYen * quantity;
}

export function hasHoldLapsed(
  reservation: { status: ReservationStatus; holdExpiresAt: Instant },
  now: Instant,
): boolean {
  return reservation.status === 'held' && epochMs(now) >= epochMs(reservation.holdExpiresAt);
}

export function cancelDeadline(pickupAt: Instant): Date {
  return shifted(pickupAt, -CANCEL_NOTICE_MS);
}

export function isInTimeToCancel(pickupAt: Instant, now: Instant): boolean {
  return epochMs(now) <= cancelDeadline(pickupAt).getTime();
}

export function noShowFrom(pickupAt: Instant): Date {
  return shifted(pickupAt, NO_SHOW_GRACE_MS);
}

export function canMarkNoShow(pickupAt: Instant, now: Instant): boolean {
  return epochMs(now) >= noShowFrom(pickupAt).getTime();
}

import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  epochMs,
  japanDay,
  japanTime,
  startOfJapanDay,
  type Instant,
} from './japan-time';

export const SLOT_MS = 15 * MINUTE_MS;
export const LONGEST_WINDOW_MS = 12 * HOUR_MS;

export interface PickupWindow {
  pickupStart: Instant;
  pickupEnd: Instant;
}

export type WindowProblem =
  'window_ends_before_start' | 'window_crosses_midnight' | 'window_too_long' | 'window_has_no_slot';

/** The first quarter hour at or after this moment, in epoch milliseconds. */
export function slotAtOrAfter(instant: Instant): number {
  return Math.ceil(epochMs(instant) / SLOT_MS) * SLOT_MS;
}

/** The window's last quarter hour, in epoch milliseconds. */
export function lastSlot(window: PickupWindow): number {
  return Math.floor(epochMs(window.pickupEnd) / SLOT_MS) * SLOT_MS;
}

export function windowProblem(window: PickupWindow): WindowProblem | null {
  const start = epochMs(window.pickupStart);
  const end = epochMs(window.pickupEnd);
  if (end <= start) return 'window_ends_before_start';
  if (end > startOfJapanDay(start).getTime() + DAY_MS) return 'window_crosses_midnight';
  if (end - start > LONGEST_WINDOW_MS) return 'window_too_long';
  if (slotAtOrAfter(start) > end) return 'window_has_no_slot';
  return null;
}

/** Every quarter hour of the window, both ends included, that is not in the past. */
export function slotsLeft(window: PickupWindow, now: Instant): Date[] {
  const first = slotAtOrAfter(Math.max(epochMs(window.pickupStart), epochMs(now)));
  const count = Math.max(0, (lastSlot(window) - first) / SLOT_MS + 1);
  return Array.from({ length: count }, (_, index) => new Date(first + index * SLOT_MS));
}

export function hasSlotLeft(window: PickupWindow, now: Instant): boolean {
  return lastSlot(window) >= epochMs(now);
}

export function isPickupNow(window: PickupWindow, now: Instant): boolean {
  return epochMs(window.pickupStart) <= epochMs(now) && hasSlotLeft(window, now);
}

/** The last hour of a window. */
export function isLastCall(window: PickupWindow, now: Instant): boolean {
  return epochMs(window.pickupEnd) - epochMs(now) <= HOUR_MS && hasSlotLeft(window, now);
}

export function slotProblem(
  window: PickupWindow,
  pickupAt: Instant,
  now: Instant,
): 'not_a_slot' | 'slot_passed' | null {
  const slot = epochMs(pickupAt);
  const inside = slot >= epochMs(window.pickupStart) && slot <= epochMs(window.pickupEnd);
  if (!inside || slot % SLOT_MS !== 0) return 'not_a_slot';
  return slot < epochMs(now) ? 'slot_passed' : null;
}

/** `HH:mm` on a pickup day (`YYYY-MM-DD`), where the midnight that ends it reads 24:00. */
export function timeOnPickupDay(instant: Instant, pickupDay: string): string {
  return japanDay(instant) > pickupDay && japanTime(instant) === '00:00'
    ? '24:00'
    : japanTime(instant);
}

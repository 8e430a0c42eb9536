import { MINUTE_MS, epochMs, japanDay, type Instant } from './japan-time';
import { NO_SHOW_GRACE_MS } from './reservations';
import { SLOT_MS } from './slots';

/** Someone a little early or late for a slot near midnight is not on another day. */
export function isDueAnotherDay(
  { pickupAt, pickupDay }: { pickupAt: Instant; pickupDay: string },
  now: Instant,
): boolean {
  const isClose = Math.abs(epochMs(now) - epochMs(pickupAt)) <= NO_SHOW_GRACE_MS;
  return pickupDay !== japanDay(now) && !isClose;
}

/** Whole minutes after the pickup time: negative when early, and zero within the slot. */
export function minutesLate(pickupAt: Instant, arrivedAt: Instant): number {
  const lateMs = epochMs(arrivedAt) - epochMs(pickupAt);
  return lateMs >= 0 && lateMs < SLOT_MS ? 0 : Math.floor(lateMs / MINUTE_MS);
}

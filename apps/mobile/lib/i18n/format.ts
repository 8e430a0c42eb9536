import {
  DAY_MS,
  epochMs,
  japanClock,
  japanDay,
  japanTime,
  type Instant,
} from '@food-rescue/core/rules/japan-time';
import { timeOnPickupDay, type PickupWindow } from '@food-rescue/core/rules/slots';
import { t } from 'i18next';

// These read the current language, so call them from a component that uses `useTranslation`.

export function formatNumber(value: number): string {
  return t('common.format.number', { value });
}

/** ¥1,200 */
export function formatYen(yen: number): string {
  return t('common.format.yen', { yen });
}

/** 450 m, 1.2 km */
export function formatDistance(metres: number): string {
  const rounded = Math.max(10, Math.round(metres / 10) * 10);
  return rounded < 1000 ? `${rounded} m` : `${(metres / 1000).toFixed(1)} km`;
}

/** Wed 6 Jan, or 1月6日(水), in Japan. */
export function formatDate(instant: Instant): string {
  const clock = japanClock(instant);
  return t('common.format.date', {
    weekday: t('common.format.weekdays').split(' ')[clock.day()],
    month: t('common.format.months').split(' ')[clock.month()],
    day: clock.date(),
  });
}

/** Today, Tomorrow, Yesterday or the date, in Japan. */
export function formatDay(instant: Instant, now: Instant): string {
  const day = japanDay(instant);
  if (day === japanDay(now)) return t('common.today');
  if (day === japanDay(epochMs(now) + DAY_MS)) return t('common.tomorrow');
  if (day === japanDay(epochMs(now) - DAY_MS)) return t('common.yesterday');
  return formatDate(instant);
}

/** Today 18:30 */
export function formatMoment(instant: Instant, now: Instant): string {
  return `${formatDay(instant, now)} ${japanTime(instant)}`;
}

/** Today 18:30, where the slot at midnight reads Today 24:00. */
export function formatPickup(
  { pickupAt, pickupDay }: { pickupAt: Instant; pickupDay: string },
  now: Instant,
): string {
  return `${formatDay(`${pickupDay}T12:00:00+09:00`, now)} ${timeOnPickupDay(pickupAt, pickupDay)}`;
}

/** Today 18:00–21:00 */
export function formatWindow({ pickupStart, pickupEnd }: PickupWindow, now: Instant): string {
  return t('common.format.window', {
    day: formatDay(pickupStart, now),
    start: japanTime(pickupStart),
    end: timeOnPickupDay(pickupEnd, japanDay(pickupStart)),
  });
}

/** 4:05 */
export function formatCountdown(ms: number): string {
  const seconds = Math.max(0, Math.ceil(ms / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

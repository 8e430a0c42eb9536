import dayjs, { type Dayjs } from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);
dayjs.extend(timezone);

/** A moment: a Date, an ISO string with an offset, or epoch milliseconds. */
export type Instant = Date | string | number;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const JAPAN_OFFSET_MS = 9 * HOUR_MS;

export function epochMs(instant: Instant): number {
  return typeof instant === 'number' ? instant : new Date(instant).getTime();
}

export function shifted(instant: Instant, byMs: number): Date {
  return new Date(epochMs(instant) + byMs);
}

/**
 * Japan's wall clock at this moment, for reading and formatting only. Japan has no summer time, and
 * a fixed shift in UTC mode is right on Hermes and in every device zone, where `.tz()` is not.
 */
export function japanClock(instant: Instant): Dayjs {
  return dayjs.utc(epochMs(instant) + JAPAN_OFFSET_MS);
}

/** The moment at which Japan's wall clock reads `YYYY-MM-DD` or `YYYY-MM-DDTHH:mm`. */
export function fromJapanClock(reading: string): Date {
  return new Date(dayjs.utc(reading).valueOf() - JAPAN_OFFSET_MS);
}

/** `YYYY-MM-DD` */
export function japanDay(instant: Instant): string {
  return japanClock(instant).toISOString().slice(0, 10);
}

/** `HH:mm` */
export function japanTime(instant: Instant): string {
  return japanClock(instant).format('HH:mm');
}

export function startOfJapanDay(instant: Instant): Date {
  return fromJapanClock(japanDay(instant));
}

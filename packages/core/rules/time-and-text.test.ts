import dayjs from 'dayjs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR_MS, fromJapanClock, japanDay, japanTime } from './japan-time';
import { SLOT_MS, slotProblem, slotsLeft, timeOnPickupDay, windowProblem } from './slots';
import { foldForSearch, readWholeNumber } from './text';

const seeded = { seed: 2027, numRuns: 300 };
const in2027 = fc.integer({ min: Date.UTC(2027, 0, 1), max: Date.UTC(2028, 0, 1) });
const window = (start, end) => ({
  pickupStart: fromJapanClock(`2027-03-${start}`),
  pickupEnd: fromJapanClock(`2027-03-${end}`),
});

test("Japan's clock agrees with the time zone database while the machine is in New York", () => {
  expect(new Date(Date.UTC(2027, 0, 1)).getTimezoneOffset()).toBe(300);
  const tokyo = new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'Asia/Tokyo',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  fc.assert(
    fc.property(in2027, (ms) => {
      expect(`${japanDay(ms)} ${japanTime(ms)}`).toBe(tokyo.format(ms));
      expect(japanDay(ms)).toBe(dayjs(ms).tz('Asia/Tokyo').format('YYYY-MM-DD'));
    }),
    seeded,
  );
});

test.each([
  ['14T18:00', '14T18:00', 'window_ends_before_start'],
  ['14T22:00', '15T00:00', null],
  ['14T22:00', '15T00:15', 'window_crosses_midnight'],
  ['14T08:00', '14T20:00', null],
  ['14T08:00', '14T20:01', 'window_too_long'],
  ['14T18:01', '14T18:14', 'window_has_no_slot'],
])('a window from %s to %s: %s', (start, end, problem) => {
  expect(windowProblem(window(start, end))).toBe(problem);
});

test('the slots offered are exactly the quarter hours that may be reserved', () => {
  const span = fc.integer({ min: 1, max: 12 * HOUR_MS });
  fc.assert(
    fc.property(in2027, span, span, (pickupStart, length, later) => {
      const open = { pickupStart, pickupEnd: pickupStart + length };
      const now = pickupStart - HOUR_MS + later;
      const first = Math.floor(pickupStart / SLOT_MS) - 2;
      const accepted = Array.from({ length: 55 }, (_, step) => (first + step) * SLOT_MS).filter(
        (slot) => slotProblem(open, slot, now) === null,
      );
      expect(slotsLeft(open, now).map(Number)).toEqual(accepted);
    }),
    seeded,
  );
});

test('the midnight that ends a pickup day reads 24:00', () => {
  const midnight = fromJapanClock('2027-03-15');
  expect(timeOnPickupDay(midnight, '2027-03-14')).toBe('24:00');
  expect(timeOnPickupDay(midnight, '2027-03-15')).toBe('00:00');
});

test('numbers are read as people type them, and never guessed', () => {
  for (const typed of ['1200', '１２００', '¥1,200', '￥１，２００', ' 1200円 ']) {
    expect(readWholeNumber(typed)).toBe(1200);
  }
  for (const typed of ['1.200', '12,00', '', '-5', '1e3'])
    expect(readWholeNumber(typed)).toBeNull();
});

test('search ignores width, case and kana script, and keeps voicing', () => {
  expect(['パン', 'ﾊﾟﾝ', 'ぱん'].map(foldForSearch)).toEqual(['ぱん', 'ぱん', 'ぱん']);
  expect(foldForSearch('ＣＡＦÉ')).toBe('cafe');
});

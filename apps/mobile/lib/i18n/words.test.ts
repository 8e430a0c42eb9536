import { errors } from '@food-rescue/core/contract/errors';
import { changeLanguage } from 'i18next';
import { ApiError } from '@/lib/api/errors';
import { describeError, describeProblem } from './errors';
import { formatDistance, formatPickup, formatWindow, formatYen } from './format';
import en from './locales/en';
import ja from './locales/ja';

/** Japanese has no plural forms, so those count as one key. */
function keysOf(words, prefix = '') {
  return Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [prefix + key.replace(/_(zero|one|other)$/, '')]
      : keysOf(value, `${prefix}${key}.`),
  );
}

afterEach(() => changeLanguage('en'));

test('both languages have the same keys', () => {
  expect([...new Set(keysOf(ja))].sort()).toEqual([...new Set(keysOf(en))].sort());
});

test('every error code of the contract has words', () => {
  const worded = Object.values(en).flatMap((area) => Object.keys(area.errors ?? {}));
  expect(Object.keys(errors).filter((code) => !worded.includes(code))).toEqual([]);
});

test('errors are worded with their details, and unknown ones still get a sentence', () => {
  expect(describeError(new ApiError('not_enough_left', { details: { quantityLeft: 2 } }))).toBe(
    'Only 2 left',
  );
  expect(
    describeError(new ApiError('invalid_input', { fields: { pickupAt: 'slot_passed' } })),
  ).toMatch(/just passed/);
  expect(describeError(new ApiError('from_a_newer_server'))).toMatch(/Something went wrong/);
  expect(describeProblem('Invalid input: expected string')).toBe('Please check this entry.');
});

test("days are Japan's, and the midnight that ends one reads 24:00", async () => {
  const now = '2027-01-13T15:30:00Z';
  const window = { pickupStart: '2027-01-14T13:00:00Z', pickupEnd: '2027-01-14T15:00:00Z' };
  expect(formatWindow(window, now)).toBe('Today 22:00–24:00');
  expect(formatPickup({ pickupAt: window.pickupEnd, pickupDay: '2027-01-14' }, now)).toBe(
    'Today 24:00',
  );
  await changeLanguage('ja');
  expect(formatWindow(window, '2027-01-01T00:00:00Z')).toBe('1月14日(木) 22:00〜24:00');
  expect([formatYen(12_000), formatDistance(996), formatDistance(4)]).toEqual([
    '¥12,000',
    '1.0 km',
    '10 m',
  ]);
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE_MS } from './japan-time';
import { readScan, ticketQr, ticketState } from './ticket';

test('every QR reads back as what it holds', () => {
  const scans = fc.record({
    code: fc.stringMatching(/^\d{6}$/),
    secret: fc.stringMatching(/^[\w-]{22}$/),
  });
  fc.assert(
    fc.property(scans, (scan) => void expect(readScan(ticketQr(scan))).toEqual(scan)),
    { seed: 1 },
  );
});

test.each(['042917', ' 042 917\n', '042-917', '０４２　９１７', '０４２ー９１７', '042−917'])(
  'typed %j is a code',
  (typed) => {
    expect(readScan(typed)).toEqual({ code: '042917' });
  },
);

test.each(['', '42917', '0429170', 'FR1:042917:', 'FR2:042917:abc', 'https://example.test/042917'])(
  '%j is no ticket',
  (text) => {
    expect(readScan(text)).toBeNull();
  },
);

test.each([
  [{}, -1, 'paid'],
  [{}, 0, 'due'],
  [{}, 15 * MINUTE_MS, 'late'],
  [{ status: 'noShow' }, 0, 'noShow'],
  [{ status: 'cancelled', cancelledBy: 'expiry' }, 0, 'cancelled'],
  [{ status: 'cancelled', cancelledBy: 'rescuer', refundDue: true }, 0, 'refunding'],
  [{ status: 'refunded', cancelledBy: 'rescuer' }, 0, 'refunded'],
  [{ status: 'refunded', cancelledBy: 'shop' }, 0, 'shopCancelled'],
])('%j, %i ms after its slot, is %s', (changes, sinceSlot, state) => {
  const ticket = { status: 'paid', pickupAt: '2027-01-13T11:00:00Z', refundDue: false, ...changes };
  expect(ticketState(ticket, Date.parse(ticket.pickupAt) + sinceSlot)).toBe(state);
});

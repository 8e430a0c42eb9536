import { DAY_MS, MINUTE_MS, shifted } from '@food-rescue/core/rules/japan-time';
import { ticketQr } from '@food-rescue/core/rules/ticket';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { givenListing, givenPaid, givenShop, givenUser } from '../../testing/given';
import { TEST_START, startTestServer } from '../../testing/server';

let server, user, shop, ticket;
beforeAll(async () => {
  server = await startTestServer();
  user = await givenUser(server);
});
beforeEach(async () => {
  server.clock.set(TEST_START);
  shop = await givenShop(server);
  ticket = await givenPaid(user, await givenListing(server, shop), { quantity: 2 });
});
afterAll(() => server.close());

const verify = (body = {}, at = shop, clerk = at.owner) =>
  clerk.send('POST /shops/:id/verify-code', {
    params: { id: at.id },
    body: { code: ticket.code, ...body },
  });
const noShow = (at = shop) =>
  at.owner.send('POST /shops/:id/orders/:orderId/no-show', {
    params: { id: at.id, orderId: ticket.id },
  });
const cancel = (at = shop) =>
  at.owner.send('POST /shops/:id/orders/:orderId/cancel', {
    params: { id: at.id, orderId: ticket.id },
    body: { reason: 'Dropped the tray' },
  });
const orders = (who = shop.owner) => who.send('GET /shops/:id/orders', { params: { id: shop.id } });
const settled = async () => {
  await server.settle();
  return user.call('GET /reservations/:id', { params: { id: ticket.id } });
};

test('a full-width code collects once, and only its nonce may ask again', async () => {
  const code = [...ticket.code].map((digit) => '０１２３４５６７８９'[digit]).join(' ');
  const first = await verify({ code, nonce: 'one' });
  expect(first.body).toMatchObject({ status: 'collected', quantity: 2, secret: null });
  server.clock.advance(MINUTE_MS);
  expect((await verify({ nonce: 'one' })).body).toEqual(first.body);
  expect((await verify({ nonce: 'two' })).error).toMatchObject({
    code: 'already_collected',
    details: { collectedAt: TEST_START.toISOString(), collectedBy: 'Test Owner' },
  });
});

test('a QR needs its own secret', async () => {
  const stale = ticketQr({ code: ticket.code, secret: 'other' });
  expect((await verify({ code: stale })).error.code).toBe('no_such_code');
  expect((await verify({ code: 'https://example.test' })).error.code).toBe('not_a_code');
  expect((await verify({ code: ticketQr(ticket) })).status).toBe(200);
});

test('other shops and non-members learn and change nothing', async () => {
  const other = await givenShop(server);
  expect((await verify({}, other)).error.code).toBe('no_such_code');
  expect([(await noShow(other)).status, (await cancel(other)).status]).toEqual([404, 404]);
  expect([(await verify({}, shop, user)).status, (await orders(user)).status]).toEqual([403, 403]);
});

test('misses are throttled for a minute', async () => {
  const code = ticket.code === '000000' ? '000001' : '000000';
  for (let miss = 0; miss < 20; miss++) expect((await verify({ code })).status).toBe(404);
  expect((await verify()).error.code).toBe('rate_limited');
  server.clock.advance(MINUTE_MS);
  expect((await verify()).status).toBe(200);
});

test("an earlier day's order stays listed, and needs confirming", async () => {
  server.clock.advance(3 * DAY_MS);
  expect((await orders()).body.items).toMatchObject([{ id: ticket.id, status: 'paid' }]);
  expect((await verify()).error.code).toBe('due_another_day');
  expect((await verify({ confirm: true })).status).toBe(200);
  expect((await verify()).error.code).toBe('already_collected');
  expect((await orders()).body.items).toEqual([]);
});

test('an offline handover keeps the time at which it happened', async () => {
  const handedOverAt = shifted(TEST_START, 10 * MINUTE_MS).toISOString();
  server.clock.advance(DAY_MS);
  expect((await verify({ handedOverAt })).body.collectedAt).toBe(handedOverAt);
});

test('a no-show is marked from 30 minutes after the slot, with no refund', async () => {
  server.clock.set(shifted(ticket.pickupAt, 30 * MINUTE_MS - 1));
  expect((await noShow()).error.code).toBe('too_early_for_no_show');
  server.clock.advance(1);
  expect((await noShow()).status).toBe(204);
  expect(await settled()).toMatchObject({ status: 'noShow', refundDue: false });
  expect((await verify()).error.code).toBe('ticket_no_show');
});

test('staff cancel with a reason and a refund', async () => {
  expect((await cancel()).status).toBe(204);
  expect(await settled()).toMatchObject({ status: 'refunded', cancelReason: 'Dropped the tray' });
  expect((await verify()).error.code).toBe('ticket_cancelled');
  const { items } = await user.call('GET /notifications');
  expect(items.filter(({ kind }) => kind === 'shopCancelled')).toHaveLength(1);
});

test('two scans, a cancellation and a no-show at once have one winner', async () => {
  server.clock.set(shifted(ticket.pickupAt, 30 * MINUTE_MS));
  const replies = await Promise.all([verify(), verify(), cancel(), noShow()]);
  expect(replies.filter(({ status }) => status === 409)).toHaveLength(3);
  const winner = replies.findIndex(({ status }) => status < 300);
  expect((await settled()).status).toBe(['collected', 'collected', 'refunded', 'noShow'][winner]);
});

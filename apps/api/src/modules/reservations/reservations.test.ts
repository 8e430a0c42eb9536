import { MINUTE_MS, fromJapanClock } from '@food-rescue/core/rules/japan-time';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import {
  givenCollected,
  givenHold,
  givenListing,
  givenPaid,
  givenShop,
  givenUser,
  reservationBody,
} from '../../testing/given';
import { TEST_START, startTestServer } from '../../testing/server';

let server, shop, user;
beforeAll(async () => {
  server = await startTestServer();
  shop = await givenShop(server);
});
beforeEach(async () => {
  server.clock.set(TEST_START);
  user = await givenUser(server);
});
afterAll(() => server.close());

const at = (time) => fromJapanClock(`2027-01-13T${time}`).toISOString();
const read = ({ id }) => user.call('GET /reservations/:id', { params: { id } });
const stock = ({ id }) => user.call('GET /listings/:id', { params: { id } });
const cancel = ({ id }) => user.send('POST /reservations/:id/cancel', { params: { id } });
const ask = (listing, wish = {}, key = undefined, who = user) =>
  who.send('POST /reservations', {
    body: reservationBody(listing, wish),
    headers: key && { 'idempotency-key': key },
  });

describe('reserving', () => {
  test('holds stock for five minutes and shows no code', async () => {
    const listing = await givenListing(server, shop);
    expect(await givenHold(user, listing, { quantity: 2 })).toMatchObject({
      status: 'held',
      amountYen: 1200,
      code: null,
      holdExpiresAt: at('17:05'),
    });
    expect((await stock(listing)).quantityLeft).toBe(3);
  });

  test('tells "only 2 left" from "sold out"', async () => {
    const listing = await givenListing(server, shop, { quantityTotal: 2 });
    expect((await ask(listing, { quantity: 3 })).error).toMatchObject({
      code: 'not_enough_left',
      message: 'Only 2 left',
    });
    await givenHold(user, listing, { quantity: 2 });
    expect((await stock(listing)).status).toBe('soldOut');
    expect(await ask(listing)).toMatchObject({
      status: 409,
      error: { code: 'sold_out', message: 'Sold out just now' },
    });
  });

  test.each([
    ['17:10', 'not_a_slot'],
    ['20:15', 'not_a_slot'],
    ['17:00', 'slot_passed'],
  ])('refuses a pickup at %s', async (time, problem) => {
    const listing = await givenListing(server, shop);
    server.clock.advance(1);
    expect((await ask(listing, { pickupAt: at(time) })).error.fields).toEqual({
      pickupAt: problem,
    });
  });

  test('refuses drafts and passed windows', async () => {
    const draft = await givenListing(server, shop, { status: 'draft' });
    expect((await ask(draft)).status).toBe(404);
    const listing = await givenListing(server, shop);
    server.clock.set(at('20:01'));
    expect((await ask(listing)).error.code).toBe('listing_unavailable');
    expect((await stock(listing)).status).toBe('closed');
  });

  test('allows three holds at once, also when they are asked for together', async () => {
    const listings = await Promise.all([1, 2, 3].map(() => givenListing(server, shop)));
    const replies = await Promise.all([...listings, ...listings].map((listing) => ask(listing)));
    expect(replies.map(({ error }) => error?.code ?? 'held').sort()).toEqual([
      ...Array(3).fill('held'),
      ...Array(3).fill('too_many_holds'),
    ]);
  });

  test('a repeated key gives the first reservation, and only for the same request', async () => {
    const listing = await givenListing(server, shop, { quantityTotal: 1 });
    const replies = await Promise.all([1, 2, 3].map(() => ask(listing, {}, 'tap')));
    expect(replies.map(({ status }) => status)).toEqual([201, 201, 201]);
    expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1);
    expect((await ask(listing, { quantity: 2 }, 'tap')).error.code).toBe('idempotency_key_reused');
    const stranger = await givenUser(server);
    expect((await ask(listing, {}, 'tap', stranger)).error.code).toBe('sold_out');
    server.clock.advance(5 * MINUTE_MS);
    expect((await ask(listing, {}, 'tap')).body.status).toBe('cancelled');
  });
});

describe('a hold ends at its deadline, with no sweep', () => {
  test('for its owner', async () => {
    const hold = await givenHold(user, await givenListing(server, shop));
    server.clock.advance(5 * MINUTE_MS - 1);
    expect((await read(hold)).status).toBe('held');
    server.clock.advance(1);
    expect(await read(hold)).toMatchObject({ status: 'cancelled', cancelledBy: 'expiry' });
  });

  test('for someone who looks at the listing', async () => {
    const listing = await givenListing(server, shop, { quantityTotal: 1 });
    await givenHold(user, listing);
    server.clock.advance(5 * MINUTE_MS);
    expect(await stock(listing)).toMatchObject({ status: 'open', quantityLeft: 1 });
  });

  test('for the next reserver', async () => {
    const listing = await givenListing(server, shop, { quantityTotal: 1 });
    await givenHold(await givenUser(server), listing);
    server.clock.advance(5 * MINUTE_MS);
    expect((await ask(listing)).status).toBe(201);
  });
});

describe('cancelling', () => {
  test('at exactly 30 minutes returns the stock, then the money', async () => {
    const listing = await givenListing(server, shop, { quantityTotal: 1 });
    const paid = await givenPaid(user, listing, { pickupAt: at('17:30') });
    expect(paid.code).toMatch(/^\d{6}$/);
    expect((await cancel(paid)).body).toMatchObject({ status: 'cancelled', refundDue: true });
    await server.settle();
    expect((await cancel(paid)).body).toMatchObject({ status: 'refunded', refundDue: false });
    expect(await stock(listing)).toMatchObject({ status: 'open', quantityLeft: 1 });
  });

  test('is refused a moment later', async () => {
    const paid = await givenPaid(user, await givenListing(server, shop), { pickupAt: at('17:30') });
    server.clock.advance(1);
    expect((await cancel(paid)).error.code).toBe('too_late_to_cancel');
  });

  test('is refused after collection, and returns no stock', async () => {
    const listing = await givenListing(server, shop);
    const collected = await givenCollected(user, shop, listing);
    expect((await cancel(collected)).error.code).toBe('reservation_changed');
    expect((await stock(listing)).quantityLeft).toBe(4);
  });
});

test('Upcoming holds what is to come, and History pages through the rest', async () => {
  const listing = await givenListing(server, shop, { quantityTotal: 50 });
  const past = [];
  for (let count = 0; count < 32; count++) past.push(await givenCollected(user, shop, listing));
  const later = await givenPaid(user, listing);
  const sooner = await givenHold(user, listing, { pickupAt: at('18:00') });
  await cancel(await givenHold(user, listing));
  const list = (query) => user.call('GET /reservations', { query });
  const ids = (items) => items.map(({ id }) => id);

  expect(ids((await list({})).items)).toEqual([sooner.id, later.id]);
  const first = await list({ scope: 'history' });
  const second = await list({ scope: 'history', cursor: first.nextCursor });
  expect(second.nextCursor).toBeUndefined();
  expect(ids([...first.items, ...second.items]).sort()).toEqual(ids(past).sort());
});

test("another user's reservation does not exist for them", async () => {
  const paid = await givenPaid(await givenUser(server), await givenListing(server, shop));
  const request = { params: { id: paid.id }, body: { paymentMethod: 'local_success' } };
  expect((await user.send('GET /reservations/:id', { params: request.params })).status).toBe(404);
  expect((await user.send('POST /reservations/:id/pay', request)).status).toBe(404);
  expect((await cancel(paid)).status).toBe(404);
});

import { DAY_MS } from '@food-rescue/core/rules/japan-time';
import { HOLD_MS } from '@food-rescue/core/rules/reservations';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { LOST_ANSWER, sumOf, watchedProvider } from '../../testing/card-provider';
import { clientFor } from '../../testing/client';
import { POSTGRES_URL } from '../../testing/databases';
import { givenHold, givenListing, givenShop, givenUser } from '../../testing/given';
import { TEST_START, startTestServer } from '../../testing/server';
import { listDueRefunds } from './refunds';
import { MOST_PAYMENTS_PER_HOLD } from './service';

const provider = watchedProvider();
const adapt = () => ({ payments: provider });
let server, shop, user, params;
beforeAll(async () => {
  server = await startTestServer({ adapt, env: { LOG_LEVEL: 'silent' } });
  shop = await givenShop(server);
});
beforeEach(async () => {
  await server.settle();
  server.clock.set(TEST_START);
  Object.assign(provider, { taken: new Map(), returned: new Map(), calls: [] });
  user = await givenUser(server);
  params = { id: (await givenHold(user, await givenListing(server, shop))).id };
});
afterAll(() => server.close());

const pay = (paymentMethod = 'local_success', key = undefined, who = user) =>
  who.send('POST /reservations/:id/pay', {
    params,
    body: { paymentMethod },
    headers: key && { 'idempotency-key': key },
  });
const cancel = () => user.call('POST /reservations/:id/cancel', { params });
const status = async () => (await user.call('GET /reservations/:id', { params })).status;
const books = () => [sumOf(provider.taken.values()), sumOf(provider.returned.values())];
const times = (count, work) => Promise.all(Array.from({ length: count }, (_, n) => work(n)));

test('simultaneous and repeated pays charge once and all get the same ticket', async () => {
  const replies = [...(await times(12, (n) => pay('local_success', `key ${n % 3}`))), await pay()];
  expect(replies.map((reply) => reply.status)).toEqual(Array(13).fill(200));
  expect(new Set(replies.map(({ body }) => body.code)).size).toBe(1);
  expect(books()).toEqual([600, 0]);
});

test.runIf(POSTGRES_URL)('two servers on one database charge once', async () => {
  const env = { DATABASE_URL: server.ctx.config.databaseUrl };
  const second = await startTestServer({ adapt, env });
  const phones = [user, clientFor(second.url, user.token)];
  const replies = await times(12, (n) => pay('local_success', undefined, phones[n % 2]));
  await second.close();
  expect(replies.map((reply) => reply.status)).toEqual(Array(12).fill(200));
  expect(books()).toEqual([600, 0]);
});

test('rival cards all come to an end, and the hold is charged once', async () => {
  const cards = ['local_success', 'local_decline', 'local_timeout', LOST_ANSWER];
  const replies = await times(12, (n) => pay(cards[n % 4]));
  for (const reply of replies) expect([200, 402, 409, 504]).toContain(reply.status);
  expect((await pay()).body.status).toBe('paid');
  expect(books()).toEqual([600, 0]);
});

test('a key repeats its decline without a new charge, and serves one card only', async () => {
  const declined = { code: 'payment_declined', message: 'Your card was declined.' };
  expect((await pay('local_decline', 'key')).error).toEqual(declined);
  expect((await pay('local_decline', 'key')).error).toEqual(declined);
  expect((await pay('local_success', 'key')).error.code).toBe('idempotency_key_reused');
  expect(provider.calls).toEqual(['prepare', 'charge']);
  expect((await pay('local_success', 'new key')).body.status).toBe('paid');
});

test.each(['prepare', 'charge'])('a hold let go of during %s is not charged', async (call) => {
  provider.before.set(call, () => cancel().then(server.settle));
  expect((await pay()).error.code).toBe('hold_expired');
  expect(books()).toEqual([0, 0]);
});

test.each(['prepare', 'charge'])('a payment replaced during %s is not charged', async (call) => {
  provider.before.set(call, () => pay('local_decline'));
  expect((await pay()).error.code).toBe('payment_replaced');
  expect([await status(), books()]).toEqual(['held', [0, 0]]);
});

test.each([LOST_ANSWER, 'local_success'])(
  'after a lost answer, paying with %s asks the provider and charges no more',
  async (card) => {
    expect((await pay(LOST_ANSWER)).error.code).toBe('payment_timeout');
    expect((await pay(card)).body.status).toBe('paid');
    expect(provider.calls.filter((call) => call === 'charge')).toHaveLength(1);
    expect(books()).toEqual([600, 0]);
  },
);

test('money that arrives after the hold ends is refunded', async () => {
  provider.before.set('charge', async () => server.clock.advance(HOLD_MS));
  expect((await pay()).error.code).toBe('hold_expired');
  await server.settle();
  expect([await status(), books()]).toEqual(['cancelled', [600, 600]]);
});

test('a charge that was never answered or retried is refunded when the hold ends', async () => {
  await pay(LOST_ANSWER);
  await server.pass(HOLD_MS);
  expect([await status(), books()]).toEqual(['cancelled', [600, 600]]);
});

test.each([
  ['by the queue', async () => {}, 0],
  ['after the queue gave up', () => server.ctx.db.execute(sql`delete from pgboss.job`), DAY_MS],
])('a failed refund is listed, and retried %s', async (_, meanwhile, waitMs) => {
  await pay();
  provider.refusesRefunds = true;
  await cancel();
  await server.settle();
  provider.refusesRefunds = false;
  expect([await status(), books()]).toEqual(['cancelled', [600, 0]]);
  expect(await listDueRefunds(server.ctx)).toMatchObject([{ reservationId: params.id }]);
  await meanwhile();
  await server.pass(waitMs);
  expect([await status(), books()]).toEqual(['refunded', [600, 600]]);
});

test("another user's hold, and endless tries, are refused", async () => {
  expect((await pay('local_success', undefined, await givenUser(server))).status).toBe(404);
  for (let n = 0; n < MOST_PAYMENTS_PER_HOLD; n++) await pay('local_decline');
  expect((await pay()).error.code).toBe('rate_limited');
  expect(books()).toEqual([0, 0]);
});

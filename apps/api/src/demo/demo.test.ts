import { DAY_MS, fromJapanClock } from '@food-rescue/core/rules/japan-time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { listings } from '../modules/listings/tables';
import { reservations } from '../modules/reservations/tables';
import { shops } from '../modules/shops/tables';
import { clientFor } from '../testing/client';
import { SHIBUYA, givenPaid, givenUser } from '../testing/given';
import { startTestServer, type TestServer } from '../testing/server';
import { DEMO_PASSWORD, SHIBUYA_STAFF_EMAIL } from './people';
import { seedDemo } from './seed';
import { DEMO_SHOPS } from './shops';
import { restock, type Branch } from './stock';

let server: TestServer;
let branches: Branch[];
const query = { ...SHIBUYA, radius: 3 };
const counts = () =>
  Promise.all([shops, listings, reservations].map((table) => server.ctx.db.$count(table)));

beforeAll(async () => {
  server = await startTestServer();
  // The first seed breaks off in the middle of the second shop's past.
  let collected = 0;
  const emit: typeof server.ctx.emit = async (tx, name, happening) => {
    const isCollected = 'reservation' in happening && happening.reservation.status === 'collected';
    if (isCollected && ++collected === 10) throw new Error('interrupted');
    await server.ctx.emit(tx, name, happening);
  };
  await expect(seedDemo({ ...server.ctx, emit }, () => {})).rejects.toThrow('interrupted');
  branches = await seedDemo(server.ctx, () => {});
}, 180_000);
afterAll(() => server.close());

test('an interrupted seed is finished, and seeding again adds nothing', async () => {
  const before = await counts();
  expect(before[0]).toBe(DEMO_SHOPS.length);
  const stored = await server.ctx.db.select().from(reservations);
  expect(new Set(stored.map(({ status }) => status))).toEqual(new Set(['collected']));
  await seedDemo(server.ctx, () => {});
  expect(await counts()).toEqual(before);
});

test('Shibuya has a dozen fictional shops with pictures, several with badges', async () => {
  const { items } = await (await givenUser(server)).call('GET /listings', { query });
  const near = [...new Map(items.map(({ shop }) => [shop.id, shop])).values()];
  expect(near).toHaveLength(12);
  expect(near.every(({ name }) => name.endsWith('（架空）'))).toBe(true);
  expect(near.filter(({ badges }) => badges.length > 0).length).toBeGreaterThanOrEqual(4);
  const picture = await fetch(new URL(items[0]?.photoUrl ?? '', server.url));
  expect(picture.headers.get('content-type')).toMatch(/^image\//);
});

test.each(['2027-01-13T23:50', '2027-01-14T00:00', '2027-01-14T03:00', '2027-02-20T08:59'])(
  'at %s a newcomer pays for food, and the Shibuya staff hand it over',
  async (reading) => {
    server.clock.set(fromJapanClock(reading));
    await restock(server.ctx, branches);
    const newcomer = await givenUser(server);
    const { items } = await newcomer.call('GET /listings', {
      query: { ...query, pickupNow: true },
    });
    expect(items.length).toBeGreaterThanOrEqual(12);
    const ticket = await givenPaid(newcomer, items[0]!);
    const { token } = await server.call('POST /auth/sign-in', {
      body: { email: SHIBUYA_STAFF_EMAIL, password: DEMO_PASSWORD },
    });
    await clientFor(server.url, token).call('POST /shops/:id/verify-code', {
      params: { id: items[0]!.shopId },
      body: { code: ticket.code ?? '', confirm: true },
    });
    const after = await newcomer.call('GET /reservations/:id', { params: { id: ticket.id } });
    expect(after.status).toBe('collected');
  },
  60_000,
);

test('after a month switched off, a start brings food with pictures and no second past', async () => {
  server.clock.advance(31 * DAY_MS);
  await server.settle();
  const [shopCount, , reservationCount] = await counts();
  await seedDemo(server.ctx, () => {});
  const { items } = await (await givenUser(server)).call('GET /listings', { query });
  expect(items.length).toBeGreaterThanOrEqual(12);
  expect(items.every(({ photoUrl }) => photoUrl)).toBe(true);
  expect(await counts()).toEqual([shopCount, expect.any(Number), reservationCount]);
}, 60_000);

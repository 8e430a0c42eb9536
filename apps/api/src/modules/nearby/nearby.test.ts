import { metresBetween } from '@food-rescue/core/rules/distance';
import { HOUR_MS, shifted } from '@food-rescue/core/rules/japan-time';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { SHIBUYA, givenHold, givenListing, givenShop, givenUser } from '../../testing/given';
import { TEST_START, startTestServer } from '../../testing/server';

const near = fc.record({
  lat: fc.integer({ min: -400, max: 400 }).map((step) => SHIBUYA.lat + step / 10_000),
  lng: fc.integer({ min: -400, max: 400 }).map((step) => SHIBUYA.lng + step / 10_000),
});

let server, user;
beforeAll(async () => {
  server = await startTestServer();
  user = await givenUser(server);
});
afterAll(() => server.close());

async function everyPage(query, cursor = undefined) {
  const { items, nextCursor } = await user.call('GET /listings', { query: { ...query, cursor } });
  return nextCursor ? [...items, ...(await everyPage(query, nextCursor))] : items;
}

test('paging through nearby equals a brute-force answer', async () => {
  const all = [];
  for (const [number, point] of fc.sample(near, { seed: 1, numRuns: 60 }).entries()) {
    const shop = await givenShop(server, point);
    const later = { name: '弁当', category: 'meal', pickupStart: shifted(TEST_START, HOUR_MS) };
    all.push(await givenListing(server, shop, { name: 'メロンパン' }));
    if (number % 2) all.push(await givenListing(server, shop, later));
    if (number % 7 === 0) await givenListing(server, shop, { status: 'draft' });
  }
  const filters = fc.constantFrom(
    [{}, () => true],
    [{ category: 'meal' }, ({ category }) => category === 'meal'],
    [{ pickupNow: true }, ({ category }) => category === 'bread'],
    [{ q: 'ぱん BAKERY' }, ({ category }) => category === 'bread'],
  );
  await fc.assert(
    fc.asyncProperty(
      near,
      fc.constantFrom(1, 3, 5),
      filters,
      async (centre, radius, [by, fits]) => {
        const expected = all
          .filter(
            (listing) => fits(listing) && metresBetween(centre, listing.shop) <= radius * 1000,
          )
          .map((each) => ({ ...each, distanceM: Math.round(metresBetween(centre, each.shop)) }))
          .sort((a, b) => a.distanceM - b.distanceM || (a.id < b.id ? -1 : 1));
        expect(await everyPage({ ...centre, radius, ...by })).toEqual(expected);
      },
    ),
    { seed: 2, numRuns: 60 },
  );
});

test('food leaves the list when it sells out or its last slot passes, and returns with its stock', async () => {
  const osaka = { lat: 34.7025, lng: 135.4959 };
  const listing = await givenListing(server, await givenShop(server, osaka), { quantityTotal: 1 });
  await givenHold(user, listing);
  expect(await everyPage(osaka)).toEqual([]);
  await server.pass(HOUR_MS);
  expect(await everyPage(osaka)).toMatchObject([{ id: listing.id, quantityLeft: 1 }]);
  server.clock.set(shifted(listing.pickupEnd, 1));
  expect(await everyPage(osaka)).toEqual([]);
});

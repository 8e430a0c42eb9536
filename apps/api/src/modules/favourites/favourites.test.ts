import { DAY_MS } from '@food-rescue/core/rules/japan-time';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { givenListing, givenShop, givenUser } from '../../testing/given';
import { startTestServer } from '../../testing/server';

let server, shop, user, pushes, failingFor;
const push = {
  send: async (userId, payload) => {
    if (userId === failingFor) throw new Error('push is down');
    pushes.push({ userId, ...payload });
  },
};
const follow = (who, alertsOn = true) =>
  who.call('PUT /favourites/:shopId', { params: { shopId: shop.id }, body: { alertsOn } });
const inbox = async (who) => (await who.call('GET /notifications')).items;

beforeAll(async () => {
  server = await startTestServer({ adapt: () => ({ push }) });
});
beforeEach(async () => {
  pushes = [];
  [shop, user] = [await givenShop(server), await givenUser(server)];
  await follow(user);
});
afterAll(() => server.close());

test('a new listing is pushed once, only to followers who want alerts', async () => {
  const [quiet, off] = [await givenUser(server), await givenUser(server)];
  await follow(quiet, false);
  await follow(off);
  await off.call('PATCH /me', { body: { notifyEnabled: false } });
  const listing = await givenListing(server, shop);
  await server.settle();
  expect(pushes).toMatchObject([{ userId: user.id, kind: 'newListing', listingId: listing.id }]);
  expect(await inbox(user)).toMatchObject([{ listingName: listing.name, stale: false }]);
  expect(await inbox(quiet)).toEqual([]);
  expect((await user.call('GET /favourites')).items).toMatchObject([{ listingCount: 1 }]);

  await server.pass(DAY_MS);
  expect(await inbox(user)).toMatchObject([{ stale: true }]);
  expect((await user.call('GET /favourites')).items).toMatchObject([{ listingCount: 0 }]);
  await user.call('DELETE /favourites/:shopId', { params: { shopId: shop.id } });
  expect((await user.call('GET /favourites')).items).toEqual([]);
});

test('five listings at once give three alerts, and the next day starts afresh', async () => {
  await Promise.all(Array.from({ length: 5 }, () => givenListing(server, shop)));
  await server.settle();
  expect(pushes).toHaveLength(3);
  await server.pass(DAY_MS);
  await givenListing(server, shop);
  await server.settle();
  expect(pushes).toHaveLength(4);
});

test('a failed push is retried without repeating the others', async () => {
  const other = await givenUser(server);
  await follow(other);
  failingFor = user.id;
  await givenListing(server, shop);
  await server.settle();
  failingFor = undefined;
  await server.settle();
  expect(pushes.map(({ userId }) => userId)).toEqual([other.id, user.id]);
});

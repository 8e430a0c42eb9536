import { endpoints } from '@food-rescue/core/contract/endpoints';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  SHIBUYA,
  givenListing,
  givenPaid,
  givenShop,
  givenUser,
  listingBody,
  reservationBody,
} from '../testing/given';
import { startTestServer } from '../testing/server';

let server, shop, listing, paid, stranger;
beforeAll(async () => {
  server = await startTestServer();
  shop = await givenShop(server);
  listing = await givenListing(server, shop);
  paid = await givenPaid(await givenUser(server), listing);
  stranger = (await givenShop(server)).owner;
});
afterAll(() => server.close());

const keys = Object.keys(endpoints);
const paramsOf = (key, id) =>
  Object.fromEntries((key.match(/(?<=:)\w+/g) ?? []).map((name) => [name, id]));

test('every endpoint is served, documented, and closed unless it says that it is public', async () => {
  const { paths } = await (await fetch(`${server.url}/v1/openapi.json`)).json();
  for (const key of keys) {
    const [method, path] = key.replace(/:(\w+)/g, '{$1}').split(' ');
    expect(paths[`/v1${path}`]?.[method.toLowerCase()], key).toBeDefined();
    const { status } = await server.send(key, { params: paramsOf(key, shop.id) });
    expect(status === 401, key).toBe(!endpoints[key].public);
  }
});

test("another shop's owner can change nothing of this shop, its listings or its reservations", async () => {
  const body = {
    ...shop,
    ...listingBody(server),
    code: paid.code,
    paymentMethod: 'local_success',
    stars: 5,
    tags: [],
  };
  const targets = { shops: shop.id, listings: listing.id, reservations: paid.id };
  for (const key of keys) {
    const target = targets[/^\w+ \/(\w+)\/:/.exec(key)?.[1]];
    if (!target || (key.startsWith('GET') && target !== paid.id)) continue;
    const request = { params: paramsOf(key, target), body: endpoints[key].body && body };
    expect([400, 403, 404], key).toContain((await stranger.send(key, request)).status);
  }
});

test('a bad value in any field gets a 400 that names the field', async () => {
  const requests = [
    ['POST /shops/:id/listings', listingBody(server)],
    ['POST /reservations', reservationBody(listing)],
    [
      'POST /shops',
      { name: 'a', type: 'deli', address: '東京都', phone: '03-0000-0000', ...SHIBUYA },
    ],
    ['POST /auth/sign-up', { email: 'new@example.test', displayName: 'a' }],
  ];
  for (const [key, body] of requests) {
    for (const field of Object.keys(body)) {
      for (const bad of ['a\u0000b', '\ud800', 1e300, -1, [[]], 'x'.repeat(5000)]) {
        const request = { params: { id: shop.id }, body: { ...body, [field]: bad } };
        const { status, error } = await shop.owner.send(key, request);
        expect([status, Object.keys(error?.fields ?? {})], `${key} ${field}`).toEqual([
          400,
          expect.arrayContaining([field]),
        ]);
      }
    }
  }
});

test('an oversized body is refused', async () => {
  const body = { name: 'x'.repeat(70_000) };
  expect((await stranger.send('POST /shops', { body })).error.code).toBe('too_large');
});

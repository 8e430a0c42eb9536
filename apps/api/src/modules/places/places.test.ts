// Runs on whichever pack was built. The tests in geo/ cover spelling.
import { metresBetween } from '@food-rescue/core/rules/distance';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { SHIBUYA, givenUser } from '../../testing/given';
import { startTestServer } from '../../testing/server';

let server;
let user;
beforeAll(async () => {
  server = await startTestServer();
  user = await givenUser(server);
});
afterAll(() => server.close());

test('a station is suggested with its region and position', async () => {
  const { items } = await user.call('GET /places', { query: { q: ' ｼﾌﾞﾔ ' } });
  expect(items[0]).toMatchObject({
    kind: 'station',
    name: '渋谷',
    nameEn: 'Shibuya',
    region: '東京都渋谷区',
  });
  expect(metresBetween(items[0], SHIBUYA)).toBeLessThan(200);
  expect(await user.call('GET /places', { query: { q: 'ぬぬぬぬ' } })).toEqual({ items: [] });
});

test('an address is located, with what was understood of it', async () => {
  const found = await user.call('GET /geocode', {
    query: { address: '〒150-0043 渋谷区道玄坂２－３－４ 1F' },
  });
  expect(found.matched).toMatch(/^東京都渋谷区/);
  expect(metresBetween(found, SHIBUYA)).toBeLessThan(1500);
});

test.each([
  ['ぬぬぬぬ', 422, 'address_not_found'],
  ['府中市', 422, 'address_ambiguous'],
  [' ', 400, 'invalid_input'],
  ['1'.repeat(301), 400, 'invalid_input'],
])('the address %j is refused with %i %s', async (address, status, code) => {
  expect(await user.send('GET /geocode', { query: { address } })).toMatchObject({
    status,
    error: { code },
  });
});

test('both routes need a session', async () => {
  expect((await server.send('GET /places', { query: { q: '渋谷' } })).status).toBe(401);
  expect((await server.send('GET /geocode', { query: { address: '渋谷区' } })).status).toBe(401);
});

test('tiles are served by byte range, and the place index is not served', async () => {
  const tiles = await fetch(`${server.url}/geo/map/overview.pmtiles`, {
    headers: { range: 'bytes=0-6' },
  });
  expect([tiles.status, await tiles.text()]).toEqual([206, 'PMTiles']);
  expect((await fetch(`${server.url}/geo/places/areas.json`)).status).toBe(404);
});

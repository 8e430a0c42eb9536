import { MINUTE_MS } from '@food-rescue/core/rules/japan-time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { clientFor } from '../../testing/client';
import { givenCollected, givenListing, givenPaid, givenShop, givenUser } from '../../testing/given';
import { startTestServer } from '../../testing/server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function linkFor(email) {
  await server.call('POST /auth/request-link', { body: { email } });
  return { body: { token: server.outbox.at(-1).text.match(/token=(\S+)/)[1] } };
}
const signIn = (email, password) =>
  server.send('POST /auth/sign-in', { body: { email, password } });

test('a link works once and for fifteen minutes, also for a new address', async () => {
  const [first, second] = [await linkFor('new@example.test'), await linkFor('new@example.test')];
  expect((await server.call('POST /auth/verify-link', first)).user.email).toBe('new@example.test');
  expect((await server.send('POST /auth/verify-link', first)).error.code).toBe('link_invalid');
  server.clock.advance(15 * MINUTE_MS);
  expect((await server.send('POST /auth/verify-link', second)).error.code).toBe('link_invalid');
});

test('only the first proof of an address ends its password and sessions', async () => {
  const earlier = await givenUser(server);
  const { token } = await server.call('POST /auth/verify-link', await linkFor(earlier.email));
  expect((await earlier.send('GET /me')).status).toBe(401);
  expect((await signIn(earlier.email, earlier.password)).status).toBe(401);

  const owner = clientFor(server.url, token);
  const body = { password: 'my own password' };
  await owner.call('PUT /me/password', { body });
  await server.call('POST /auth/verify-link', await linkFor(earlier.email));
  expect((await signIn(earlier.email, body.password)).status).toBe(200);
  server.clock.advance(16 * MINUTE_MS);
  expect((await owner.send('PUT /me/password', { body })).error.code).toBe('sign_in_again');
});

test('known and unknown addresses meet the same limits', async () => {
  for (const email of [(await givenUser(server)).email, 'nobody@example.test']) {
    const statuses = [];
    for (let tries = 0; tries < 11; tries += 1) statuses.push((await signIn(email, 'no')).status);
    expect(statuses).toEqual([...Array(10).fill(401), 429]);
    for (let tries = 0; tries < 5; tries += 1) await linkFor(email);
    expect((await server.send('POST /auth/request-link', { body: { email } })).status).toBe(429);
  }
});

test('deletion waits for a paid pickup', async () => {
  const user = await givenUser(server);
  await givenPaid(user, await givenListing(server, await givenShop(server)));
  expect((await user.send('DELETE /account')).error.code).toBe('pickup_upcoming');
  expect((await user.send('GET /me')).status).toBe(200);
});

test('after deletion no table holds the name or the address', async () => {
  const shop = await givenShop(server);
  const user = await givenUser(server, { displayName: 'Vanishing Name' });
  await user.call('PUT /favourites/:shopId', { params: { shopId: shop.id }, body: {} });
  await givenCollected(user, shop, await givenListing(server, shop));
  await linkFor(user.email);
  await server.settle();
  await user.call('DELETE /account');
  expect((await user.send('GET /me')).status).toBe(401);

  const { query } = server.ctx.db;
  const tables = await query(
    `select schemaname || '.' || tablename as name from pg_tables where schemaname in ('public', 'pgboss')`,
    [],
  );
  let everything = '';
  for (const { name } of tables.rows) {
    everything += JSON.stringify((await query(`select t::text from ${name} t`, [])).rows);
  }
  expect(everything).toContain(shop.owner.email);
  expect(everything).not.toContain(user.email);
  expect(everything).not.toContain('Vanishing Name');
});

import { MINUTE_MS } from '@food-rescue/core/rules/japan-time';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { givenListing, givenPaid, givenShop, givenUser } from '../../testing/given';
import { TEST_START, startTestServer } from '../../testing/server';

let server, user, listing;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.clock.set(TEST_START);
  user = await givenUser(server);
  listing = await givenListing(server, await givenShop(server));
});
afterAll(() => server.close());

const reminded = async () =>
  (await user.call('GET /notifications')).items
    .filter(({ kind }) => kind === 'pickupReminder')
    .map(({ reservationId }) => reservationId);

test('the reminder comes 30 minutes before pickup, once, also with two sweeps at a time', async () => {
  const { id } = await givenPaid(user, listing);
  await server.pass(150 * MINUTE_MS - 1);
  expect(await reminded()).toEqual([]);
  await Promise.all([server.pass(1), server.settle()]);
  expect(await reminded()).toEqual([id]);
  await server.pass(MINUTE_MS);
  expect(await reminded()).toEqual([id]);
});

test('cancelling withdraws it', async () => {
  const { id } = await givenPaid(user, listing);
  await user.call('POST /reservations/:id/cancel', { params: { id } });
  await server.pass(150 * MINUTE_MS);
  expect(await reminded()).toEqual([]);
});

test('none comes for food bought inside the 30 minutes', async () => {
  server.clock.advance(160 * MINUTE_MS);
  await givenPaid(user, listing);
  await server.pass(MINUTE_MS);
  expect(await reminded()).toEqual([]);
});

test('none comes late after an outage', async () => {
  await givenPaid(user, listing);
  await server.pass(181 * MINUTE_MS);
  expect(await reminded()).toEqual([]);
});

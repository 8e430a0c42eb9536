import { expect, onTestFinished, test } from 'vitest';
import { givenCollected, givenListing, givenPaid, givenShop, givenUser } from '../../testing/given';
import { startTestServer } from '../../testing/server';

test('only collected food counts, and only for its rescuer', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const shop = await givenShop(server);
  const user = await givenUser(server);
  const listing = await givenListing(server, shop, { category: 'meal', weightGrams: 400 });
  const nothing = { rescues: 0, grams: 0, co2eGrams: 0, savedYen: 0 };
  await givenPaid(user, listing);
  expect(await user.call('GET /me/impact')).toEqual(nothing);
  await givenCollected(user, shop, listing, { quantity: 2 });
  expect(await user.call('GET /me/impact')).toEqual({
    rescues: 1,
    grams: 800,
    co2eGrams: 1808,
    savedYen: 800,
  });
  expect(await shop.owner.call('GET /me/impact')).toEqual(nothing);
});

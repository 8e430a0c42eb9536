import { MINUTE_MS, fromJapanClock } from '@food-rescue/core/rules/japan-time';
import {
  SHIBUYA,
  givenCollected,
  givenHold,
  givenListing,
  givenPaid,
  givenShop,
  givenUser,
} from '../apps/api/src/testing/given';
import { offlineReady, savedOnPhone } from './support/phone';
import { expect, expectAccessible, screenshot, seen, test } from './support/test';

const ONE_KM_NORTH = { lat: SHIBUYA.lat + 0.009, lng: SHIBUYA.lng };
const reserveButton = (page) => page.getByRole('button', { name: 'Reserve and pay' });
const payButton = (page) => page.getByRole('button', { name: /^Pay ¥/ });
const stockOf = async (user, { id }) =>
  (await user.call('GET /listings/:id', { params: { id } })).quantityLeft;

test('check 1: a listing 1 km away shows its price, quantity and window, in Japan time on a New York phone', async ({
  server,
  open,
}) => {
  await givenListing(server, await givenShop(server, ONE_KM_NORTH));
  const page = await open('/', { user: await givenUser(server), timezoneId: 'America/New_York' });

  const card = page.getByTestId('listing-card');
  for (const text of [
    'Country loaf',
    'Test Bakery',
    '¥600',
    '¥1,000',
    '5 left',
    '1.0 km',
    'Today 17:00–20:00',
  ]) {
    await expect(card).toContainText(text);
  }
  await expectAccessible(page);

  await page.getByRole('checkbox', { name: 'Deli' }).click();
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await card.click();
  await page.getByRole('radio', { name: '18:30' }).click();
  await expect(seen(page, 'Free cancellation until: Today 18:00')).toBeVisible();
  await expectAccessible(page);
  const answer = page.waitForResponse((response) => response.request().method() === 'POST');
  await reserveButton(page).click();
  expect((await (await answer).json()).pickupAt).toBe(
    fromJapanClock('2027-01-13T18:30').toISOString(),
  );
});

test('check 2: Home says so when nothing is within 5 km', async ({ server, open }) => {
  await givenListing(
    server,
    await givenShop(server, { lat: SHIBUYA.lat + 0.06, lng: SHIBUYA.lng }),
  );
  const page = await open('/', { user: await givenUser(server) });

  await page.getByRole('button', { name: 'Look within 5 km' }).click();
  await expect(page.getByRole('button', { name: 'Filters: within 5 km' })).toBeVisible();
  await expect(
    seen(
      page,
      'No rescues nearby right now – try a wider radius or favourite shops to be alerted.',
    ),
  ).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Filters: within 5 km' }).click();
  await expect(page.getByRole('radio', { name: '5 km' })).toBeChecked();
  await expectAccessible(page);
});

test('check 3: a newcomer signs up, reserves one of two, pays and holds a ticket', async ({
  server,
  open,
}) => {
  const shop = await givenShop(server);
  const listing = await givenListing(server, shop, { quantityTotal: 2 });
  const page = await open('/');

  await page.getByRole('radio', { name: "I'm new" }).click();
  await page.getByLabel('Name').fill('Aki');
  await page.getByLabel('E-mail').fill(' Ａｋｉ@Example.test ');
  await page.getByLabel('Password').fill('short');
  await page.getByRole('button', { name: 'Create account' }).click();
  await expect(seen(page, 'Use at least 8 characters.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Password').fill('long enough now');
  await page.getByRole('button', { name: 'Create account' }).click();

  await expect(seen(page, 'Find food near you')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Use my location' }).click();
  await page.getByTestId('listing-card').click();
  await expect(seen(page, 'this cannot be cancelled once paid')).toBeVisible();
  await reserveButton(page).click();

  for (const text of [
    'Total, tax included',
    'Test Bakery',
    'Today 17:15',
    'charged once',
    'Full refund',
  ]) {
    await expect(seen(page, text)).toBeVisible();
  }
  await expectAccessible(page);
  await payButton(page).click();
  await expect(page).toHaveURL(/\/tickets\//);

  const { token } = await server.call('POST /auth/sign-in', {
    body: { email: 'aki@example.test', password: 'long enough now' },
  });
  const mine = await server.call('GET /reservations', {
    headers: { authorization: `Bearer ${token}` },
  });
  const [{ status, code }] = mine.items;
  expect([status, await stockOf(shop.owner, listing)]).toEqual(['paid', 1]);
  expect(code).toMatch(/^\d{6}$/);
  await expect(page.locator('body')).toContainText(new RegExp([...code].join('\\s*')));

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByTestId('listing-card')).toContainText('1 left');
});

test('check 4: an abandoned hold ends after five minutes and its food returns', async ({
  server,
  open,
}) => {
  const listing = await givenListing(server, await givenShop(server), { quantityTotal: 1 });
  const user = await givenUser(server);
  const { id } = await givenHold(user, listing);
  const page = await open(`/listings/${listing.id}`, { user });

  await page.getByRole('button', { name: 'Continue to payment' }).click();
  await expect(page.getByRole('timer')).toContainText(/[45]:\d\d/);
  await server.pass(5 * MINUTE_MS);

  await expect(seen(page, 'The hold has ended')).toBeVisible();
  expect((await user.call('GET /reservations/:id', { params: { id } })).status).toBe('cancelled');
  await page.getByRole('button', { name: 'Back to the listing' }).click();
  await expect(seen(page, '1 left')).toBeVisible();

  await reserveButton(page).click();
  await page.getByRole('button', { name: 'Change or let go of this order' }).click();
  await page.getByRole('button', { name: 'Let go', exact: true }).click();
  await expect(reserveButton(page)).toBeEnabled();
  expect(await stockOf(user, listing)).toBe(1);
});

test('check 5: of two phones that reserve the last item at once, one is told "Sold out just now"', async ({
  server,
  open,
}) => {
  const listing = await givenListing(server, await givenShop(server), { quantityTotal: 1 });
  const phones = await Promise.all(
    [1, 2].map(async () => open(`/listings/${listing.id}`, { user: await givenUser(server) })),
  );

  // Neither request leaves until both are sent, so neither phone is warned by the other's.
  const waiting = [];
  for (const page of phones) {
    await page.route('**/v1/reservations', (route) => {
      if (waiting.push(route) === 2) for (const each of waiting) void each.continue();
    });
    await reserveButton(page).click();
  }

  await expect
    .poll(() => phones.filter((page) => page.url().includes('/payments/')).length)
    .toBe(1);
  const loser = phones.find((page) => !page.url().includes('/payments/'));
  await expect(seen(loser, 'Sold out just now')).toBeVisible();
  await expect(reserveButton(loser)).toBeDisabled();
});

test('check 11: from a cold start offline the ticket opens, Home is marked and reserving is off', async ({
  server,
  open,
}) => {
  const listing = await givenListing(server, await givenShop(server));
  const user = await givenUser(server);
  const { code } = await givenPaid(user, listing);
  const page = await open('/', { user, serviceWorkers: 'allow' });
  await offlineReady(page);
  await savedOnPhone(page, code);
  await savedOnPhone(page, 'saved-listings');

  await page.context().setOffline(true);
  await page.context().setGeolocation({ latitude: SHIBUYA.lat + 0.003, longitude: SHIBUYA.lng });
  await page.reload();
  await expect(seen(page, 'may be outdated')).toBeVisible();
  await expect(page.getByTestId('listing-card')).toContainText('330 m');
  await screenshot(page, 'home-offline');
  await page.getByTestId('listing-card').click();
  await expect(reserveButton(page)).toBeDisabled();
  await expect(seen(page, 'Reserving needs a connection')).toBeVisible();

  await page.goto('/rescues');
  await page.getByRole('button', { name: /Country loaf/ }).click();
  await expect(page.locator('body')).toContainText(new RegExp([...code].join('\\s*')));
});

test('My rescues keeps upcoming and past rescues apart, in Japanese', async ({ server, open }) => {
  const shop = await givenShop(server);
  const user = await givenUser(server);
  await givenPaid(user, await givenListing(server, shop, { name: '唐揚げ弁当' }));
  await givenCollected(user, shop, await givenListing(server, shop, { name: 'あんパン' }));
  const page = await open('/rescues', { user, language: 'ja' });

  await expect(
    page.getByRole('button', { name: /支払い済み.*今日 20:00.*唐揚げ弁当/ }),
  ).toBeVisible();
  await page.getByRole('radio', { name: '履歴' }).click();
  await expect(page.getByRole('button', { name: /受け取り済み.*あんパン/ })).toBeVisible();
  await expect(page.getByText('唐揚げ弁当')).toHaveCount(0);
  await expectAccessible(page);
});

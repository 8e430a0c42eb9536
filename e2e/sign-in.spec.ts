import { givenListing, givenPaid, givenShop, givenUser } from '../apps/api/src/testing/given';
import { expect, expectAccessible, seen, test } from './support/test';

test('a link opened while signed out is followed after sign-in, and a 401 clears the phone', async ({
  server,
  open,
}) => {
  const listing = await givenListing(server, await givenShop(server));
  const user = await givenUser(server);
  const { code } = await givenPaid(user, listing);
  const page = await open(`/listings/${listing.id}`);
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));

  await page.getByLabel('E-mail').fill(user.email);
  await page.getByRole('textbox', { name: 'Password' }).fill('not my password');
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(seen(page, 'The e-mail address or password is wrong.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Password' }).fill(user.password);
  await page.getByRole('textbox', { name: 'Password' }).press('Enter');
  await expect(page.getByRole('button', { name: 'Reserve and pay' })).toBeEnabled();
  await expect.poll(stored).toContain(code);

  const { token } = await page.evaluate(() => JSON.parse(localStorage.session));
  await server.call('POST /auth/sign-out', { headers: { authorization: `Bearer ${token}` } });
  await page.reload();
  await expect(page.getByRole('textbox', { name: 'Password' })).toBeVisible();
  await expect.poll(stored).not.toContain(user.id);
});

test('a one-time link is spent by a tap, once, and someone abroad is offered Shibuya', async ({
  server,
  open,
}) => {
  await givenListing(server, await givenShop(server));
  const user = await givenUser(server);
  const page = await open('/', { position: { lat: 40.71, lng: -74 } });

  await page.getByRole('button', { name: /Sign in by link/ }).click();
  await page.getByLabel('E-mail').fill(user.email);
  await page.getByRole('button', { name: 'Send the link' }).click();
  await expect(seen(page, 'Check your mail')).toBeVisible();
  await server.settle();
  const [link] = server.outbox.at(-1).text.match(/\/sign-in-link\?token=\S+/);

  await page.goto(link);
  await expect(seen(page, 'One more tap')).toBeVisible();
  await expectAccessible(page);
  await page.reload();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(seen(page, 'outside Japan')).toBeVisible();
  await page.getByRole('button', { name: /demo shops in Shibuya/ }).click();
  await expect(page.getByTestId('listing-card')).toContainText('Country loaf');

  await page.goto(link);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(seen(page, 'expired or was already used')).toBeVisible();
});

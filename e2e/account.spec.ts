import { givenListing, givenShop, givenUser } from '../apps/api/src/testing/given';
import { expect, expectAccessible, screenshot, seen, test } from './support/test';

test('a favourite shop sends an alert that opens its listing', async ({ server, open }) => {
  const shop = await givenShop(server);
  const first = await givenListing(server, shop);
  const user = await givenUser(server);
  await server.settle();
  const page = await open(`/listings/${first.id}`, { user });
  await page.getByRole('button', { name: 'Add Test Bakery to favourites' }).click();
  await expect(page.getByRole('button', { name: /Remove Test Bakery/ })).toBeVisible();

  await page.goto('/favourites');
  await expect(seen(page, '1 listing now')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Alerts for Test Bakery' })).toBeChecked();
  await expectAccessible(page);
  await screenshot(page, 'favourites');

  const second = await givenListing(server, shop, { name: 'Melon pan' });
  await server.settle();
  await seen(page, 'Just listed: Melon pan').click();
  await expect(page).toHaveURL(new RegExp(`/listings/${second.id}`));
});

test('the profile is changed, and the account deleted', async ({ server, open }) => {
  const user = await givenUser(server);
  const page = await open('/profile', { user });
  await page.getByRole('button', { name: 'Change your name' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Hana');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await expect(page.getByRole('switch', { name: 'Notifications' })).not.toBeChecked();
  await expectAccessible(page);
  await page.getByRole('radio', { name: '日本語' }).click();
  await expect
    .poll(() => user.call('GET /me'))
    .toMatchObject({ displayName: 'Hana', notifyEnabled: false, language: 'ja' });
  await screenshot(page, 'profile');

  await page.getByRole('button', { name: 'アカウントを削除' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'アカウントを削除' }).click();
  await expect(page.getByRole('textbox', { name: 'パスワード' })).toBeVisible();
  expect((await user.send('GET /me')).status).toBe(401);
});

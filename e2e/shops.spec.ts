import sharp from 'sharp';
import { givenListing, givenShop, givenUser } from '../apps/api/src/testing/given';
import { expect, expectAccessible, screenshot, seen, test } from './support/test';

const viewport = { width: 360, height: 640 };
const ownListings = async ({ id, owner }) =>
  (await owner.call('GET /shops/:id/own-listings', { params: { id } })).items;

test('check 10: an equal price blocks the save, and a lower one is published', async ({
  server,
  open,
}) => {
  const shop = await givenShop(server);
  const page = await open(`/shops/${shop.id}/listing-editor`, { user: shop.owner, viewport });
  await page.getByLabel('Name', { exact: true }).fill('Melon pan');
  await page.getByLabel('Original price').fill('¥1,200');
  await page.getByLabel('Rescue price').fill('１２００');
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(seen(page, 'Rescue price must be lower than the original price')).toBeVisible();
  expect(await ownListings(shop)).toEqual([]);
  await screenshot(page, 'listing-editor');
  await expectAccessible(page);

  await page.getByLabel('Rescue price').fill('700円');
  await page.getByLabel('Pickup day').fill('2027-01-13');
  await page.getByLabel('From', { exact: true }).fill('20:00');
  await page.getByLabel('Until').fill('00:00');
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose photo' }).click();
  const create = { width: 80, height: 60, channels: 3, background: 'tan' } as const;
  const buffer = await sharp({ create }).png().toBuffer();
  await (await chooser).setFiles({ name: 'bread.png', mimeType: 'image/png', buffer });
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await screenshot(page, 'listing-editor-window');
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page).not.toHaveURL(/listing-editor/);
  expect(await ownListings(shop)).toMatchObject([
    {
      status: 'open',
      originalPriceYen: 1200,
      rescuePriceYen: 700,
      pickupEnd: '2027-01-13T15:00:00.000Z',
      photoUrl: expect.stringContaining('/v1/photos/'),
    },
  ]);
});

test('a listing is withdrawn, in Japanese', async ({ server, open }) => {
  const shop = await givenShop(server);
  const { id } = await givenListing(server, shop);
  const page = await open(`/shops/${shop.id}/listing-editor/${id}`, {
    user: shop.owner,
    language: 'ja',
  });
  await expect(page.getByLabel('商品名')).toHaveValue('Country loaf');
  await screenshot(page, 'listing-editor-ja');
  await page.getByRole('button', { name: '取り下げる' }).click();
  await expect(seen(page, 'この出品を取り下げますか？')).toBeVisible();
  await page.getByRole('button', { name: '取り下げる' }).last().click();
  await expect.poll(() => ownListings(shop)).toMatchObject([{ status: 'withdrawn' }]);
});

test('a shop is registered with its hours', async ({ server, open }) => {
  const user = await givenUser(server);
  const page = await open('/shop-form', { user, viewport });
  await page.getByLabel('Shop name').fill('Corner Bakery');
  await page.getByLabel('Phone').fill('03-0000-0000');
  await page.getByLabel('Address', { exact: true }).fill('東京都渋谷区道玄坂2-3-4');
  await page.getByLabel('Seller', { exact: true }).fill('Corner Foods Ltd');
  await page.getByRole('checkbox', { name: 'Mon' }).click();
  await page.getByLabel('Mon closes').fill('01:00');
  await screenshot(page, 'shop-form');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Register' }).click();
  await expect(page).not.toHaveURL(/shop-form/);
  const [{ shopId }] = (await user.call('GET /me')).memberships;
  expect(await user.call('GET /shops/:id', { params: { id: shopId } })).toMatchObject({
    name: 'Corner Bakery',
    hours: [{ day: 1, open: '09:00', close: '01:00' }],
  });
  await page.goto(`/shops/${shopId}/seller`);
  await expect(seen(page, 'Corner Foods Ltd')).toBeVisible();
  await screenshot(page, 'seller');
  await expectAccessible(page);
});

import { givenCollected, givenListing, givenShop, givenUser } from '../apps/api/src/testing/given';
import { expect, expectAccessible, screenshot, seen, test } from './support/test';

async function givenFourReviews(server) {
  const [shop, user] = await Promise.all([givenShop(server), givenUser(server)]);
  const listing = await givenListing(server, shop, { quantityTotal: 8 });
  for (const tags of [['kindService'], ['kindService'], ['goodPortion'], []]) {
    const { id } = await givenCollected(user, shop, listing);
    await user.call('POST /reservations/:id/review', { params: { id }, body: { stars: 4, tags } });
  }
  return { shop, user, rescue: await givenCollected(user, shop, listing) };
}

test('check 9: a fifth review updates the rating and earns the kind service badge', async ({
  server,
  open,
}) => {
  const { user, rescue } = await givenFourReviews(server);
  const page = await open(`/tickets/${rescue.id}/review`, { user });
  await page.getByRole('radio', { name: '5 of 5 stars' }).click();
  await page.getByRole('checkbox', { name: 'Kind service' }).click();
  await page.getByRole('textbox').fill('They waited for me.');
  await page.reload();
  await expect(page.getByRole('textbox')).toHaveValue('They waited for me.');
  await expectAccessible(page);
  await screenshot(page, 'review-form');
  await page.getByRole('button', { name: 'Send review' }).click();
  await expect(seen(page, 'Your review earned Test Bakery a badge!')).toBeVisible();
  await screenshot(page, 'review-thanks');

  await page.getByRole('button', { name: 'See the shop' }).click();
  const badge = page.getByRole('button', { name: 'Kind service' });
  await expect(badge).toBeVisible();
  await expect(page.getByRole('img', { name: '4.2 of 5 stars' }).last()).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'shop-detail');
  await badge.click();
  await expect(seen(page, '3 of 5 rescuers said so')).toBeVisible();
  await expect(page.getByRole('dialog').getByText('They waited for me.')).toBeVisible();
  await screenshot(page, 'badge-evidence');
});

test('a shop sees how many reviews each badge needs', async ({ server, open }) => {
  const { shop } = await givenFourReviews(server);
  const page = await open(`/shops/${shop.id}/reputation`, { user: shop.owner, language: 'ja' });
  await expect(page.getByText('タグ付きのレビューあと1件で獲得')).toHaveCount(2);
  await expect(page.getByText('タグ付きのレビューあと3件で獲得')).toHaveCount(2);
  await expectAccessible(page);
  await screenshot(page, 'reputation-ja');
});

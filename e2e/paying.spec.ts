import { givenHold, givenListing, givenShop, givenUser } from '../apps/api/src/testing/given';
import { expect, expectAccessible, screenshot, test } from './support/test';

async function holdAndOpen(server, open, language) {
  const user = await givenUser(server);
  const { id } = await givenHold(user, await givenListing(server, await givenShop(server)));
  const status = async () => (await user.call('GET /reservations/:id', { params: { id } })).status;
  return { page: await open(`/payments/${id}`, { user, language }), status };
}

test("a decline shows the provider's message and keeps the hold for another card", async ({
  server,
  open,
}) => {
  const { page, status } = await holdAndOpen(server, open, 'en');
  const pay = page.getByRole('button', { name: 'Pay ¥600' });

  await page.getByRole('radio', { name: /Declining demo card/ }).click();
  await pay.click();
  await expect(page.getByRole('alert')).toContainText('Your card was declined.');
  expect(await status()).toBe('held');
  await expectAccessible(page);
  await screenshot(page, 'payment-declined');

  await page.getByRole('radio', { name: /goes through/ }).click();
  await pay.click();
  await expect(page).toHaveURL(/\/tickets\//);
  expect(await status()).toBe('paid');
});

test('after a timeout the same card repeats its key, and another card pays, in Japanese', async ({
  server,
  open,
}) => {
  const { page } = await holdAndOpen(server, open, 'ja');
  const payAndReadKey = async () => {
    const answer = page.waitForResponse(/\/pay$/);
    await page.getByRole('button', { name: /注文を確定/ }).click();
    return (await answer).request().headers()['idempotency-key'];
  };

  await page.getByRole('radio', { name: /応答なし/ }).click();
  const key = await payAndReadKey();
  await expect(page.getByRole('alert')).toContainText('二重に請求されることはない');
  await screenshot(page, 'payment-timeout-ja');
  expect(await payAndReadKey()).toBe(key);

  await page.getByRole('radio', { name: /成功します/ }).click();
  expect(await payAndReadKey()).not.toBe(key);
  await expect(page).toHaveURL(/\/tickets\//);
});

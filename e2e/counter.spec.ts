import { writeFile } from 'node:fs/promises';
import { givenListing, givenPaid, givenShop, givenUser } from '../apps/api/src/testing/given';
import { chromiumPath } from './support/chromium';
import { openPhone, savedOnPhone } from './support/phone';
import { expect, expectAccessible, screenshot, seen, test } from './support/test';

async function givenTicket(server) {
  const shop = await givenShop(server);
  const user = await givenUser(server);
  const ticket = await givenPaid(user, await givenListing(server, shop), { quantity: 2 });
  const status = async () =>
    (await user.call('GET /reservations/:id', { params: { id: ticket.id } })).status;
  return { shop, user, ticket, status };
}

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const enter = (page, code) => page.getByRole('textbox', { name: 'Six-digit code' }).fill(code);

test('check 6: staff enter the code, and the ticket shows "Collected"', async ({ server, open }) => {
  const { shop, user, ticket, status } = await givenTicket(server);
  const rescuer = await open(`/tickets/${ticket.id}`, { user });
  const clerk = await open('/', { user: shop.owner });
  await clerk.getByRole('tab', { name: 'Shop' }).click();
  await expect(seen(clerk, /Pack next/)).toBeVisible();
  await expectAccessible(clerk);
  await screenshot(clerk, 'dashboard');
  await press(clerk, 'Scan/enter code');
  for (const digit of ticket.code.slice(0, 5)) await press(clerk, digit);
  await expectAccessible(clerk);
  await screenshot(clerk, 'keypad');
  await press(clerk, ticket.code[5]);
  await expect(clerk.getByRole('dialog', { name: 'Hand over' })).toContainText('Country loaf × 2');
  await expectAccessible(clerk);
  await screenshot(clerk, 'hand-over');
  expect(await status()).toBe('collected');

  await press(clerk, 'Next customer');
  await enter(clerk, `${ticket.code.slice(0, 3)}－${ticket.code.slice(3)}`);
  await expect(seen(clerk, /Today 17:00, by Test Owner/)).toBeVisible();
  await expect(seen(rescuer, /^Collected/)).toBeVisible();
});

test('offline handovers survive a restart, and a conflict is shown', async ({ server, open }) => {
  const { shop, user, ticket, status } = await givenTicket(server);
  const doomed = await givenPaid(user, await givenListing(server, shop, { name: 'Melon pan' }));
  const clerk = await open(`/shops/${shop.id}/counter`, { user: shop.owner });
  await savedOnPhone(clerk, doomed.code);
  await clerk.route('**/verify-code', (route) => route.abort());
  await clerk.context().setOffline(true);
  const unknown = ['000000', '000001', '000002'].find(
    (code) => code !== ticket.code && code !== doomed.code,
  );
  for (const [code, words] of [
    [ticket.code, /Checked offline/],
    [ticket.code, /already collected/],
    [doomed.code, /Checked offline/],
    [unknown, 'Cannot check'],
  ]) {
    await enter(clerk, code);
    await expect(seen(clerk, words)).toBeVisible();
    await press(clerk, 'Next customer');
  }
  await user.call('POST /reservations/:id/cancel', { params: { id: doomed.id } });
  await clerk.context().setOffline(false);
  await clerk.reload();
  await expect(seen(clerk, 'Handovers waiting to be sent: 2')).toBeVisible();
  await clerk.unroute('**/verify-code');
  await clerk.reload();
  await expect(seen(clerk, /Melon pan × 1 was handed over offline.*cancelled/)).toBeVisible();
  await screenshot(clerk, 'conflict');
  expect(await status()).toBe('collected');
});

test('staff cancel one order and mark a no-show, in Japanese', async ({ server, open }) => {
  const { shop, ticket, status } = await givenTicket(server);
  const other = await givenUser(server, { displayName: '花子' });
  const clerk = await open('/', { user: shop.owner, language: 'ja' });
  await clerk.getByRole('tab').last().click();
  await expect(seen(clerk, '受け渡し待ち')).toBeVisible();
  await givenPaid(other, await givenListing(server, shop));
  server.clock.set(Date.parse(ticket.pickupAt) + 30 * 60_000);
  await press(clerk, '花子さんの予約をキャンセル');
  await clerk.getByRole('textbox', { name: '理由' }).fill('品切れのため');
  await screenshot(clerk, 'cancel-ja');
  await press(clerk, 'キャンセルして返金する');
  await expect(clerk.getByRole('button', { name: '来店なしにする' })).toHaveCount(1);
  await screenshot(clerk, 'dashboard-ja');
  await press(clerk, '来店なしにする');
  await clerk.getByRole('button', { name: '来店なしにする' }).last().click();
  await expect.poll(status).toBe('noShow');
});

test("a photograph of the ticket, fed to the clerk's camera, changes both screens", async ({
  server,
  open,
  playwright,
}, testInfo) => {
  const { shop, user, ticket } = await givenTicket(server);
  const rescuer = await open(`/tickets/${ticket.id}`, { user, viewport: { width: 432, height: 928 } });
  await expect(rescuer.getByRole('img', { name: /QR/ })).toBeVisible();
  const film = testInfo.outputPath('ticket.mjpeg');
  await writeFile(film, await rescuer.screenshot({ type: 'jpeg', animations: 'disabled' }));
  const browser = await playwright.chromium.launch({
    executablePath: chromiumPath(),
    args: [
      '--use-fake-ui-for-media-stream',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${film}`,
    ],
  });
  try {
    const clerk = await openPhone(browser, server.url, { user: shop.owner });
    await clerk.goto(`/shops/${shop.id}/counter`);
    await clerk.getByText('Camera', { exact: true }).click();
    await expect(clerk.getByRole('dialog', { name: 'Hand over' })).toContainText('Country loaf × 2');
    await expect(seen(rescuer, /^Collected/)).toBeVisible();
  } finally {
    await browser.close();
  }
});

import { MINUTE_MS } from '@food-rescue/core/rules/japan-time';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { givenListing, givenPaid, givenShop, givenUser } from '../apps/api/src/testing/given';
import { cancelReservation, lockReservation } from '../apps/api/src/modules/reservations/moves';
import { offlineReady, savedOnPhone } from './support/phone';
import { expect, expectAccessible, screenshot, seen, test } from './support/test';

const SMALL = { width: 360, height: 640 };
const qr = (page) => page.getByRole('img', { name: /QR/ });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Two loaves for 20:00, paid at 17:00. */
async function givenTicket(server) {
  const shop = await givenShop(server);
  const user = await givenUser(server);
  const ticket = await givenPaid(user, await givenListing(server, shop), { quantity: 2 });
  const status = async () =>
    (await user.call('GET /reservations/:id', { params: { id: ticket.id } })).status;
  return { shop, user, ticket, status, path: `/tickets/${ticket.id}` };
}

test('the ticket is one tap from Home, fits a small phone, and turns to Collected by itself', async ({
  server,
  open,
}) => {
  const { shop, user, ticket } = await givenTicket(server);
  const page = await open('/', { user, viewport: SMALL });
  const next = page.getByRole('button', { name: /Your next pickup/ });
  await expect(next).toContainText('Today 20:00');
  await screenshot(page, 'next-pickup');
  await next.click();

  await expect(
    page.getByRole('img', { name: `Pickup code: ${[...ticket.code].join(' ')}` }),
  ).toBeVisible();
  await expect(page.getByTestId('ticket')).toBeInViewport({ ratio: 1 });
  await expect(seen(page, '受け取りに来ました')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'ticket-paid');

  await shop.owner.call('POST /shops/:id/verify-code', {
    params: { id: shop.id },
    body: { code: ticket.code, confirm: true },
  });
  await expect(heading(page, 'Collected')).toBeVisible();
  await expect(qr(page)).toHaveCount(0);
  await expectAccessible(page);
  await screenshot(page, 'ticket-collected');
});

test('check 7: 20 minutes before the slot, Cancel is refused with the rule', async ({
  server,
  open,
}) => {
  const { user, path, status } = await givenTicket(server);
  server.clock.advance(160 * MINUTE_MS);
  const page = await open(path, { user });

  await expect(seen(page, 'Pickup in 20 min')).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(seen(page, 'up to 30 minutes before pickup')).toBeVisible();
  expect(await status()).toBe('paid');
});

test('cancelling asks first, then follows the refund', async ({ server, open }) => {
  const { user, path, status } = await givenTicket(server);
  const page = await open(path, { user, viewport: SMALL });

  await button(page, 'Cancel').click();
  await button(page, 'Keep my ticket').click();
  expect(await status()).toBe('paid');
  await button(page, 'Cancel').click();
  await button(page, 'Cancel and refund').click();
  await expect(heading(page, 'Refund on its way')).toBeVisible();
  await expect(qr(page)).toHaveCount(0);
  await server.settle();
  await expect(heading(page, 'Refunded')).toBeVisible();
  await expectAccessible(page);
});

test("offline it says when it was checked, and back online it shows the shop's cancellation", async ({
  server,
  open,
}) => {
  const { user, ticket, path } = await givenTicket(server);
  server.clock.advance(182 * MINUTE_MS);
  const page = await open(path, {
    user,
    language: 'ja',
    serviceWorkers: 'allow',
    viewport: { width: 430, height: 932 },
  });
  await offlineReady(page);
  await savedOnPhone(page, ticket.code);
  await page.context().setOffline(true);
  await page.reload();
  await expect(heading(page, '受け取りの時間です')).toBeVisible();
  await expect(seen(page, /最終確認 今日 20:0\d/)).toBeVisible();
  await expect(qr(page)).toBeVisible();
  await screenshot(page, 'ticket-offline');

  const { ctx } = server;
  await ctx.transaction(async (tx) =>
    cancelReservation(ctx, tx, await lockReservation(tx, ticket.id), {
      by: 'shop',
      actorId: null,
      explanation: '停電のため',
    }),
  );
  await page.context().setOffline(false);
  await expect(seen(page, 'お店からの理由：停電のため')).toBeVisible();
  await expect(qr(page)).toHaveCount(0);
  await expectAccessible(page);
  await screenshot(page, 'ticket-shop-cancelled');
});

test('the rendered QR still decodes at half size, tilted, blurred and dimmed', async ({
  server,
  open,
}) => {
  const decoder = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
  prepareZXingModule({ overrides: { wasmBinary: readFileSync(decoder) } });
  const { user, ticket, path } = await givenTicket(server);
  const page = await open(path, { user, viewport: SMALL });
  await expect(qr(page)).toBeVisible();

  for (const harm of [
    { transform: 'scale(0.5)', filter: '' },
    { transform: 'perspective(600px) rotateY(25deg) rotate(12deg)', filter: '' },
    { transform: '', filter: 'blur(1.2px)' },
    { transform: '', filter: 'brightness(0.3)' },
  ]) {
    await page
      .getByTestId('ticket')
      .evaluate((card, style) => void Object.assign(card.style, style), harm);
    const found = await readBarcodes(await page.screenshot(), { formats: ['QRCode'] });
    expect(
      found.map(({ text }) => text),
      JSON.stringify(harm),
    ).toEqual([`FR1:${ticket.code}:${ticket.secret}`]);
  }
});

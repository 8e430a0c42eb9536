import { MINUTE_MS } from '@food-rescue/core/rules/japan-time';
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

import { randomUUID } from 'node:crypto';
import type { User } from '@food-rescue/core/contract/accounts';
import type { Sent } from '@food-rescue/core/contract/endpoints';
import type { Listing } from '@food-rescue/core/contract/listings';
import type { Reservation } from '@food-rescue/core/contract/reservations';
import type { Shop } from '@food-rescue/core/contract/shops';
import { DAY_MS, HOUR_MS, startOfJapanDay } from '@food-rescue/core/rules/japan-time';
import { SLOT_MS, lastSlot } from '@food-rescue/core/rules/slots';
import type { Clock } from '../ports/clock';
import { clientFor, type Client } from './client';

export const SHIBUYA = { lat: 35.658, lng: 139.7016 };

/** A test server, or an API process. */
export interface Site {
  url: string;
  clock: Clock;
}

export interface TestUser extends Client, User {
  token: string;
  password: string;
}

export interface TestShop extends Shop {
  owner: TestUser;
}

export async function givenUser(
  site: Site,
  changes: Partial<Sent<'POST /auth/sign-up', 'body'>> = {},
): Promise<TestUser> {
  const email = `${randomUUID()}@example.test`;
  const body = { email, password: 'a test password', displayName: 'Test Rescuer', ...changes };
  const { token, user } = await clientFor(site.url).call('POST /auth/sign-up', { body });
  return { ...user, ...clientFor(site.url, token), token, password: body.password };
}

export async function givenShop(
  site: Site,
  changes: Partial<Sent<'POST /shops', 'body'>> = {},
): Promise<TestShop> {
  const owner = await givenUser(site, { displayName: 'Test Owner' });
  const shop = await owner.call('POST /shops', {
    body: {
      name: 'Test Bakery',
      type: 'bakery',
      address: '東京都渋谷区道玄坂2-1-1',
      phone: '03-0000-0000',
      ...SHIBUYA,
      ...changes,
    },
  });
  return { ...shop, owner };
}

/** Five loaves, ¥1,000 down to ¥600, from now for three hours or until midnight. */
export function listingBody(
  site: Site,
  changes: Partial<Sent<'POST /shops/:id/listings', 'body'>> = {},
): Sent<'POST /shops/:id/listings', 'body'> {
  const start = Math.floor(site.clock.now().getTime() / SLOT_MS) * SLOT_MS;
  const end = Math.min(start + 3 * HOUR_MS, startOfJapanDay(start).getTime() + DAY_MS);
  return {
    name: 'Country loaf',
    category: 'bread',
    description: 'Baked this morning.',
    allergens: 'Wheat',
    originalPriceYen: 1000,
    rescuePriceYen: 600,
    quantityTotal: 5,
    pickupStart: new Date(start).toISOString(),
    pickupEnd: new Date(end).toISOString(),
    status: 'open',
    ...changes,
  };
}

export function givenListing(
  site: Site,
  shop: TestShop,
  changes: Partial<Sent<'POST /shops/:id/listings', 'body'>> = {},
): Promise<Listing> {
  const body = listingBody(site, changes);
  return shop.owner.call('POST /shops/:id/listings', { params: { id: shop.id }, body });
}

type Wish = Partial<Sent<'POST /reservations', 'body'>>;

/** One unit, in the listing's last slot. */
export function reservationBody(
  listing: Listing,
  wish: Wish = {},
): Sent<'POST /reservations', 'body'> {
  const pickupAt = new Date(lastSlot(listing)).toISOString();
  return { listingId: listing.id, quantity: 1, pickupAt, ...wish };
}

export function givenHold(user: Client, listing: Listing, wish?: Wish): Promise<Reservation> {
  return user.call('POST /reservations', { body: reservationBody(listing, wish) });
}

export async function givenPaid(user: Client, listing: Listing, wish?: Wish): Promise<Reservation> {
  const { id } = await givenHold(user, listing, wish);
  const body = { paymentMethod: 'local_success' };
  return user.call('POST /reservations/:id/pay', { params: { id }, body });
}

export async function givenCollected(
  user: Client,
  shop: TestShop,
  listing: Listing,
  wish?: Wish,
): Promise<Reservation> {
  const { id, code } = await givenPaid(user, listing, wish);
  const body = { code: code ?? '', confirm: true };
  await shop.owner.call('POST /shops/:id/verify-code', { params: { id: shop.id }, body });
  return user.call('GET /reservations/:id', { params: { id } });
}

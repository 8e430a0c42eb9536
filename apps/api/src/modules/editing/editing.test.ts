import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  givenHold,
  givenListing,
  givenPaid,
  givenShop,
  givenUser,
  listingBody,
} from '../../testing/given';
import { startTestServer } from '../../testing/server';

let server, shop, user;
beforeAll(async () => {
  server = await startTestServer();
  shop = await givenShop(server);
  user = await givenUser(server);
});
afterAll(() => server.close());

const edit = ({ id }, changes, who = shop.owner) =>
  who.send('PUT /listings/:id', { params: { id }, body: listingBody(server, changes) });
const withdraw = ({ id }, who = shop.owner) =>
  who.send('POST /listings/:id/withdraw', { params: { id } });
const adjust = ({ id }, by, who = shop.owner) =>
  who.send('POST /listings/:id/stock', { params: { id }, body: { by } });
const upload = (bytes) => user.send('POST /photos', { body: { base64: bytes.toString('base64') } });

test('a draft is listed for its shop, and is published once and for good', async () => {
  const draft = await givenListing(server, shop, { status: 'draft' });
  const own = await shop.owner.call('GET /shops/:id/own-listings', { params: { id: shop.id } });
  expect(own.items).toContainEqual(draft);
  const { body } = await edit(draft, { originalPriceYen: '１２００', rescuePriceYen: '700円' });
  expect(body).toMatchObject({ status: 'open', originalPriceYen: 1200, rescuePriceYen: 700 });
  expect((await edit(draft, { status: 'draft' })).error.fields).toEqual({
    status: 'already_published',
  });
});

test('reservations lock allergens, price and window, and set a floor for the quantity', async () => {
  const listing = await givenListing(server, shop);
  await givenPaid(user, listing, { quantity: 2 });
  const earlier = new Date(Date.parse(listing.pickupEnd) - 900_000).toISOString();
  for (const [field, value] of Object.entries({
    allergens: '',
    rescuePriceYen: 500,
    pickupEnd: earlier,
  })) {
    expect((await edit(listing, { [field]: value })).error.fields).toEqual({
      [field]: 'locked_by_reservations',
    });
  }
  expect((await edit(listing, { quantityTotal: 1 })).error.fields).toEqual({
    quantityTotal: 'below_reserved',
  });
  expect((await edit(listing, { name: 'Rye', quantityTotal: 2 })).body).toMatchObject({
    name: 'Rye',
    status: 'soldOut',
  });
  expect((await adjust(listing, 1)).body).toMatchObject({ quantityLeft: 1, status: 'open' });
  expect((await withdraw(listing)).error.code).toBe('listing_has_paid_reservations');
});

test('withdrawing ends the holds and is final', async () => {
  const listing = await givenListing(server, shop);
  const { id } = await givenHold(user, listing);
  expect((await withdraw(listing)).body.status).toBe('withdrawn');
  expect((await user.call('GET /reservations/:id', { params: { id } })).status).toBe('cancelled');
  expect((await edit(listing, {})).error.code).toBe('listing_ended');
});

test("another shop's owner can change nothing", async () => {
  const listing = await givenListing(server, shop);
  const { owner } = await givenShop(server);
  const params = { id: shop.id };
  const replies = [
    await edit(listing, {}, owner),
    await adjust(listing, 1, owner),
    await withdraw(listing, owner),
    await owner.send('GET /shops/:id/own-listings', { params }),
    await owner.send('PUT /shops/:id', { params, body: { ...shop, owner: undefined } }),
  ];
  expect(replies.map(({ status }) => status)).toEqual([403, 403, 403, 403, 403]);
});

test('a shop without a pin is placed by its address, and an unknown address is refused', async () => {
  const noPin = { lat: undefined, lng: undefined };
  expect((await givenShop(server, noPin)).lat).toBeCloseTo(35.66, 1);
  await expect(givenShop(server, { ...noPin, address: 'zzzz' })).rejects.toThrow(
    'address_not_found',
  );
});

test('a 48-megapixel photo is served upright, small and without metadata', async () => {
  const create = { width: 8000, height: 6000, channels: 3, background: 'tan' };
  const { body } = await upload(
    await sharp({ create }).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );
  const served = await fetch(`${server.url}${body.url}?size=small`);
  expect(served.headers.get('cache-control')).toContain('immutable');
  const { width, height, exif } = await sharp(await served.bytes()).metadata();
  expect([width, height, exif]).toEqual([480, 640, undefined]);
});

test('what is not a photo is refused', async () => {
  const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const text of ['', 'a note', drawing]) {
    expect((await upload(Buffer.from(text))).error.code).toBe('not_a_photo');
  }
});

import { DAY_MS } from '@food-rescue/core/rules/japan-time';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { givenCollected, givenListing, givenPaid, givenShop, givenUser } from '../../testing/given';
import { TEST_START, startTestServer } from '../../testing/server';
import { hideComment, reportedComments } from './moderation';
import { anonymiseReviews } from './service';

let server, shop, user, listing, params;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.clock.set(TEST_START);
  [shop, user] = await Promise.all([givenShop(server), givenUser(server)]);
  listing = await givenListing(server, shop, { quantityTotal: 30 });
  params = { id: shop.id };
});
afterAll(() => server.close());

const rescue = (who = user) => givenCollected(who, shop, listing);
const post = ({ id }, body = {}, who = user) =>
  who.send('POST /reservations/:id/review', { params: { id }, body: { stars: 5, ...body } });
const readShop = () => user.call('GET /shops/:id', { params });
const list = (query = {}) => user.call('GET /shops/:id/reviews', { params, query });
const kindness = async () => (await user.call('GET /shops/:id/reputation', { params })).badges[2];

test('2 of 5 earns a badge and 2 of 6 loses it', async () => {
  for (const tags of [['kindService', 'kindService'], ['kindService'], [], []]) {
    await post(await rescue(), { tags });
  }
  expect((await readShop()).badges).toEqual([]);
  await post(await rescue(), { stars: 2 });
  expect(await readShop()).toMatchObject({ ratingAvg: 4.4, badges: ['kindService'] });
  expect(await kindness()).toMatchObject({ tagged: 2, since: TEST_START.toISOString() });
  await post(await rescue());
  expect(await readShop()).toMatchObject({ reviewCount: 6, badges: [] });
  expect((await kindness()).since).toBeNull();
  expect((await list({ tag: 'kindService' })).items).toHaveLength(2);
  const { items } = await shop.owner.call('GET /notifications');
  expect(items.map(({ kind }) => kind).sort()).toEqual(['badgeEarned', 'badgeLapsed']);
});

test('only the rescuer reviews, after pickup, within 168 hours, and never their own shop', async () => {
  const [first, second] = [await rescue(), await rescue()];
  expect((await post(first, {}, shop.owner)).error.code).toBe('not_found');
  expect((await post(await givenPaid(user, listing))).error.code).toBe('review_before_pickup');
  expect((await post(await rescue(shop.owner), {}, shop.owner)).error.code).toBe('own_shop_review');
  server.clock.advance(7 * DAY_MS);
  expect((await post(first)).status).toBe(201);
  server.clock.advance(1);
  expect((await post(second)).error.code).toBe('review_window_closed');
});

test('a comment holds 300 characters as people see them', async () => {
  const collected = await rescue();
  const tooLong = await post(collected, { comment: 'あ'.repeat(301) });
  expect(tooLong.error.fields).toEqual({ comment: 'too_long' });
  expect((await post(collected, { comment: '👨‍👩‍👧‍👦'.repeat(300) })).status).toBe(201);
});

test('simultaneous double submits count once each, and page without gaps', async () => {
  const rescues = [];
  while (rescues.length < 22) rescues.push(await rescue());
  const answers = await Promise.all([...rescues, ...rescues].map((one) => post(one)));
  expect(answers.filter(({ status }) => status === 201)).toHaveLength(22);
  expect(await user.call('GET /shops/:id/reputation', { params })).toMatchObject({
    spread: [0, 0, 0, 0, 22],
    months: [{ month: '2027-01', reviewCount: 22, ratingAvg: 5 }],
  });
  const first = await list();
  const second = await list({ cursor: first.nextCursor });
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(22);
});

test('a hidden comment leaves its stars and tags', async () => {
  await post(await rescue(), { comment: 'Rude words', tags: ['goodPortion'] });
  const [{ id }] = (await list()).items;
  await shop.owner.call('POST /reviews/:id/report', { params: { id } });
  expect(await reportedComments(server.ctx)).toMatchObject([{ id }]);
  await hideComment(server.ctx, id);
  expect((await list()).items).toMatchObject([{ comment: null, stars: 5, tags: ['goodPortion'] }]);
});

test('an anonymised review still counts', async () => {
  await post(await rescue(), { comment: 'I live next door' });
  await server.ctx.transaction((tx) => anonymiseReviews(tx, user.id));
  expect((await list()).items).toMatchObject([{ author: null, comment: null, stars: 5 }]);
  expect((await readShop()).reviewCount).toBe(1);
});

test('an unreviewed rescue gets one reminder, a day later', async () => {
  const [reviewed, forgotten] = [await rescue(), await rescue()];
  await post(reviewed);
  await server.pass(DAY_MS);
  await server.pass(60_000);
  const { items } = await user.call('GET /notifications');
  expect(items).toMatchObject([{ kind: 'reviewReminder', reservationId: forgotten.id }]);
});

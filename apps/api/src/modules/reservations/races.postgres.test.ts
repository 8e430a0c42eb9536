import { DAY_MS, HOUR_MS, shifted, startOfJapanDay } from '@food-rescue/core/rules/japan-time';
import pg from 'pg';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startApiProcess } from '../../testing/api-process';
import { clientFor } from '../../testing/client';
import { givenCrowd } from '../../testing/crowd';
import { POSTGRES_URL, createDatabase } from '../../testing/databases';
import { SHIBUYA, givenListing, givenShop, reservationBody } from '../../testing/given';

const tomorrow = shifted(startOfJapanDay(Date.now()), DAY_MS);
const window = {
  pickupStart: shifted(tomorrow, 12 * HOUR_MS).toISOString(),
  pickupEnd: shifted(tomorrow, 14 * HOUR_MS).toISOString(),
};

let apis, pool, shop;
beforeAll(async () => {
  const DATABASE_URL = await createDatabase(POSTGRES_URL);
  // Started together, so that they also race to migrate.
  apis = await Promise.all([1, 2].map(() => startApiProcess({ DATABASE_URL })));
  pool = new pg.Pool({ connectionString: DATABASE_URL });
  shop = await givenShop(apis[0]);
});
afterAll(() => Promise.all([pool.end(), ...apis.map((api) => api.stop('SIGKILL'))]));

const onSale = (quantityTotal) => givenListing(apis[0], shop, { ...window, quantityTotal });

test('1,000 reservers on two processes get exactly the 100 units', async () => {
  const listing = await onSale(100);
  const replies = await Promise.all(
    (await givenCrowd(pool, 1000)).map((token, number) =>
      clientFor(apis[number % 2].url, token).send('POST /reservations', {
        body: reservationBody(listing),
      }),
    ),
  );
  expect(replies.filter(({ status }) => status === 201)).toHaveLength(100);
  expect(replies.filter(({ error }) => error?.code === 'sold_out')).toHaveLength(900);
  const { rows } = await pool.query(
    `select quantity_left, (select sum(quantity)::int from reservations where listing_id = $1) as held
    from listings where id = $1`,
    [listing.id],
  );
  expect(rows).toEqual([{ quantity_left: 0, held: 100 }]);
});

test('control: reading the stock without a lock oversells on this database', async () => {
  const { id } = await onSale(100);
  const sold = await Promise.all(
    Array.from({ length: 300 }, async () => {
      const { rows } = await pool.query('select quantity_left from listings where id = $1', [id]);
      const left = rows[0].quantity_left;
      if (left === 0) return false;
      await pool.query('update listings set quantity_left = $2 where id = $1', [id, left - 1]);
      return true;
    }),
  );
  expect(sold.filter(Boolean).length).toBeGreaterThan(100);
});

test('one user gets three holds, across listings and processes', async () => {
  const [token] = await givenCrowd(pool, 1);
  const listings = await Promise.all(Array.from({ length: 10 }, () => onSale(5)));
  const replies = await Promise.all(
    listings.map((listing, number) =>
      clientFor(apis[number % 2].url, token).send('POST /reservations', {
        body: reservationBody(listing),
      }),
    ),
  );
  expect(replies.filter(({ status }) => status === 201)).toHaveLength(3);
});

test('nearby on one process catches up with a change made while it was not listening', async () => {
  const listing = await onSale(7);
  const [token] = await givenCrowd(pool, 1);
  const left = async () => {
    const { items } = await clientFor(apis[1].url, token).call('GET /listings', { query: SHIBUYA });
    return items.find(({ id }) => id === listing.id)?.quantityLeft;
  };
  await expect.poll(left).toBe(7);
  await pool.query('update listings set quantity_left = 2 where id = $1', [listing.id]);
  await pool.query(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and (query like 'listen%' or query = 'select 1')`);
  await expect.poll(left).toBe(2);
});

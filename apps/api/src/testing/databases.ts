import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** Set by `npm run test:postgres`; without it tests run on PGlite in memory. */
export const POSTGRES_URL = process.env.TEST_POSTGRES_URL;

/** Makes an empty database on a running PostgreSQL and gives its address. */
export async function createDatabase(clusterUrl: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(clusterUrl);
  await admin.connect();
  await admin.query(`create database ${name}`).finally(() => admin.end());
  return new URL(`/${name}`, clusterUrl).href;
}

import { startPostgres } from './postgres-cluster';

/** Vitest's global set-up for `npm run test:postgres`. */
export async function setup(): Promise<() => Promise<void>> {
  const cluster = await startPostgres(['fsync=off']);
  process.env.TEST_POSTGRES_URL = cluster.url;
  return cluster.stop;
}

import { readConfig } from '../config';
import type { Context } from '../platform/context';
import { openContext } from '../start';

/** Runs one command against the configured database. Jobs that it queues are run by the server. */
export async function withContext(work: (ctx: Context) => Promise<void>): Promise<void> {
  const ctx = await openContext(readConfig(process.env));
  await work(ctx).finally(() => ctx.close());
}

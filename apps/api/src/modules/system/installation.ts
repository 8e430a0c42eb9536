import type { Config } from '../../config';
import type { Sql } from '../../db/engine';
import { only } from '../../db/rows';
import { StartError } from '../../platform/start-error';
import { installation } from './tables';

/** A demo's known passwords must not go live, and its pretend cards must not buy real food. */
export async function claimDatabase(db: Sql, mode: Config['mode']): Promise<void> {
  await db.insert(installation).values({ mode }).onConflictDoNothing();
  const made = only(await db.select().from(installation));
  if (made.mode !== mode) {
    throw new StartError(`This is a ${made.mode} database, and MODE is ${mode}. Use another one.`);
  }
}

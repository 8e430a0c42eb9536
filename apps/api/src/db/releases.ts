import { readMigrationFiles } from 'drizzle-orm/migrator';
import { MIGRATIONS_DIR } from '../paths';
import { StartError } from '../platform/start-error';
import type { Connection } from './engine';

export const MIGRATIONS = { migrationsFolder: MIGRATIONS_DIR };

/** Drizzle skips migrations that it does not know; running on their tables could lose data. */
export async function refuseNewerDatabase(connection: Connection): Promise<void> {
  const known = readMigrationFiles(MIGRATIONS).map((migration) => migration.folderMillis);
  const { rows } = await connection.query(
    'select 1 from drizzle.__drizzle_migrations where created_at > $1',
    [Math.max(...known)],
  );
  if (rows.length > 0) {
    throw new StartError(
      'This database was written by a newer release. Upgrade, or restore a backup.',
    );
  }
}

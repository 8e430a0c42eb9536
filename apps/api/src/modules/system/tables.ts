import { sql } from 'drizzle-orm';
import { boolean, check, pgTable, text } from 'drizzle-orm/pg-core';

/** One row, which says whether a demo or a real service made this database. */
export const installation = pgTable(
  'installation',
  {
    isOnlyRow: boolean().primaryKey().default(true),
    mode: text({ enum: ['demo', 'production'] }).notNull(),
  },
  (table) => [check('installation_one_row', sql`${table.isOnlyRow}`)],
);

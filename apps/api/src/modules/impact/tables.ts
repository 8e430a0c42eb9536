import { doublePrecision, index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { reservations } from '../reservations/tables';

/** What each collected rescue saved, as counted then, so a new factor never rewrites the past. */
export const impactLedger = pgTable(
  'impact_ledger',
  {
    reservationId: uuid()
      .primaryKey()
      .references(() => reservations.id),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    grams: integer().notNull(),
    factor: doublePrecision().notNull(),
    co2eGrams: integer().notNull(),
    savedYen: integer().notNull(),
  },
  (table) => [index().on(table.userId)],
);

import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../../db/columns';
import { users } from '../accounts/tables';

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: moment().notNull(),
    renewedAt: moment().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.renewedAt)],
);

import { LANGUAGES } from '@food-rescue/core/rules/languages';
import { boolean, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../../db/columns';

export const language = pgEnum('language', LANGUAGES);

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  displayName: text().notNull(),
  passwordHash: text(),
  /** When a mailed link first proved the address. */
  emailProvedAt: moment(),
  language: language().notNull().default('ja'),
  notifyEnabled: boolean().notNull().default(true),
  createdAt: moment().notNull(),
});
export type UserRow = typeof users.$inferSelect;

export const signInLinks = pgTable(
  'sign_in_links',
  {
    tokenHash: text().primaryKey(),
    email: text().notNull(),
    language: language().notNull(),
    expiresAt: moment().notNull(),
  },
  (table) => [index().on(table.email)],
);

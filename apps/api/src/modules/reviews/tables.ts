import { BADGES, type Badge, type Tally } from '@food-rescue/core/rules/ratings';
import { sql, type SQL } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { moment } from '../../db/columns';
import { users } from '../accounts/tables';
import { reservations } from '../reservations/tables';
import { shops } from '../shops/tables';

/** Spelled out, not bound, so that the planner can match the partial indexes. */
export function carriesTag(tag: Badge): SQL {
  return sql.raw(`'${tag}' = any("reviews"."tags")`);
}

export const reviews = pgTable(
  'reviews',
  {
    id: uuid().primaryKey().defaultRandom(),
    reservationId: uuid()
      .notNull()
      .unique()
      .references(() => reservations.id),
    shopId: uuid()
      .notNull()
      .references(() => shops.id),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    itemName: text().notNull(),
    stars: smallint().notNull(),
    tags: text({ enum: BADGES }).array().notNull(),
    comment: text(),
    reportedAt: moment(),
    hiddenAt: moment(),
    createdAt: moment().notNull(),
  },
  (table) => [
    check('reviews_stars', sql`${table.stars} between 1 and 5`),
    index('reviews_by_shop').on(table.shopId, table.createdAt, table.id),
    index('reviews_by_user').on(table.userId),
    ...BADGES.map((tag) =>
      index(`reviews_tagged_${tag.toLowerCase()}`)
        .on(table.shopId, table.createdAt, table.id)
        .where(carriesTag(tag)),
    ),
  ],
);
export type ReviewRow = typeof reviews.$inferSelect;

export const reviewTallies = pgTable('review_tallies', {
  shopId: uuid()
    .primaryKey()
    .references(() => shops.id),
  tally: jsonb().$type<Tally>().notNull(),
});

export const reviewMonths = pgTable(
  'review_months',
  {
    shopId: uuid()
      .notNull()
      .references(() => shops.id),
    month: text().notNull(),
    reviewCount: integer().notNull(),
    starSum: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.shopId, table.month] })],
);

/** Each earning and lapse of a badge. */
export const badgeChanges = pgTable(
  'badge_changes',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    shopId: uuid()
      .notNull()
      .references(() => shops.id),
    badge: text({ enum: BADGES }).notNull(),
    earned: boolean().notNull(),
    at: moment().notNull(),
  },
  (table) => [index().on(table.shopId, table.badge, table.id)],
);

/** Rescues whose one reminder has yet to fall due. */
export const reviewReminders = pgTable(
  'review_reminders',
  {
    reservationId: uuid()
      .primaryKey()
      .references(() => reservations.id, { onDelete: 'cascade' }),
    dueAt: moment().notNull(),
  },
  (table) => [index().on(table.dueAt)],
);

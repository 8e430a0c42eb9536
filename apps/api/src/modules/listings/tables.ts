import { CATEGORIES, LISTING_STATUSES, SURPLUS_REASONS } from '@food-rescue/core/rules/listings';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../../db/columns';
import { shops } from '../shops/tables';

export const category = pgEnum('category', CATEGORIES);
export const listingStatus = pgEnum('listing_status', LISTING_STATUSES);
export const surplusReason = pgEnum('surplus_reason', SURPLUS_REASONS);

/** Spelled out, not bound, so that the planner can match the partial indexes. */
export const ON_SALE = sql`"listings"."status" in ('open', 'soldOut')`;

export const listings = pgTable(
  'listings',
  {
    id: uuid().primaryKey().defaultRandom(),
    shopId: uuid()
      .notNull()
      .references(() => shops.id),
    name: text().notNull(),
    category: category().notNull(),
    description: text().notNull(),
    allergens: text().notNull(),
    photoUrl: text(),
    originalPriceYen: integer().notNull(),
    rescuePriceYen: integer().notNull(),
    quantityTotal: integer().notNull(),
    quantityLeft: integer().notNull(),
    pickupStart: moment().notNull(),
    pickupEnd: moment().notNull(),
    status: listingStatus().notNull(),
    weightGrams: integer(),
    reason: surplusReason(),
    createdAt: moment().notNull(),
  },
  (table) => [
    check(
      'listings_price',
      sql`${table.rescuePriceYen} between 1 and ${table.originalPriceYen} - 1`,
    ),
    check('listings_stock', sql`${table.quantityLeft} between 0 and ${table.quantityTotal}`),
    check(
      'listings_window',
      sql`${table.pickupEnd} > ${table.pickupStart} and ${table.pickupEnd} - ${table.pickupStart} <= interval '12 hours'`,
    ),
    index().on(table.shopId, table.pickupStart),
    index('listings_on_sale_by_end').on(table.pickupEnd).where(ON_SALE),
    index('listings_on_sale_by_shop').on(table.shopId).where(ON_SALE),
  ],
);
export type ListingRow = typeof listings.$inferSelect;

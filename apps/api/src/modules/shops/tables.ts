import type { Opening } from '@food-rescue/core/contract/shops';
import { BADGES } from '@food-rescue/core/rules/ratings';
import { MEMBER_ROLES, SHOP_STATUSES, SHOP_TYPES } from '@food-rescue/core/rules/shops';
import {
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { moment } from '../../db/columns';
import { users } from '../accounts/tables';

export const shopType = pgEnum('shop_type', SHOP_TYPES);
export const shopStatus = pgEnum('shop_status', SHOP_STATUSES);
export const memberRole = pgEnum('member_role', MEMBER_ROLES);

export const shops = pgTable('shops', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  type: shopType().notNull(),
  address: text().notNull(),
  phone: text().notNull(),
  sellerName: text().notNull().default(''),
  representative: text().notNull().default(''),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  hours: jsonb().$type<Opening[]>().notNull().default([]),
  photoUrls: text().array().notNull().default([]),
  ratingTenths: smallint().notNull().default(0),
  reviewCount: integer().notNull().default(0),
  badges: text({ enum: BADGES }).array().notNull().default([]),
  status: shopStatus().notNull(),
  createdAt: moment().notNull(),
});
export type ShopRow = typeof shops.$inferSelect;

export const shopMembers = pgTable(
  'shop_members',
  {
    shopId: uuid()
      .notNull()
      .references(() => shops.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    role: memberRole().notNull(),
  },
  (table) => [primaryKey({ columns: [table.shopId, table.userId] }), index().on(table.userId)],
);

import { MESSAGE_KINDS } from '@food-rescue/core/rules/messages';
import { BADGES } from '@food-rescue/core/rules/ratings';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../../db/columns';
import { users } from '../accounts/tables';

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text({ enum: MESSAGE_KINDS }).notNull(),
    shopId: uuid(),
    listingId: uuid(),
    reservationId: uuid(),
    badge: text({ enum: BADGES }),
    isPushed: boolean().notNull().default(false),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.userId, table.createdAt), index().on(table.createdAt)],
);

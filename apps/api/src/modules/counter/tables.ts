import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { reservations } from '../reservations/tables';

/** Who handed a reservation over, and the nonce that lets them ask again. */
export const handovers = pgTable(
  'handovers',
  {
    reservationId: uuid()
      .primaryKey()
      .references(() => reservations.id, { onDelete: 'cascade' }),
    shopId: uuid().notNull(),
    code: text().notNull(),
    nonce: text(),
    clerkId: uuid().references(() => users.id, { onDelete: 'set null' }),
  },
  (table) => [index().on(table.shopId, table.code), index().on(table.clerkId)],
);

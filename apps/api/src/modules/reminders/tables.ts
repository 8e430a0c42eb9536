import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../../db/columns';
import { reservations } from '../reservations/tables';

/** Reminders still to be sent. Sending one removes its row, so it goes out once. */
export const pickupReminders = pgTable(
  'pickup_reminders',
  {
    reservationId: uuid()
      .primaryKey()
      .references(() => reservations.id, { onDelete: 'cascade' }),
    dueAt: moment().notNull(),
  },
  (table) => [index().on(table.dueAt)],
);

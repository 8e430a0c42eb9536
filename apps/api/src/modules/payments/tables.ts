import { sql } from 'drizzle-orm';
import { index, integer, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../../db/columns';
import { reservations } from '../reservations/tables';

export const paymentStatus = pgEnum('payment_status', [
  'open',
  'succeeded',
  'declined',
  'cancelled',
]);
export const refundStatus = pgEnum('refund_status', ['due', 'succeeded']);

/** One try at charging a reservation. */
export const payments = pgTable(
  'payments',
  {
    id: uuid().primaryKey().defaultRandom(),
    reservationId: uuid()
      .notNull()
      .references(() => reservations.id),
    amountYen: integer().notNull(),
    idempotencyKey: text(),
    /** Tells one payment method from another without keeping it. */
    methodHash: text().notNull(),
    declineMessage: text(),
    providerRef: text().unique(),
    status: paymentStatus().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.reservationId),
    uniqueIndex('payments_one_open')
      .on(table.reservationId)
      .where(sql`${table.status} = 'open'`),
  ],
);
export type PaymentRow = typeof payments.$inferSelect;

export const refunds = pgTable(
  'refunds',
  {
    id: uuid().primaryKey().defaultRandom(),
    paymentId: uuid()
      .notNull()
      .unique()
      .references(() => payments.id),
    status: refundStatus().notNull(),
    createdAt: moment().notNull(),
    queuedAt: moment().notNull(),
  },
  (table) => [
    index('refunds_due')
      .on(table.queuedAt)
      .where(sql`${table.status} = 'due'`),
  ],
);

import type { ReservedItem } from '@food-rescue/core/contract/reservations';
import { CANCELLERS, RESERVATION_STATUSES } from '@food-rescue/core/rules/reservations';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { moment } from '../../db/columns';
import { users } from '../accounts/tables';
import { listings } from '../listings/tables';
import { shops } from '../shops/tables';

export const reservationStatus = pgEnum('reservation_status', RESERVATION_STATUSES);
export const canceller = pgEnum('canceller', CANCELLERS);

// Spelled out, not bound, so that the planner can match the partial indexes.
export const IS_HELD = sql`"reservations"."status" = 'held'`;
export const IS_PAID = sql`"reservations"."status" = 'paid'`;
export const IS_OPEN = sql`"reservations"."status" in ('held', 'paid')`;
export const WAS_PAID = sql`"reservations"."paid_at" is not null`;

export const reservations = pgTable(
  'reservations',
  {
    id: uuid().primaryKey(),
    listingId: uuid()
      .notNull()
      .references(() => listings.id),
    shopId: uuid()
      .notNull()
      .references(() => shops.id),
    /** Null once its owner deleted their account. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    idempotencyKey: text(),
    item: jsonb().$type<ReservedItem>().notNull(),
    quantity: smallint().notNull(),
    amountYen: integer().notNull(),
    pickupAt: moment().notNull(),
    pickupDay: date().notNull(),
    status: reservationStatus().notNull(),
    holdExpiresAt: moment().notNull(),
    code: text(),
    secret: text(),
    paymentRef: text(),
    createdAt: moment().notNull(),
    paidAt: moment(),
    collectedAt: moment(),
    reviewedAt: moment(),
    cancelledBy: canceller(),
    cancelReason: text(),
  },
  (table) => [
    check('reservations_amount', sql`${table.quantity} between 1 and 5 and ${table.amountYen} > 0`),
    check('reservations_code_once_paid', sql`(${table.code} is not null) = (${WAS_PAID})`),
    check('reservations_paid_first', sql`${table.status} in ('held', 'cancelled') or ${WAS_PAID}`),
    check(
      'reservations_collected_at',
      sql`(${table.status} = 'collected') = (${table.collectedAt} is not null)`,
    ),
    uniqueIndex('reservations_by_key').on(table.userId, table.idempotencyKey),
    uniqueIndex('reservations_code_per_day')
      .on(table.shopId, table.pickupDay, table.code)
      .where(WAS_PAID),
    uniqueIndex('reservations_code_in_use').on(table.shopId, table.code).where(IS_PAID),
    index('reservations_by_listing').on(table.listingId),
    index('reservations_holds_by_deadline').on(table.holdExpiresAt).where(IS_HELD),
    index('reservations_open_by_user').on(table.userId).where(IS_OPEN),
    index('reservations_history').on(table.userId, table.pickupAt, table.id).where(WAS_PAID),
  ],
);
export type ReservationRow = typeof reservations.$inferSelect;

/** Who changed a reservation's status, and why. Reserving itself is the reservation's own row. */
export const reservationMoves = pgTable(
  'reservation_moves',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    reservationId: uuid()
      .notNull()
      .references(() => reservations.id),
    from: reservationStatus().notNull(),
    to: reservationStatus().notNull(),
    /** Null for the clock, the card provider, the operator, or a deleted account. */
    actorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    reason: text().notNull(),
    at: moment().notNull(),
  },
  (table) => [index().on(table.reservationId), index().on(table.actorId)],
);

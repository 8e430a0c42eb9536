import { z } from 'zod';
import { CATEGORIES } from '../rules/listings';
import { CANCELLERS, MOST_UNITS_RESERVED, RESERVATION_STATUSES } from '../rules/reservations';
import type { EndpointTable, ErrorTable } from './endpoint';
import { id, idempotencyHeaders, instant, isoTime, listOf, timeCursor } from './fields';
import { shop } from './shops';

export const reservation = z.object({
  id,
  listingId: id,
  shopId: id,
  userId: id.nullable(),
  quantity: z.int(),
  pickupAt: isoTime,
  /** The listing's day in Japan, `YYYY-MM-DD`; a 24:00 slot belongs to the day that it ends. */
  pickupDay: z.string(),
  amountYen: z.int(),
  /** The code and the QR's secret are null until paid. */
  code: z.string().nullable(),
  secret: z.string().nullable(),
  paymentRef: z.string().nullable(),
  status: z.enum(RESERVATION_STATUSES),
  holdExpiresAt: isoTime,
  createdAt: isoTime,
  paidAt: isoTime.nullable(),
  collectedAt: isoTime.nullable(),
  reviewedAt: isoTime.nullable(),
  cancelledBy: z.enum(CANCELLERS).nullable(),
  cancelReason: z.string().nullable(),
  /** True while money that was taken is on its way back. */
  refundDue: z.boolean(),
  /** What was bought, as it was then. */
  item: z.object({
    name: z.string(),
    category: z.enum(CATEGORIES),
    allergens: z.string(),
    photoUrl: z.string().nullable(),
    originalPriceYen: z.int(),
    rescuePriceYen: z.int(),
    weightGrams: z.int().nullable(),
  }),
  shop: shop.pick({ id: true, name: true, address: true, phone: true, lat: true, lng: true }),
});
export type Reservation = z.output<typeof reservation>;
export type ReservedItem = Reservation['item'];

export const reservationInput = z.object({
  listingId: id.toLowerCase(),
  quantity: z.int().min(1).max(MOST_UNITS_RESERVED),
  pickupAt: instant,
});
export type ReservationInput = z.output<typeof reservationInput>;

export const reservationEndpoints = {
  'POST /reservations': {
    summary: 'Hold food for five minutes',
    headers: idempotencyHeaders,
    body: reservationInput,
    response: reservation,
    status: 201,
  },
  'GET /reservations': {
    summary:
      "The caller's rescues: upcoming (held or paid, soonest first) or history (latest first)",
    query: z.object({
      scope: z.enum(['upcoming', 'history']).default('upcoming'),
      cursor: timeCursor.optional(),
    }),
    response: listOf(reservation),
  },
  'GET /reservations/:id': { summary: 'A reservation, to its owner', response: reservation },
  'POST /reservations/:id/cancel': {
    summary: 'Let go of a hold, or cancel a paid reservation for a refund',
    response: reservation,
  },
} as const satisfies EndpointTable;

export const reservationErrors = {
  sold_out: [409, 'Sold out just now'],
  /** details: quantityLeft */
  not_enough_left: [409, 'Fewer are left than you asked for'],
  listing_unavailable: [409, 'This listing is no longer offered'],
  too_many_holds: [409, 'Pay for or let go of one of your three holds first'],
  /** details: minimumYen */
  below_minimum_charge: [422, 'The total is below the smallest card charge'],
  idempotency_key_reused: [422, 'This Idempotency-Key was used for a different request'],
  too_late_to_cancel: [409, 'A reservation can be cancelled up to 30 minutes before pickup'],
  pickup_upcoming: [409, 'Collect or cancel your paid reservations first'],
  /** details: status */
  reservation_changed: [409, "The reservation's status does not allow this"],
} as const satisfies ErrorTable;

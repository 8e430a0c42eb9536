import { z } from 'zod';
import type { EndpointTable, ErrorTable } from './endpoint';
import { instant, line } from './fields';
import { reservation } from './reservations';

/** A paid-for reservation as the shop's staff see it. */
export const order = reservation
  .pick({ id: true, listingId: true, quantity: true, amountYen: true, status: true })
  .extend(reservation.pick({ pickupAt: true, pickupDay: true, collectedAt: true }).shape)
  .extend({
    itemName: z.string(),
    /** Null once the rescuer deleted their account. */
    rescuerName: z.string().nullable(),
    /** Lets a staff phone check a ticket with no network. */
    code: z.string().nullable(),
  });
export type Order = z.output<typeof order>;

export const counterEndpoints = {
  'POST /shops/:id/verify-code': {
    summary: 'Hand over the paid reservation that has this code',
    body: z.object({
      code: line(100).describe("Six digits as typed, or the text of the ticket's QR"),
      nonce: line(100).optional().describe('A retry with the same nonce answers as the first did'),
      confirm: z.boolean().optional().describe('Hands over one that is due on another day'),
      handedOverAt: instant.optional().describe('When a handover made offline took place'),
    }),
    response: reservation,
  },
  'GET /shops/:id/orders': {
    summary: "Today's orders and every other that is still to be collected, by pickup time",
    response: z.object({ items: z.array(order) }),
  },
  'POST /shops/:id/orders/:orderId/no-show': {
    summary: 'Mark a no-show, from 30 minutes after the slot; nothing is refunded',
  },
  'POST /shops/:id/orders/:orderId/cancel': {
    summary: 'Cancel a paid reservation as the shop, with a reason and a full refund',
    body: z.object({ reason: line(200) }),
  },
} as const satisfies EndpointTable;

export const counterErrors = {
  not_a_code: [422, 'A code is six digits'],
  no_such_code: [404, 'No reservation at this shop has that code'],
  /** details: collectedAt, collectedBy */
  already_collected: [409, 'This reservation was already collected'],
  ticket_cancelled: [409, 'This reservation was cancelled'],
  ticket_no_show: [409, 'This reservation was marked as a no-show'],
  /** details: pickupAt, pickupDay, itemName, quantity */
  due_another_day: [409, 'This reservation is for another day; confirm to hand it over'],
  too_early_for_no_show: [409, 'A no-show can be marked from 30 minutes after the slot'],
} as const satisfies ErrorTable;

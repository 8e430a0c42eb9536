import { z } from 'zod';
import type { EndpointTable, ErrorTable } from './endpoint';
import { idempotencyHeaders, line } from './fields';
import { reservation } from './reservations';

export const paymentEndpoints = {
  'POST /reservations/:id/pay': {
    summary: 'Pay for a held reservation; repeating it never charges twice',
    headers: idempotencyHeaders,
    body: z.object({ paymentMethod: line(255) }),
    response: reservation,
  },
} as const satisfies EndpointTable;

export const paymentErrors = {
  /** The message is the provider's. */
  payment_declined: [402, 'The card was declined'],
  payment_replaced: [409, 'A later payment for this reservation took the place of this one'],
  payment_timeout: [504, 'The card provider did not answer; you will not be charged twice'],
  hold_expired: [409, 'The five-minute hold has ended; any charge is refunded'],
} as const satisfies ErrorTable;

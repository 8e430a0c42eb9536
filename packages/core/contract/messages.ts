import { z } from 'zod';
import { MESSAGE_KINDS } from '../rules/messages';
import { BADGES } from '../rules/ratings';
import type { EndpointTable, ErrorTable } from './endpoint';
import { id, isoTime, listOf } from './fields';

export const message = z.object({
  id,
  kind: z.enum(MESSAGE_KINDS),
  shopId: id.nullable(),
  shopName: z.string().nullable(),
  listingId: id.nullable(),
  listingName: z.string().nullable(),
  reservationId: id.nullable(),
  badge: z.enum(BADGES).nullable(),
  /** Too late to be worth showing, such as an alert for food that is gone. */
  stale: z.boolean(),
  createdAt: isoTime,
});
export type Message = z.output<typeof message>;

export const messageEndpoints = {
  'GET /notifications': {
    summary: "The caller's latest 100 messages, newest first",
    response: listOf(message),
  },
} as const satisfies EndpointTable;

export const messageErrors = {} as const satisfies ErrorTable;

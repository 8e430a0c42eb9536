import { z } from 'zod';
import type { EndpointTable, ErrorTable } from './endpoint';
import { line } from './fields';
import { reservation } from './reservations';

export const counterEndpoints = {
  'POST /shops/:id/verify-code': {
    summary: 'Hand over the paid reservation that has this code',
    body: z.object({ code: line(100), confirm: z.boolean().optional() }),
    response: reservation,
  },
} as const satisfies EndpointTable;

export const counterErrors = {} as const satisfies ErrorTable;

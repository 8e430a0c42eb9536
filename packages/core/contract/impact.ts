import { z } from 'zod';
import type { EndpointTable, ErrorTable } from './endpoint';

const totals = z.object({
  rescues: z.int(),
  grams: z.int(),
  co2eGrams: z.int(),
  savedYen: z.int(),
});
export type ImpactTotals = z.output<typeof totals>;

export const impactEndpoints = {
  'GET /me/impact': { summary: "What the caller's collected rescues saved", response: totals },
} as const satisfies EndpointTable;

export const impactErrors = {} as const satisfies ErrorTable;

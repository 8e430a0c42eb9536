import { z } from 'zod';
import type { EndpointTable, ErrorTable } from './endpoint';

export const serverConfig = z.object({
  mode: z.enum(['demo', 'production']),
  /** The least that the card provider charges. */
  minimumChargeYen: z.int(),
});
export type ServerConfig = z.output<typeof serverConfig>;

export const systemEndpoints = {
  'GET /health': {
    summary: 'Answers 200 once the server is ready and reaches its database',
    public: true,
    response: z.object({ status: z.literal('ready') }),
  },
  'GET /health/live': {
    summary: 'Answers 200 while the process runs',
    public: true,
    response: z.object({ status: z.literal('alive') }),
  },
  'GET /config': {
    summary: 'What the app needs to know about this server',
    public: true,
    response: serverConfig,
  },
} as const satisfies EndpointTable;

export const systemErrors = {
  invalid_input: [400, 'The request is not valid'],
  unauthenticated: [401, 'Sign in to continue'],
  forbidden: [403, 'You do not have access to this'],
  not_found: [404, 'Not found'],
  too_large: [413, 'The request is too large'],
  unsupported_media_type: [415, 'This content type is not accepted here'],
  rate_limited: [429, 'Too many requests; try again shortly'],
  internal: [500, 'Something went wrong on our side'],
  unavailable: [503, 'The service is not available right now; try again shortly'],
} as const satisfies ErrorTable;

import type { EndpointTable, ErrorTable } from './endpoint';

export const impactEndpoints = {} as const satisfies EndpointTable;

export const impactErrors = {} as const satisfies ErrorTable;

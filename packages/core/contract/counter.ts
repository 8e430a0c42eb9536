import type { EndpointTable, ErrorTable } from './endpoint';

export const counterEndpoints = {} as const satisfies EndpointTable;

export const counterErrors = {} as const satisfies ErrorTable;

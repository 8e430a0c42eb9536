import type { EndpointTable, ErrorTable } from './endpoint';

export const messageEndpoints = {} as const satisfies EndpointTable;

export const messageErrors = {} as const satisfies ErrorTable;

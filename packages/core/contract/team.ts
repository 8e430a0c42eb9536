import type { EndpointTable, ErrorTable } from './endpoint';

export const teamEndpoints = {} as const satisfies EndpointTable;

export const teamErrors = {} as const satisfies ErrorTable;

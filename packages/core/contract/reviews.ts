import type { EndpointTable, ErrorTable } from './endpoint';

export const reviewEndpoints = {} as const satisfies EndpointTable;

export const reviewErrors = {} as const satisfies ErrorTable;

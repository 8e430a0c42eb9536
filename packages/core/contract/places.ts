import type { EndpointTable, ErrorTable } from './endpoint';

export const placeEndpoints = {} as const satisfies EndpointTable;

export const placeErrors = {} as const satisfies ErrorTable;

import type { EndpointTable, ErrorTable } from './endpoint';

export const favouriteEndpoints = {} as const satisfies EndpointTable;

export const favouriteErrors = {} as const satisfies ErrorTable;

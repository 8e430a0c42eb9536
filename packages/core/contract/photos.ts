import type { EndpointTable, ErrorTable } from './endpoint';

export const photoEndpoints = {} as const satisfies EndpointTable;

export const photoErrors = {} as const satisfies ErrorTable;

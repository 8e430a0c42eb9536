import type { Area } from '../area';

export type AccountParams = Record<never, never>;

export const accountArea: Area<AccountParams> = {};

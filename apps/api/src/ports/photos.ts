export type PhotoProcessor = object;

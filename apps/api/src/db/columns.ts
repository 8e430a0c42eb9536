import { timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** A moment. It has no default, so that every stored time comes from the injected clock. */
export function moment(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}

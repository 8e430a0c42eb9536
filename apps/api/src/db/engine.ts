import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

interface Rows extends PgQueryResultHKT {
  type: Record<'rows', this['row'][]>;
}

/** Drizzle's query builder, with only what both drivers answer alike. */
export type Sql = Omit<PgDatabase<Rows>, 'transaction' | 'query'>;

export interface Connection {
  sql: Sql;
  /** Plain SQL. A `name` lets PostgreSQL plan it once per connection. */
  query<Row>(text: string, values?: unknown[], name?: string): Promise<{ rows: Row[] }>;
}

/** What differs between the embedded database and a PostgreSQL server. */
export interface Engine extends Connection {
  transaction<Result>(work: (connection: Connection) => Promise<Result>): Promise<Result>;
  /** `onGap` says that notifications may have been missed. */
  listen(channel: string, onPayload: (payload: string) => void, onGap: () => void): Promise<void>;
  migrate(): Promise<void>;
  close(): Promise<void>;
}

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

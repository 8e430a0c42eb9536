import type { z } from 'zod';

export interface Endpoint {
  summary: string;
  /** Routes need a session unless they are public. */
  public?: true;
  /** Only for path parameters that are not UUIDs. */
  params?: z.ZodType;
  query?: z.ZodType;
  headers?: z.ZodType;
  body?: z.ZodType;
  /** Absent when the answer is not JSON, or is 204. */
  response?: z.ZodType;
  /** The media type of an answer that is not JSON. */
  produces?: string;
  status?: 201 | 202;
}

export type EndpointTable = Record<
  `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`,
  Endpoint
>;

/** Each error code's HTTP status and English message. The app words codes itself. */
export type ErrorTable = Record<string, readonly [status: number, message: string]>;

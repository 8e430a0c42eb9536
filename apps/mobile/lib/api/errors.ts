import type { ErrorCode, ErrorDetails } from '@food-rescue/core/contract/errors';

/** The server's codes, and the ways in which a call gets no answer. */
export type FailureCode = ErrorCode | 'offline' | 'unreachable' | 'timeout';

interface Particulars {
  status?: number;
  message?: string;
  details?: ErrorDetails;
  fields?: Record<string, string>;
}

export class ApiError extends Error {
  readonly code: FailureCode;
  /** Absent when no answer came, so the request may or may not have taken effect. */
  readonly status: number | undefined;
  readonly details: ErrorDetails;
  /** A problem code by field path. */
  readonly fields: Record<string, string>;

  constructor(code: FailureCode, { status, message, details, fields }: Particulars = {}) {
    super(message ?? code);
    this.code = code;
    this.status = status;
    this.details = details ?? {};
    this.fields = fields ?? {};
  }
}

export function isApiError(error: unknown, ...codes: FailureCode[]): error is ApiError {
  return error instanceof ApiError && (codes.length === 0 || codes.includes(error.code));
}

/** True when the same request might work if sent again. */
export function isWorthRetrying(error: unknown): boolean {
  return isApiError(error) && (error.status === undefined || error.status >= 500);
}

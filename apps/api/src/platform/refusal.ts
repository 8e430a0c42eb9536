import {
  errors,
  type ErrorBody,
  type ErrorCode,
  type ErrorDetails,
} from '@food-rescue/core/contract/errors';

interface Particulars {
  message?: string;
  details?: ErrorDetails;
  fields?: Record<string, string>;
}

/** An expected "no" to a request, which becomes the error answer of its code. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(
    readonly code: ErrorCode,
    { message = errors[code][1], details, fields }: Particulars = {},
  ) {
    super(message);
    this.status = errors[code][0];
    this.body = { error: { code, message, details, fields } };
  }
}

export function describeProblem(field: string, problem: string): string {
  return `${field}: ${problem.replaceAll('_', ' ')}`;
}

/** A field that is well formed but breaks a rule; `problem` is a snake_case code. */
export function invalidField(field: string, problem: string): Refusal {
  return new Refusal('invalid_input', {
    message: describeProblem(field, problem),
    fields: { [field]: problem },
  });
}

export function found<Row>(row: Row | null | undefined): Row {
  if (row === undefined || row === null) throw new Refusal('not_found');
  return row;
}

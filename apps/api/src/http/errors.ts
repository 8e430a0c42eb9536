import type { ErrorCode } from '@food-rescue/core/contract/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isConnectionLost } from '../db/failures';
import { Refusal, describeProblem } from '../platform/refusal';

const CODE_BY_STATUS: Record<number, ErrorCode> = {
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_media_type',
};
const MOST_PROBLEMS_NAMED = 20;

function invalidInput({ validation = [], validationContext = 'body' }: FastifyError): Refusal {
  const fields = new Map<string, string>();
  const sentences: string[] = [];
  for (const { instancePath, keyword, message = '' } of validation.slice(0, MOST_PROBLEMS_NAMED)) {
    const field = instancePath.slice(1).replaceAll('/', '.') || validationContext;
    if (fields.has(field)) continue;
    fields.set(field, /^[a-z_]+$/.test(message) ? message : keyword);
    sentences.push(describeProblem(field, message));
  }
  return new Refusal('invalid_input', {
    message: sentences.join('; '),
    fields: Object.fromEntries(fields),
  });
}

function toRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validation) return invalidInput(error);
  if (error.statusCode && error.statusCode < 500) {
    const code = CODE_BY_STATUS[error.statusCode] ?? 'invalid_input';
    return new Refusal(code, { message: error.message });
  }
  request.log.error({ err: error, route: request.routeOptions.url }, 'a request failed');
  return new Refusal(isConnectionLost(error) ? 'unavailable' : 'internal');
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, body } = toRefusal(error, request);
  const retryAfter = body.error.details?.retryAfterSeconds;
  if (retryAfter) reply.header('retry-after', retryAfter);
  reply.status(status).type('application/json').send(JSON.stringify(body));
}

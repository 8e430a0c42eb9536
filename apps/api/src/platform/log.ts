import { pino, type DestinationStream, type Logger } from 'pino';
import { rootCause } from '../db/failures';

/** Drizzle's errors quote their parameters and PostgreSQL's quote rows, so only the cause is kept. */
function describeError(error: unknown): object {
  const cause = rootCause(error);
  const { name, stack } = cause as Partial<Error>;
  return {
    type: name,
    code: cause.code,
    message: String(cause.message).replace(/[^\s<>"']+@[^\s<>"']+/g, '[address]'),
    stack: stack?.split('\n').filter((frame) => frame.startsWith('    at ')),
  };
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}

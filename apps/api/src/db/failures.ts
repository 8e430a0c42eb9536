interface Failure {
  code?: unknown;
  message?: unknown;
}

/** The driver's own error, which Drizzle wraps. */
export function rootCause(error: unknown): Failure {
  if (!(error instanceof Error)) return {};
  return error.cause instanceof Error ? rootCause(error.cause) : error;
}

export function isDeadlock(error: unknown): boolean {
  return rootCause(error).code === '40P01';
}

export function isConnectionLost(error: unknown): boolean {
  const { code, message } = rootCause(error);
  // pg gives its own connection errors no code.
  return (
    /^(08|57P0|53300|ECONN|EPIPE|ETIMEDOUT)/.test(String(code)) ||
    /Connection terminated|connection error|timeout exceeded when trying/.test(String(message))
  );
}

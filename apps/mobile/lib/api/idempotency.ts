import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { isWorthRetrying } from './errors';

interface Idempotency {
  headersFor(request: object): Record<string, string>;
  /** Call with null after a success. */
  ended(error: unknown): void;
}

/** Gives the same request the same key until the server has said yes or no to it. */
export function useIdempotencyKey(): Idempotency {
  const unanswered = useRef<{ request: string; key: string }>(undefined);
  return {
    headersFor: (values) => {
      const request = JSON.stringify(values);
      if (unanswered.current?.request !== request)
        unanswered.current = { request, key: randomUUID() };
      return { 'idempotency-key': unanswered.current.key };
    },
    ended: (error) => {
      if (!isWorthRetrying(error)) unanswered.current = undefined;
    },
  };
}

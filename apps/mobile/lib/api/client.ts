import type { Answer, EndpointKey, PathParams, Sent } from '@food-rescue/core/contract/endpoints';
import type { ErrorBody, ErrorCode } from '@food-rescue/core/contract/errors';
import { create, isAxiosError, type AxiosResponse } from 'axios';
import { noteServerTime } from '@/lib/clock';
import { isOnline } from '@/lib/queries/online';
import { endSession, useSession } from '@/stores/session';
import { apiAddress } from './address';
import { ApiError } from './errors';

export const http = create({ timeout: 15_000, transitional: { clarifyTimeoutError: true } });

type Part<Name extends string, Value> = [Value] extends [undefined]
  ? { [name in Name]?: unknown }
  : Record<string, never> extends Value
    ? { [name in Name]?: Value }
    : { [name in Name]: Value };

export type CallOptions<Key extends EndpointKey> = Part<'params', PathParams<Key>> &
  Part<'query', Sent<Key, 'query'>> &
  Part<'body', Sent<Key, 'body'>> & {
    headers?: Record<string, string>;
    signal?: AbortSignal;
    timeoutMs?: number;
  };

interface AnyOptions {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  timeoutMs?: number;
}

function readClock(response: AxiosResponse, sentAt: number): void {
  const serverTime: unknown = response.headers['server-time'];
  if (typeof serverTime === 'string') noteServerTime(serverTime, sentAt);
}

function toApiError(cause: unknown): unknown {
  if (!isAxiosError<Partial<ErrorBody> | null>(cause)) return cause;
  if (!cause.response) {
    if (cause.code === 'ETIMEDOUT') return new ApiError('timeout');
    return new ApiError(isOnline() ? 'unreachable' : 'offline');
  }
  const { status, data } = cause.response;
  // Without our error body, the answer came from a proxy or a Wi-Fi portal.
  if (!data?.error?.code) return new ApiError('unreachable');
  return new ApiError(data.error.code as ErrorCode, { ...data.error, status });
}

/** Calls a route of the contract: `call('GET /listings/:id', { params: { id } })`. */
export async function call<Key extends EndpointKey>(
  key: Key,
  ...[options]: Record<string, never> extends CallOptions<Key>
    ? [CallOptions<Key>?]
    : [CallOptions<Key>]
): Promise<Answer<Key>> {
  const { params = {}, query, body, headers, signal, timeoutMs } = (options ?? {}) as AnyOptions;
  const [method, route = ''] = key.split(' ');
  const path = route.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const token = useSession.getState().session?.token;
  const sentAt = Date.now();
  try {
    const response = await http.request<Answer<Key>>({
      method,
      url: apiAddress(`/v1${path}`),
      params: query,
      data: body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body === undefined && { 'content-type': false }),
        ...headers,
      },
      signal,
      timeout: timeoutMs,
    });
    if (String(response.headers['content-type']).startsWith('text/html'))
      throw new ApiError('unreachable');
    readClock(response, sentAt);
    return response.data;
  } catch (cause) {
    if (isAxiosError(cause) && cause.response) readClock(cause.response, sentAt);
    const error = toApiError(cause);
    const refused = error instanceof ApiError && error.code === 'unauthenticated';
    // A late refusal of an old token must not end the session that replaced it.
    if (refused && token === useSession.getState().session?.token) await endSession();
    throw error;
  }
}

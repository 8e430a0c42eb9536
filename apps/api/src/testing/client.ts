import type { Answer, EndpointKey, PathParams, Sent } from '@food-rescue/core/contract/endpoints';
import type { ErrorBody } from '@food-rescue/core/contract/errors';

export interface Request<Key extends EndpointKey> {
  params?: PathParams<Key>;
  query?: Sent<Key, 'query'>;
  headers?: Sent<Key, 'headers'>;
  body?: Sent<Key, 'body'>;
}

export interface Reply<Key extends EndpointKey> {
  status: number;
  headers: Headers;
  body: Answer<Key>;
  error?: ErrorBody['error'];
}

export interface Client {
  /** Gives the reply whatever its status. */
  send<Key extends EndpointKey>(key: Key, request?: Request<Key>): Promise<Reply<Key>>;
  /** Gives the answer, and throws on an error. */
  call<Key extends EndpointKey>(key: Key, request?: Request<Key>): Promise<Answer<Key>>;
}

export function pathOf(key: string, params: object = {}, query: object = {}): string {
  const values = params as Record<string, string>;
  const path = key
    .replace(/^\w+ /, '/v1')
    .replace(/:(\w+)/g, (_, name: string) => `${values[name]}`);
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  const search = new URLSearchParams(
    given.map(([name, value]): [string, string] => [name, String(value)]),
  );
  return given.length > 0 ? `${path}?${search}` : path;
}

/** Calls a running server over HTTP, as the holder of `token`. */
export function clientFor(url: string, token?: string): Client {
  const send: Client['send'] = async (key, { params, query, headers, body } = {}) => {
    const response = await fetch(url + pathOf(key, params, query as object | undefined), {
      method: key.split(' ')[0],
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...(headers as object | undefined),
      },
      body: JSON.stringify(body),
    });
    const isJson =
      response.headers.get('content-type')?.includes('json') && response.status !== 204;
    const answer: unknown = await (isJson ? response.json() : response.text());
    const error = response.ok ? undefined : (answer as ErrorBody).error;
    return { status: response.status, headers: response.headers, body: answer as never, error };
  };
  return {
    send,
    call: async (key, request) => {
      const { status, body, error } = await send(key, request);
      if (status >= 400) throw new Error(`${key} answered ${status} ${JSON.stringify(error)}`);
      return body;
    },
  };
}

import type { Endpoint } from '@food-rescue/core/contract/endpoint';
import {
  endpoints,
  type Answer,
  type EndpointKey,
  type PathParams,
  type Received,
} from '@food-rescue/core/contract/endpoints';
import { errorBody } from '@food-rescue/core/contract/errors';
import { id } from '@food-rescue/core/contract/fields';
import { MINUTE_MS } from '@food-rescue/core/rules/japan-time';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import { spendAllowance, type Limit } from '../modules/limits/service';
import { authenticate, type Session } from '../modules/sessions/service';
import type { Context } from '../platform/context';

// Generous, because a mobile carrier puts many people behind one address.
const PUBLIC_WRITES: Limit = { name: 'address', most: 1200, perMs: MINUTE_MS };

export type Call<Key extends EndpointKey> = {
  params: PathParams<Key>;
  query: Received<Key, 'query'>;
  headers: Received<Key, 'headers'>;
  body: Received<Key, 'body'>;
  request: FastifyRequest;
  reply: FastifyReply;
} & ((typeof endpoints)[Key] extends { public: true } ? unknown : Session);

/** A Buffer is sent as it is, for an answer that was serialised ahead of time. */
type Outcome<Key extends EndpointKey> = Answer<Key> extends undefined ? void : Answer<Key> | Buffer;

export type Route = <Key extends EndpointKey>(
  key: Key,
  handle: (call: Call<Key>) => Outcome<Key> | Promise<Outcome<Key>>,
  options?: { bodyLimit?: number },
) => void;

function schemaOf(path: string, endpoint: Endpoint, status: number): FastifySchema {
  const names = path.match(/(?<=:)\w+/g);
  const uuids =
    names && z.object(Object.fromEntries(names.map((name) => [name, id.toLowerCase()])));
  const answer = endpoint.produces
    ? { content: { [endpoint.produces]: { schema: z.string() } } }
    : (endpoint.response ?? z.undefined());
  const parts = {
    summary: endpoint.summary,
    security: endpoint.public && [],
    params: endpoint.params ?? uuids,
    querystring: endpoint.query,
    headers: endpoint.headers,
    body: endpoint.body,
    response: { [status]: answer, default: errorBody },
  };
  return Object.fromEntries(Object.entries(parts).filter(([, part]) => part));
}

/** Registers a route of the endpoint table, with its session check, schemas and status. */
export function createRoute(app: FastifyInstance, ctx: Context): Route {
  app.decorateRequest('session', null);
  return (key, handle, options) => {
    const endpoint: Endpoint = endpoints[key];
    const [method = '', path = ''] = key.split(' ');
    const status = endpoint.status ?? (endpoint.response || endpoint.produces ? 200 : 204);
    const type = endpoint.produces ?? 'application/json; charset=utf-8';
    app.route({
      ...options,
      method,
      url: `/v1${path}`,
      schema: schemaOf(path, endpoint, status),
      // Before the body is read, so that a stranger cannot make the server parse one.
      onRequest: async (request, reply) => {
        reply.header('server-time', ctx.clock.now().toISOString());
        reply.header('cache-control', 'no-store');
        reply.header('x-content-type-options', 'nosniff');
        if (!endpoint.public) {
          const token = request.headers.authorization?.replace(/^bearer +/i, '');
          request.setDecorator('session', await authenticate(ctx, token));
        } else if (method !== 'GET') {
          await spendAllowance(ctx, PUBLIC_WRITES, `${key} ${request.ip}`);
        }
      },
      handler: (request, reply) => {
        const { params, query, headers, body } = request;
        const session = request.getDecorator<Session | null>('session');
        reply.status(status).type(type);
        const call = { params, query, headers, body, request, reply, ...session };
        const outcome = handle(call as Parameters<typeof handle>[0]);
        return outcome ?? Promise.resolve();
      },
    });
  };
}

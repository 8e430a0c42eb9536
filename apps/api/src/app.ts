import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { answerError } from './http/errors';
import { acceptJson } from './http/json';
import { describeApi } from './http/openapi';
import { createRoute } from './http/route';
import { serveWebApp } from './http/web-app';
import { modules } from './modules';
import type { Context } from './platform/context';

const BODY_LIMIT_BYTES = 64 * 1024;

export async function buildApp(ctx: Context): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: ctx.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 120_000,
    trustProxy: ctx.config.trustedProxies.length > 0 && ctx.config.trustedProxies,
    frameworkErrors: answerError,
  });
  app.setErrorHandler(answerError);
  acceptJson(app);
  await describeApi(app);
  await serveWebApp(app, ctx);
  for (const module of modules) {
    // A scope each, so that one module's body parser or hook reaches no other.
    await app.register(async (scope) => module.routes?.(createRoute(scope, ctx), ctx, scope));
  }
  await app.ready();
  return app;
}

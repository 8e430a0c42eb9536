import { extname, join } from 'node:path';
import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';

const CONTENT_HASH = /[.-][\da-f]{32}\./;

/** The web build and the map's files, under a policy that allows no other origin. */
export async function serveWebApp(app: FastifyInstance, ctx: Context): Promise<void> {
  const { webDir, geoDir, mode } = ctx.config;
  await app.register(async (web) => {
    await web.register(helmet, {
      strictTransportSecurity: mode === 'production',
      contentSecurityPolicy: {
        useDefaults: false,
        directives: {
          defaultSrc: ["'self'"],
          scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
          // react-native-web writes its styles into the page.
          styleSrc: ["'self'", "'unsafe-inline'"],
          imgSrc: ["'self'", 'data:', 'blob:'],
          workerSrc: ["'self'", 'blob:'],
          connectSrc: ["'self'", 'data:', 'blob:'],
          frameSrc: ["'none'"],
          objectSrc: ["'none'"],
          baseUri: ["'none'"],
          formAction: ["'self'"],
          frameAncestors: ["'none'"],
        },
      },
    });
    await web.register(serveStatic, {
      root: webDir,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (response, path) => {
        const isFixed = CONTENT_HASH.test(path);
        response.setHeader('cache-control', isFixed ? 'max-age=31536000, immutable' : 'no-cache');
      },
    });
    await web.register(serveStatic, {
      root: join(geoDir, 'map'),
      prefix: '/geo/map/',
      decorateReply: false,
    });
    web.setNotFoundHandler((request, reply) => {
      const [path = ''] = request.url.split('?');
      const isScreen = request.method === 'GET' && !/^\/v1(\/|$)/.test(path) && !extname(path);
      if (!isScreen) throw new Refusal('not_found');
      return reply.sendFile('index.html');
    });
  });
}

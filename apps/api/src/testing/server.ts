import { fromJapanClock, shifted, type Instant } from '@food-rescue/core/rules/japan-time';
import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { buildApp } from '../app';
import { readConfig } from '../config';
import type { Context, Ports } from '../platform/context';
import type { Clock } from '../ports/clock';
import type { Letter } from '../ports/mail';
import { listen, openContext } from '../start';
import { clientFor, type Client } from './client';
import { POSTGRES_URL, createDatabase } from './databases';

/** A Wednesday afternoon in Japan. */
export const TEST_START = fromJapanClock('2027-01-13T17:00');

export interface TestClock extends Clock {
  set(instant: Instant): void;
  advance(byMs: number): void;
}

export interface TestServerOptions {
  now?: Instant;
  /** Runs jobs and sweeps by themselves, as a real server does. Otherwise call `settle`. */
  background?: boolean;
  /** Settings, as environment variables. Give DATA_DIR or DATABASE_URL to share a database. */
  env?: Record<string, string>;
  adapt?: (chosen: Ports) => Partial<Ports>;
  log?: Logger;
}

export interface TestServer extends Client {
  url: string;
  ctx: Context;
  app: FastifyInstance;
  /** Stands still until it is moved. */
  clock: TestClock;
  /** Mail that was sent, unless SMTP_URL is set. */
  outbox: Letter[];
  /** Runs every sweep and queued job. */
  settle(): Promise<void>;
  /** Moves the clock, then settles. */
  pass(ms: number): Promise<void>;
  close(): Promise<void>;
}

export function testClock(start: Instant = TEST_START): TestClock {
  let now = shifted(start, 0);
  return {
    now: () => now,
    set: (instant) => void (now = shifted(instant, 0)),
    advance: (byMs) => void (now = shifted(now, byMs)),
  };
}

/** The real server on a loopback port, with an empty database and an injected clock. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { env = {}, adapt, background, log } = options;
  const config = readConfig({ PORT: '0', LOG_LEVEL: 'error', DEMO_SHOPS: 'no', ...env });
  if (!env.DATA_DIR && !env.DATABASE_URL) {
    config.dataDir = undefined;
    config.databaseUrl = POSTGRES_URL && (await createDatabase(POSTGRES_URL));
  }
  const clock = testClock(options.now);
  const outbox: Letter[] = [];
  const mail = { send: async (letter: Letter) => void outbox.push(letter) };
  const ctx = await openContext(
    config,
    (chosen) => ({ clock, ...(!config.smtp && { mail }), ...adapt?.(chosen) }),
    log,
  );
  const app = await buildApp(ctx);
  const url = await listen(app, config);
  if (background) ctx.jobs.start();
  return {
    ...clientFor(url),
    url,
    ctx,
    app,
    clock,
    outbox,
    settle: ctx.jobs.settle,
    pass: (ms) => {
      clock.advance(ms);
      return ctx.jobs.settle();
    },
    close: async () => {
      app.server.closeAllConnections();
      await app.close();
      await ctx.close();
    },
  };
}

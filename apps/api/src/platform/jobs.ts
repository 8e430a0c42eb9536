import { setTimeout as delay } from 'node:timers/promises';
import { setMaxListeners } from 'node:events';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Store, Tx } from '../db/store';
import type { Context } from './context';
import type { Job, Module } from './module';

const QUEUE = 'work';
const POLL_MS = 1000;
const MOST_AT_ONCE = 8;
// Retries back off from seconds to a day. A job whose process died runs again after a minute.
const QUEUE_RULES = { retryLimit: 16, retryDelay: 1, retryBackoff: true, expireInSeconds: 60 };

interface Envelope {
  name: string;
  data: object;
}

export interface Jobs {
  /** The job exists only if `tx` commits. Put ids in `data`, never personal details. */
  enqueue<Data extends object>(tx: Tx, job: Job<Data>, data: Data): Promise<void>;
  /** Runs sweeps and queued jobs in the background from now on. */
  start(): void;
  /** Runs every sweep, then every queued job without its retry delay, and waits for them. */
  settle(): Promise<void>;
  stop(): Promise<void>;
}

export async function openJobs(
  store: Store,
  log: Logger,
  modules: Module[],
  context: () => Context,
): Promise<Jobs> {
  const jobs = new Map(modules.flatMap(({ jobs = [] }) => jobs).map((job) => [job.name, job]));
  const sweeps = modules.flatMap(({ sweeps = [] }) => sweeps);
  const underWay = new Set<Promise<void>>();
  const loops: Promise<void>[] = [];
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);
  let taking = Promise.resolve();
  let isWoken = false;

  const boss = new PgBoss({
    db: { executeSql: store.db.query },
    schedule: false,
    maintenanceIntervalSeconds: 15,
  });
  boss.on('error', (err) => log.warn({ err }, 'job upkeep failed'));
  await boss.start();
  await boss.createQueue(QUEUE, { name: QUEUE, ...QUEUE_RULES });

  async function perform({ id, data: { name, data } }: PgBoss.Job<Envelope>): Promise<void> {
    try {
      const job = jobs.get(name);
      if (!job) throw new Error(`No module has the job ${name}`);
      await job.run(context(), data as never);
      await boss.deleteJob(QUEUE, id);
    } catch (err) {
      log.warn({ err, job: name }, 'a job failed and will be retried');
      // If this fails too, the job's expiry brings it back.
      await boss.fail(QUEUE, id).catch(() => undefined);
    }
  }

  function take(batchSize: () => number, ignoreStartAfter = false): Promise<void> {
    taking = taking.then(async () => {
      isWoken = false;
      if (stopping.signal.aborted || batchSize() < 1) return;
      const options = { batchSize: batchSize(), ignoreStartAfter, priority: false };
      for (const queued of await boss.fetch<Envelope>(QUEUE, options)) {
        const running = perform(queued).finally(() => {
          underWay.delete(running);
          wake();
        });
        underWay.add(running);
      }
    });
    return taking;
  }

  const room = (): number => MOST_AT_ONCE - underWay.size;

  function wake(): void {
    if (isWoken || loops.length === 0) return;
    isWoken = true;
    void take(room);
  }

  async function repeat(name: string, everyMs: number, work: () => Promise<void>): Promise<void> {
    while (!stopping.signal.aborted) {
      await work().catch((err: unknown) => log.warn({ err, sweep: name }, 'a sweep failed'));
      await delay(everyMs, undefined, { signal: stopping.signal }).catch(() => undefined);
    }
  }

  return {
    enqueue: async (tx, { name }, data) => {
      // pg-boss takes only jobs that are due strictly before now.
      const options = { db: { executeSql: tx.query }, startAfter: '-1 second' };
      await boss.send(QUEUE, { name, data } satisfies Envelope, options);
      tx.afterCommit(wake);
    },
    start: () => {
      loops.push(
        repeat('jobs', POLL_MS, () => take(room)),
        ...sweeps.map(({ name, everyMs, run }) => repeat(name, everyMs, () => run(context()))),
      );
    },
    settle: async () => {
      for (const sweep of sweeps) await sweep.run(context());
      await take(() => Number.MAX_SAFE_INTEGER, true);
      do {
        await Promise.all(underWay);
        await take(room);
      } while (underWay.size > 0);
    },
    stop: async () => {
      stopping.abort();
      await Promise.all([...loops, taking]);
      await Promise.all(underWay);
      await boss.stop({ graceful: false, close: false });
    },
  };
}

import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';
import type { Connection, Engine, Sql } from './engine';
import { isDeadlock } from './failures';
import { refuseNewerDatabase } from './releases';
import type { Signal, SignalListener } from './signals';

const CHANNEL = 'food_rescue';
// NOTIFY carries under 8,000 bytes, and the longest signal is about 200.
const SIGNALS_PER_NOTIFICATION = 30;
const DEADLOCK_TRIES = 4;

export interface Tx extends Sql, Pick<Connection, 'query'> {
  /** Tells every process, once this transaction commits. */
  announce(signal: Signal): void;
  afterCommit(action: () => void): void;
}

export interface Store {
  /** For statements outside a transaction. Inside one, use its `tx`: `db` would wait for ever. */
  db: Sql & Pick<Connection, 'query'>;
  /** `work` runs again after a deadlock, so it must touch nothing but the database. */
  transaction<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
  onSignal(listener: SignalListener): void;
  close(): Promise<void>;
}

function extend<Extra extends object>(sql: Sql, extra: Extra): Sql & Extra {
  return Object.assign(Object.create(sql) as Sql, extra);
}

/** Migrates the database and adds signals to its transactions. */
export async function openStore(engine: Engine, log: Logger): Promise<Store> {
  const origin = randomUUID();
  const listeners: SignalListener[] = [];

  async function deliver(signals: Signal[]): Promise<void> {
    const heard = signals.flatMap((signal) => listeners.flatMap((listen) => listen(signal) ?? []));
    await Promise.all(heard).catch((err: unknown) => log.warn({ err }, 'a signal was not handled'));
  }

  async function notifyOthers(connection: Connection, signals: Signal[]): Promise<void> {
    const payloads: string[] = [];
    for (let start = 0; start < signals.length; start += SIGNALS_PER_NOTIFICATION) {
      const part = signals.slice(start, start + SIGNALS_PER_NOTIFICATION);
      payloads.push(origin + JSON.stringify(part));
    }
    await connection.query(
      `select pg_notify('${CHANNEL}', unnest($1::text[]))`,
      [payloads],
      'notify',
    );
  }

  async function attempt<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result> {
    const signals: Signal[] = [];
    const actions: (() => void)[] = [];
    let mayHaveCommitted = false;
    try {
      return await engine.transaction(async (connection) => {
        const result = await work(
          extend(connection.sql, {
            query: connection.query,
            announce: (signal: Signal) => void signals.push(signal),
            afterCommit: (action: () => void) => void actions.push(action),
          }),
        );
        if (signals.length > 0) await notifyOthers(connection, signals);
        mayHaveCommitted = true;
        return result;
      });
    } finally {
      if (mayHaveCommitted) {
        actions.forEach((action) => action());
        // Awaited, so that whoever made a change sees it in their next read from this process.
        await deliver(signals);
      }
    }
  }

  async function transaction<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result> {
    for (let tries = 1; ; tries += 1) {
      try {
        return await attempt(work);
      } catch (error) {
        if (!isDeadlock(error) || tries === DEADLOCK_TRIES) throw error;
      }
    }
  }

  try {
    await engine.migrate();
    await refuseNewerDatabase(engine);
  } catch (error) {
    await engine.close();
    throw error;
  }
  await engine.listen(
    CHANNEL,
    (payload) => {
      if (payload.startsWith(origin)) return;
      void deliver(JSON.parse(payload.slice(origin.length)) as Signal[]);
    },
    () => void deliver([{ topic: 'gap' }]),
  );

  return {
    db: extend(engine.sql, { query: engine.query }),
    transaction,
    onSignal: (listener) => void listeners.push(listener),
    close: engine.close,
  };
}

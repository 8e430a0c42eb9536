import type { Logger } from 'pino';
import type { Config } from '../config';
import type { Store, Tx } from '../db/store';
import type { Clock } from '../ports/clock';
import type { Mail } from '../ports/mail';
import type { PaymentProvider } from '../ports/payments';
import type { PhotoProcessor } from '../ports/photos';
import type { Push } from '../ports/push';
import { openJobs, type Jobs } from './jobs';
import type { Happenings, Module } from './module';

export interface Ports {
  clock: Clock;
  payments: PaymentProvider;
  mail: Mail;
  push: Push;
  photos: PhotoProcessor;
}

/** What every service is given. */
export interface Context extends Store, Ports {
  config: Config;
  log: Logger;
  jobs: Jobs;
  /** Runs every module's reaction, inside `tx`. */
  emit<Name extends keyof Happenings>(
    tx: Tx,
    name: Name,
    happening: Happenings[Name],
  ): Promise<void>;
}

interface Parts {
  config: Config;
  log: Logger;
  store: Store;
  ports: Ports;
  modules: Module[];
}

export async function createContext({
  config,
  log,
  store,
  ports,
  modules,
}: Parts): Promise<Context> {
  const jobs = await openJobs(store, log, modules, () => ctx);
  const ctx: Context = {
    ...store,
    ...ports,
    config,
    log,
    jobs,
    emit: async (tx, name, happening) => {
      for (const { reactions } of modules) await reactions?.[name]?.(ctx, tx, happening);
    },
    close: async () => {
      await jobs.stop();
      await store.close();
    },
  };
  return ctx;
}

/** State that a module keeps in memory, made on first use and once per server. */
export function perServer<State>(create: (ctx: Context) => State): (ctx: Context) => State {
  const states = new WeakMap<Context, State>();
  return (ctx) => {
    const state = states.get(ctx) ?? create(ctx);
    states.set(ctx, state);
    return state;
  };
}

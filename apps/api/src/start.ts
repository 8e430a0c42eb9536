import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { chooseAdapters } from './adapters/choose';
import type { Config } from './config';
import { openEmbedded } from './db/embedded';
import { openPostgres } from './db/postgres';
import { openStore } from './db/store';
import { modules } from './modules';
import { claimDatabase } from './modules/system/installation';
import { createContext, type Context, type Ports } from './platform/context';
import { createLog } from './platform/log';

/** Opens and migrates the database and picks the adapters. `adapt` replaces some of them. */
export async function openContext(
  config: Config,
  adapt: (chosen: Ports) => Partial<Ports> = () => ({}),
  log = createLog(config.logLevel),
): Promise<Context> {
  const engine = config.databaseUrl
    ? openPostgres(config.databaseUrl, log)
    : await openEmbedded(config.dataDir);
  const store = await openStore(engine, log);
  try {
    await claimDatabase(store.db, config.mode);
    const chosen = await chooseAdapters(config, store);
    const ports = { ...chosen, ...adapt(chosen) };
    return await createContext({ config, log, store, ports, modules });
  } catch (error) {
    await store.close();
    throw error;
  }
}

/** Starts listening, and gives the address at which this machine reaches the server. */
export async function listen(app: FastifyInstance, config: Config): Promise<string> {
  await app.listen({ host: config.host, port: config.port });
  const { address, family, port } = app.server.address() as AddressInfo;
  const bound = family === 'IPv6' ? `[${address}]` : address;
  const url = `http://${['0.0.0.0', '[::]'].includes(bound) ? '127.0.0.1' : bound}:${port}`;
  config.publicUrl ||= url;
  return url;
}

import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

export interface PostgresCluster {
  url: string;
  /** Stops it without a checkpoint, as a crash would, and starts it again. */
  crashAndRestart(): Promise<void>;
  stop(): Promise<void>;
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

const output = (program: string, ...args: string[]): string =>
  execFileSync(program, args, { encoding: 'utf8' }).trim();

/** A throwaway PostgreSQL on loopback, from the installation that `pg_config` or PG_BIN names. */
export async function startPostgres(settings: string[] = []): Promise<PostgresCluster> {
  const bin = process.env.PG_BIN ?? output('pg_config', '--bindir');
  const folder = mkdtempSync(join(tmpdir(), 'food-rescue-pg-'));
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 && {
    uid: Number(output('id', '-u', 'nobody')),
    gid: Number(output('id', '-g', 'nobody')),
  };
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const run = (program: string, ...args: string[]): Promise<unknown> =>
    promisify(execFile)(join(bin, program), ['-D', folder, ...args], { cwd: folder, ...owner });

  const port = await freePort();
  const options = [`port=${port}`, 'listen_addresses=127.0.0.1', 'unix_socket_directories='];
  const flags = [...options, 'max_connections=200', ...settings].map((each) => `-c ${each}`);
  const start = (): Promise<unknown> =>
    run('pg_ctl', 'start', '--wait', '-l', join(folder, 'log'), '-o', flags.join(' '));
  const halt = (): Promise<unknown> => run('pg_ctl', 'stop', '--wait', '-m', 'immediate');

  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    crashAndRestart: async () => {
      await halt();
      await start();
    },
    stop: async () => {
      await halt();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import type { Site } from './given';

/** The `food-rescue` command, as arguments to Node. */
export const COMMAND = ['--import', 'tsx', fileURLToPath(new URL('../main.ts', import.meta.url))];

export interface ApiProcess extends Site {
  pid: number;
  /** Gives the exit code. SIGTERM drains; SIGKILL is a crash. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** A server in a process of its own, on the real clock. It says `running at <url>` when ready. */
export async function startApiProcess(
  env: Record<string, string>,
  nodeArguments: string[] = [...COMMAND, 'serve'],
): Promise<ApiProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    env: { PATH: process.env.PATH, PORT: '0', DEMO_SHOPS: 'no', LOG_LEVEL: 'error', ...env },
  });
  const exited = once(child, 'close') as Promise<[number | null]>;
  const lastLines: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        if (lastLines.push(line) > 50) lastLines.shift();
        const address = /running at (http:\S+)/.exec(line)?.[1];
        if (address) resolve(address);
      });
    }
    void exited.then(() => reject(new Error(`The server did not start:\n${lastLines.join('\n')}`)));
  });
  return {
    url,
    pid: child.pid ?? 0,
    clock: { now: () => new Date() },
    stop: async (signal = 'SIGTERM') => {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

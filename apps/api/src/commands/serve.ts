import type { Command } from 'commander';
import { buildApp } from '../app';
import { readConfig, type Config } from '../config';
import { demoNotice } from '../demo/notice';
import { seedDemo } from '../demo/seed';
import { keepStocked } from '../demo/stock';
import { StartError } from '../platform/start-error';
import { listen, openContext } from '../start';

// Within the ten seconds that Docker allows before it kills.
const DRAIN_MS = 8000;

function explained(error: unknown, { host, port }: Config): unknown {
  const reasons: Record<string, string> = {
    EADDRINUSE: `Port ${port} is already in use. Stop what is using it, or set PORT to another.`,
    EACCES: `This user may not listen on port ${port}. Set PORT to another.`,
    EADDRNOTAVAIL: `${host} is not an address of this machine. Set HOST to one that is.`,
  };
  const { code = '', syscall } = error as NodeJS.ErrnoException;
  const reason = syscall === 'listen' && reasons[code];
  return reason ? new StartError(reason) : error;
}

function stopRequested(): Promise<void> {
  // The handlers stay, since npm and tsx pass on a Ctrl+C that the terminal has already sent.
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => resolve());
  });
}

async function serve({ memory }: { memory?: boolean }): Promise<void> {
  const config = readConfig(process.env);
  if (memory) config.dataDir = undefined;
  console.log('Opening the database...');
  const ctx = await openContext(config);
  try {
    const branches = config.demoShops ? await seedDemo(ctx, console.log) : [];
    const app = await buildApp(ctx);
    const url = await listen(app, config);
    const stopping = stopRequested();
    ctx.jobs.start();
    const stopStocking = config.demoShops ? keepStocked(ctx, branches) : undefined;
    if (config.mode === 'demo') console.log(demoNotice(config));
    console.log(`Food Rescue is running at ${url}`);

    await stopping;
    setTimeout(() => app.server.closeAllConnections(), DRAIN_MS).unref();
    await Promise.all([app.close(), stopStocking?.()]);
  } catch (error) {
    throw explained(error, config);
  } finally {
    await ctx.close();
  }
}

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('run the API and the web app')
    .option('--memory', 'keep the embedded database in memory and forget it on exit')
    .action(serve);
}

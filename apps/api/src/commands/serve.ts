import type { Command } from 'commander';
import { buildApp } from '../app';
import { readConfig } from '../config';
import { listen, openContext } from '../start';

async function serve({ memory }: { memory?: boolean }): Promise<void> {
  const config = readConfig(process.env);
  if (memory) config.dataDir = undefined;
  const ctx = await openContext(config);
  const app = await buildApp(ctx);
  const url = await listen(app, config);
  ctx.jobs.start();
  console.log(`Food Rescue is running at ${url}`);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void app.close().then(() => ctx.close()));
  }
}

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('run the API and the web app')
    .option('--memory', 'keep the embedded database in memory and forget it on exit')
    .action(serve);
}

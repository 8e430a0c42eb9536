import type { Command } from 'commander';
import { listDueRefunds } from '../modules/payments/refunds';
import { withContext } from './with-context';

export function addMoneyCommands(program: Command): void {
  program
    .command('refunds')
    .description('List the refunds that are still owed, oldest first')
    .action(() =>
      withContext(async (ctx) => {
        const due = await listDueRefunds(ctx);
        if (due.length === 0) console.log('No refund is owed.');
        else console.table(due);
      }),
    );
}

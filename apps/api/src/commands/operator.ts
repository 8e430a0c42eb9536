import { id } from '@food-rescue/core/contract/fields';
import { InvalidArgumentError, type Command } from 'commander';
import { changeShop, listShops } from '../modules/shops/service';
import { withContext } from './with-context';

function readShopId(typed: string): string {
  if (!id.safeParse(typed).success) throw new InvalidArgumentError('Give an id from "shops list".');
  return typed.toLowerCase();
}

export function addOperatorCommands(program: Command): void {
  const shops = program.command('shops').description('list and activate shops');
  shops
    .command('list')
    .description('print every shop, pending ones first')
    .action(() =>
      withContext(async (ctx) => {
        for (const shop of await listShops(ctx.db)) {
          process.stdout.write(
            `${[shop.id, shop.status, shop.name, shop.phone, shop.address].join('\t')}\n`,
          );
        }
      }),
    );
  shops
    .command('activate')
    .description('show a shop and its listings to rescuers')
    .argument('<id>', "the shop's id", readShopId)
    .action((shopId: string) =>
      withContext(async (ctx) => {
        const shop = await ctx.transaction((tx) => changeShop(tx, shopId, { status: 'active' }));
        process.stdout.write(`${shop.name} is active.\n`);
      }),
    );
}

import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { inTurns } from '../../platform/turns';
import { ON_SALE, listings } from '../listings/tables';
import { shops } from '../shops/tables';
import { Catalogue } from './catalogue';

const RETRY_MS = 200;

// The id of the transaction that last wrote a row, which PostgreSQL keeps in any case.
const version = sql<string>`xmin::text`;
const isActive = eq(shops.status, 'active');
const isOpen = and(ON_SALE, eq(listings.status, 'open'));

/** One table's side of the catalogue. */
interface Source {
  known: Map<string, { version: string }>;
  versions(): Promise<{ id: string; version: string }[]>;
  reread(ids: string[]): Promise<void>;
}

function sourcesOf({ db }: Context, catalogue: Catalogue): Record<'shop' | 'listing', Source> {
  const isAsked = sql`id = any(${sql.placeholder('ids')}::uuid[])`;
  const readShops = db
    .select({ row: shops, version })
    .from(shops)
    .where(isAsked)
    .prepare('catalogue shops');
  const readListings = db
    .select({ row: listings, version })
    .from(listings)
    .where(isAsked)
    .prepare('catalogue listings');
  return {
    shop: {
      known: catalogue.stalls,
      versions: () => db.select({ id: shops.id, version }).from(shops).where(isActive),
      reread: async (ids) => {
        for (const { row, version } of await readShops.execute({ ids })) {
          if (row.status === 'active') catalogue.putShop(row, version);
          else catalogue.removeShop(row.id);
        }
      },
    },
    listing: {
      known: catalogue.offers,
      versions: () => db.select({ id: listings.id, version }).from(listings).where(isOpen),
      reread: async (ids) => {
        for (const { row, version } of await readListings.execute({ ids })) {
          if (row.status === 'open') catalogue.putListing(row, version);
          else catalogue.removeListing(row.id);
        }
      },
    },
  };
}

/** Loads the catalogue and keeps it current. `stop` ends its retries. */
export async function followCatalogue(
  ctx: Context,
): Promise<{ catalogue: Catalogue; stop(): void }> {
  const catalogue = new Catalogue();
  const sources = sourcesOf(ctx, catalogue);
  let retry: NodeJS.Timeout | undefined;
  let isStopped = false;

  // One read of a table at a time, so that an older answer never overwrites a newer one.
  const reread = inTurns(async (table, ids: string[]) => {
    await sources[table as keyof typeof sources].reread(ids);
    return [];
  });

  /** Reads what differs, which after a lost connection is little. */
  async function catchUp(): Promise<void> {
    for (const [table, { known, versions }] of Object.entries(sources)) {
      const stale = new Set(known.keys());
      for (const { id, version } of await versions()) {
        if (known.get(id)?.version === version) stale.delete(id);
        else stale.add(id);
      }
      await Promise.all([...stale].map((id) => reread(table, id)));
    }
  }

  async function follow(reading: Promise<unknown>): Promise<void> {
    await reading.catch((err: unknown) => {
      if (isStopped || retry) return;
      ctx.log.warn({ err }, 'nearby listings could not be refreshed; trying again');
      retry = setTimeout(() => {
        retry = undefined;
        void follow(catchUp());
      }, RETRY_MS);
    });
  }

  ctx.onSignal((signal) => {
    if (signal.topic === 'listing') return follow(reread('listing', signal.listingId));
    if (signal.topic === 'shop') return follow(reread('shop', signal.shopId));
    if (signal.topic === 'gap') return follow(catchUp());
  });
  await catchUp();
  return {
    catalogue,
    stop: () => {
      isStopped = true;
      clearTimeout(retry);
    },
  };
}

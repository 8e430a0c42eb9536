import { DAY_MS, MINUTE_MS, SECOND_MS } from '@food-rescue/core/rules/japan-time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  QueryClient,
  dehydrate,
  hydrate,
  type DehydratedState,
  type Query,
} from '@tanstack/react-query';
import { isApiError, isWorthRetrying } from '@/lib/api/errors';
import { accountKey, currentUserId } from '@/stores/session';
import { keys } from './keys';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist` keeps a query's data on the phone: for two weeks unused, or `always`. */
    queryMeta: { persist?: true | 'always' };
  }
}

const KEPT_MS = 14 * DAY_MS;
const SAVE_DELAY_MS = 300;

/** Step N turns format N + 1 into the next. Add one whenever the shape of saved data changes. */
const MIGRATIONS: ((saved: DehydratedState) => DehydratedState)[] = [];

interface SavedCache {
  format: number;
  state: DehydratedState;
}

function isWorthKeeping({ meta, state }: Query): boolean {
  if (!meta?.persist || state.data === undefined) return false;
  // A paid ticket is kept whatever the phone's clock says about its age.
  const paid = (state.data as { status?: unknown } | null)?.status === 'paid';
  return meta.persist === 'always' || paid || Date.now() - state.dataUpdatedAt < KEPT_MS;
}

function createClient(): QueryClient {
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 10 * SECOND_MS,
        // Saved data must outlive the screen that fetched it.
        gcTime: Infinity,
        // A timeout has had its 15 seconds; the user is offered the retry.
        retry: (failures, error) =>
          failures < 1 && isWorthRetrying(error) && !isApiError(error, 'timeout'),
      },
      // Offline, a write fails at once instead of happening later by surprise.
      mutations: { networkMode: 'always' },
    },
  });
  client.setQueryDefaults(keys.listings, { gcTime: 5 * MINUTE_MS });
  client.setQueryDefaults(keys.me, { meta: { persist: 'always' } });
  client.setQueryDefaults(['reservation'], { meta: { persist: true } });
  return client;
}

export interface AccountCache {
  userId: string | undefined;
  client: QueryClient;
  restored: Promise<void>;
  save: () => Promise<void>;
}

function openCache(userId: string | undefined): AccountCache {
  const client = createClient();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function restore(): Promise<void> {
    const text = userId && (await AsyncStorage.getItem(accountKey(userId, 'queries')));
    if (!text) return;
    const { format, state } = JSON.parse(text) as SavedCache;
    hydrate(
      client,
      MIGRATIONS.slice(format - 1).reduce((saved, step) => step(saved), state),
    );
  }
  // An unreadable cache costs a fetch; it must not keep the app from starting.
  const restored = restore().catch(console.warn);

  async function save(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    await restored;
    if (!userId || userId !== currentUserId()) return;
    const state = dehydrate(client, {
      shouldDehydrateQuery: isWorthKeeping,
      shouldDehydrateMutation: () => false,
    });
    for (const query of state.queries) {
      // The data outlives a failed refresh, and is checked again at the next launch.
      query.state = {
        ...query.state,
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      };
    }
    const saved: SavedCache = { format: MIGRATIONS.length + 1, state };
    await AsyncStorage.setItem(accountKey(userId, 'queries'), JSON.stringify(saved));
  }

  client.getQueryCache().subscribe((event) => {
    const changed =
      event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success');
    if (changed && event.query.meta?.persist) {
      timer ??= setTimeout(() => void save().catch(console.warn), SAVE_DELAY_MS);
    }
  });
  return { userId, client, restored, save };
}

let open: AccountCache | undefined;

/** The signed-in account's cache. Each account gets its own, so no answer reaches another. */
export function accountCache(): AccountCache {
  const userId = currentUserId();
  if (!open || open.userId !== userId) open = openCache(userId);
  return open;
}

/** Writes the persisted queries to the phone now, rather than in a moment. */
export function saveCacheNow(): Promise<void> {
  return accountCache().save();
}

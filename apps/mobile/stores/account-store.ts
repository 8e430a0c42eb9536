import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { accountKey, currentUserId, onAccountChange } from './session';

export type AccountStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Resolves once the saved state is in; await it before changing the state from a start-up effect. */
  loaded: () => Promise<void>;
  /** Resolves once the latest change is on disk, and rejects if it could not be written. */
  saved: () => Promise<void>;
};

/** A store of plain data that is saved for the signed-in account and, by default, wiped with its session. */
export function accountStore<State extends object>(
  name: string,
  initial: State,
  keyOf: (userId: string, name: string) => string = accountKey,
): AccountStore<State> {
  const store = create<State>(() => initial);
  let owner: string | undefined;
  let saving = Promise.resolve();

  async function load(userId: string | undefined): Promise<void> {
    owner = undefined;
    store.setState(initial, true);
    if (!userId) return;
    const saved = await AsyncStorage.getItem(keyOf(userId, name));
    if (userId !== currentUserId()) return;
    if (saved) store.setState(JSON.parse(saved) as Partial<State>);
    owner = userId;
  }

  let loading = load(currentUserId());
  onAccountChange((userId) => {
    loading = load(userId);
  });
  store.subscribe((state) => {
    if (owner) saving = AsyncStorage.setItem(keyOf(owner, name), JSON.stringify(state));
  });
  return Object.assign(store, { loaded: () => loading, saved: () => saving });
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { secrets } from '@/lib/device/secrets';

const SECRET_KEY = 'session';

export interface Session {
  token: string;
  userId: string;
}

export const useSession = create<{ session: Session | null }>(() => ({ session: null }));

/** The AsyncStorage key for one account's data. All such keys go when its session ends. */
export function accountKey(userId: string, name: string): string {
  return `account/${userId}/${name}`;
}

export function currentUserId(): string | undefined {
  return useSession.getState().session?.userId;
}

/** Calls back with the new account's id, or with none after a sign-out or a 401. */
export function onAccountChange(listener: (userId: string | undefined) => void): () => void {
  return useSession.subscribe(({ session }, before) => {
    if (session?.userId !== before.session?.userId) listener(session?.userId);
  });
}

export async function restoreSession(): Promise<void> {
  const saved = await secrets.read(SECRET_KEY);
  useSession.setState({ session: saved ? (JSON.parse(saved) as Session) : null });
}

export async function startSession(session: Session): Promise<void> {
  if (currentUserId() !== session.userId) await endSession();
  await secrets.write(SECRET_KEY, JSON.stringify(session));
  useSession.setState({ session });
}

/** Forgets the session and everything that its account kept on this phone. */
export async function endSession(): Promise<void> {
  const userId = currentUserId();
  if (!userId) return;
  useSession.setState({ session: null });
  await secrets.remove(SECRET_KEY);
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(accountKey(userId, ''))));
}

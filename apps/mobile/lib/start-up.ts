import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { loadLinkedScreen } from '@/navigation/linking';
import { navigationRef } from '@/navigation/root-ref';
import { useWhereabouts } from '@/stores/filters';
import { restoreLanguage } from '@/stores/language';
import { restoreSession, useSession, type Session } from '@/stores/session';
import { restoreClock } from './clock';
import { watchConnectivity } from './device/connectivity';
import { accountCache } from './queries/cache';

interface OpenAccount {
  session: Session | null;
  client: QueryClient;
}

/** Null until the language, the session and that account's saved data have been read. */
export function useStartUp(): OpenAccount | null {
  const [account, setAccount] = useState<OpenAccount | null>(null);

  useEffect(() => {
    async function openAccount(): Promise<void> {
      const { session } = useSession.getState();
      const { client, restored } = accountCache();
      await Promise.all([restored, useWhereabouts.loaded().catch(console.warn)]);
      if (session === useSession.getState().session) setAccount({ session, client });
    }

    let stop: (() => void) | undefined;
    watchConnectivity();
    void Promise.allSettled([restoreSession(), restoreLanguage(), restoreClock(), loadLinkedScreen()]).then(() => {
      stop = useSession.subscribe(({ session }) => {
        // The next person to sign in starts at Home, not among the last one's screens.
        if (!session && navigationRef.isReady())
          navigationRef.resetRoot({ routes: [{ name: 'Tabs' }] });
        void openAccount();
      });
      return openAccount();
    });
    return () => stop?.();
  }, []);

  return account;
}

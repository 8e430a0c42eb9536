import type { Me } from '@food-rescue/core/contract/accounts';
import type { ServerConfig } from '@food-rescue/core/contract/system';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { call } from '@/lib/api/client';
import { endSession, useSession } from '@/stores/session';
import { keys } from './keys';

export function useMe(): UseQueryResult<Me> {
  const enabled = useSession((state) => state.session !== null);
  return useQuery({ queryKey: keys.me, queryFn: () => call('GET /me'), enabled });
}

export function useServerConfig(): UseQueryResult<ServerConfig> {
  return useQuery({
    queryKey: ['config'],
    queryFn: () => call('GET /config'),
    meta: { persist: 'always' },
  });
}

/** Signs out on this phone at once, even when the server cannot be told. */
export async function signOut(): Promise<void> {
  void call('POST /auth/sign-out').catch(() => undefined);
  await endSession();
}

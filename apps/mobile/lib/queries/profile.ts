import type { Me } from '@food-rescue/core/contract/accounts';
import type { Sent } from '@food-rescue/core/contract/endpoints';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { call } from '@/lib/api/client';
import { endSession } from '@/stores/session';
import { keys } from './keys';

export function useChangeProfile(): UseMutationResult<Me, Error, Sent<'PATCH /me', 'body'>> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body) => call('PATCH /me', { body }),
    onSuccess: (me) => void client.setQueryData(keys.me, me),
  });
}

export async function setPassword(password: string): Promise<void> {
  await call('PUT /me/password', { body: { password } });
}

export async function deleteAccount(): Promise<void> {
  await call('DELETE /account');
  await endSession();
}

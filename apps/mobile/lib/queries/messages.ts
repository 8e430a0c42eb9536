import type { Message } from '@food-rescue/core/contract/messages';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { call } from '@/lib/api/client';
import { keys } from './keys';

export async function fetchMessages(): Promise<Message[]> {
  return (await call('GET /notifications')).items;
}

export function useMessages(): UseQueryResult<Message[]> {
  return useQuery({ queryKey: keys.messages, queryFn: fetchMessages, staleTime: 0 });
}

import type { ImpactTotals } from '@food-rescue/core/contract/impact';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { call } from '@/lib/api/client';
import { keys } from './keys';

export function useMyImpact(): UseQueryResult<ImpactTotals> {
  return useQuery({
    queryKey: [...keys.reservations, 'impact'],
    queryFn: () => call('GET /me/impact'),
    meta: { persist: true },
  });
}

import type { Order } from '@food-rescue/core/contract/counter';
import { useMutation, useQuery, useQueryClient, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { call } from '@/lib/api/client';
import { keys } from './keys';

/** Kept on the phone, since the counter checks codes against them when offline. */
export function useOrders(shopId: string): UseQueryResult<Order[]> {
  return useQuery({
    queryKey: [...keys.shop(shopId), 'orders'],
    queryFn: async () => (await call('GET /shops/:id/orders', { params: { id: shopId } })).items,
    meta: { persist: true },
  });
}

export function useMarkNoShow(id: string, orderId: string): UseMutationResult<unknown, Error, void> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => call('POST /shops/:id/orders/:orderId/no-show', { params: { id, orderId } }),
    onSuccess: () => client.invalidateQueries({ queryKey: keys.shop(id) }),
  });
}

export function useCancelOrder(id: string, orderId: string): UseMutationResult<unknown, Error, string> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (reason: string) =>
      call('POST /shops/:id/orders/:orderId/cancel', { params: { id, orderId }, body: { reason } }),
    onSuccess: () => client.invalidateQueries({ queryKey: keys.shop(id) }),
  });
}

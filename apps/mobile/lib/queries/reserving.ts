import type { Reservation } from '@food-rescue/core/contract/reservations';
import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { call } from '@/lib/api/client';
import { useIdempotencyKey } from '@/lib/api/idempotency';
import { keys } from './keys';
import { paged, uniqueItems, type PagedQuery } from './paging';
import { keepReservation } from './reservations';

interface Order {
  listingId: string;
  quantity: number;
  pickupAt: string;
}

/** Holds food. Until the server has answered an order, sending it again holds no more. */
export function useReserve(): UseMutationResult<Reservation, Error, Order> {
  const client = useQueryClient();
  const idempotency = useIdempotencyKey();
  return useMutation({
    mutationFn: (body: Order) =>
      call('POST /reservations', { body, headers: idempotency.headersFor(body) }),
    onSuccess: (reservation) => keepReservation(client, reservation),
    onSettled: (_held, error) => idempotency.ended(error),
    onError: (_error, { listingId }) => {
      void client.invalidateQueries({ queryKey: keys.listing(listingId) });
      void client.invalidateQueries({ queryKey: keys.listings });
    },
  });
}

export function useCancelReservation(id: string): UseMutationResult<Reservation, Error, void> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => call('POST /reservations/:id/cancel', { params: { id } }),
    onSuccess: (reservation) => keepReservation(client, reservation),
  });
}

/** Past rescues, latest first. */
export function useRescueHistory(): PagedQuery<Reservation> {
  const result = useInfiniteQuery({
    queryKey: [...keys.reservations, 'history'],
    queryFn: ({ pageParam }) =>
      call('GET /reservations', { query: { scope: 'history', cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
  return paged(result, result.data && uniqueItems(result.data.pages));
}

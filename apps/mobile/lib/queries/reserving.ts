import type { Reservation } from '@food-rescue/core/contract/reservations';
import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { call } from '@/lib/api/client';
import { isWorthRetrying } from '@/lib/api/errors';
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
  const unanswered = useRef<{ order: string; key: string }>(undefined);
  return useMutation({
    mutationFn: (body: Order) => {
      const order = JSON.stringify(body);
      if (unanswered.current?.order !== order) unanswered.current = { order, key: randomUUID() };
      return call('POST /reservations', {
        body,
        headers: { 'idempotency-key': unanswered.current.key },
      });
    },
    onSuccess: async (reservation) => {
      await keepReservation(client, reservation);
      unanswered.current = undefined;
    },
    onError: (error, { listingId }) => {
      if (!isWorthRetrying(error)) unanswered.current = undefined;
      void client.invalidateQueries({ queryKey: keys.listing(listingId) });
      void client.invalidateQueries({ queryKey: keys.listings });
    },
  });
}

export function useLetGoOfHold(id: string): UseMutationResult<Reservation, Error, void> {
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

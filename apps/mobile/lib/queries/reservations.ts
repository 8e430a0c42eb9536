import type { Reservation } from '@food-rescue/core/contract/reservations';
import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { call } from '@/lib/api/client';
import { saveCacheNow } from './cache';
import { keys } from './keys';

/** One reservation. It is kept on the phone, so a ticket opens with no network. */
export function useReservation(id: string): UseQueryResult<Reservation> {
  return useQuery({
    queryKey: keys.reservation(id),
    queryFn: () => call('GET /reservations/:id', { params: { id } }),
  });
}

/** Takes in a reservation that a write answered with, and resolves once it is on disk. */
export async function keepReservation(
  client: QueryClient,
  reservation: Reservation,
): Promise<void> {
  const queryKey = keys.reservation(reservation.id);
  await client.cancelQueries({ queryKey, exact: true });
  client.setQueryData(queryKey, reservation);
  client.setQueryData<Reservation[]>(UPCOMING_KEY, (upcoming) => {
    const others = upcoming?.filter(({ id }) => id !== reservation.id) ?? [];
    const open = reservation.status === 'held' || reservation.status === 'paid';
    return open
      ? [...others, reservation].sort((a, b) => a.pickupAt.localeCompare(b.pickupAt))
      : others;
  });
  for (const changed of [keys.reservations, keys.listings, keys.listing(reservation.listingId)]) {
    void client.invalidateQueries({ queryKey: changed });
  }
  // A full disk must not turn a payment that worked into an error.
  await saveCacheNow().catch(console.warn);
}

const UPCOMING_KEY = [...keys.reservations, 'upcoming'];

async function fetchUpcoming(client: QueryClient): Promise<Reservation[]> {
  const askedAt = Date.now();
  const upcoming: Reservation[] = [];
  let cursor: string | undefined;
  do {
    const page = await call('GET /reservations', { query: { scope: 'upcoming', cursor } });
    upcoming.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);

  const isNewer = (id: string): boolean =>
    (client.getQueryState(keys.reservation(id))?.dataUpdatedAt ?? 0) > askedAt;
  for (const reservation of upcoming) {
    if (!isNewer(reservation.id))
      client.setQueryData(keys.reservation(reservation.id), reservation);
  }
  // A saved ticket that left the list was collected or cancelled, and must not go on looking valid.
  for (const { id } of client.getQueryData<Reservation[]>(UPCOMING_KEY) ?? []) {
    if (upcoming.some((reservation) => reservation.id === id) || isNewer(id)) continue;
    void client.prefetchQuery({
      queryKey: keys.reservation(id),
      queryFn: () => call('GET /reservations/:id', { params: { id } }),
      staleTime: 0,
    });
  }
  return upcoming;
}

/** Held and paid reservations, soonest first. Fetching them saves each one's ticket too. */
export function useUpcomingReservations(): UseQueryResult<Reservation[]> {
  const client = useQueryClient();
  return useQuery({
    queryKey: UPCOMING_KEY,
    queryFn: () => fetchUpcoming(client),
    meta: { persist: 'always' },
  });
}

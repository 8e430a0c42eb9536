import type { Listing } from '@food-rescue/core/contract/listings';
import type { NearbyListing } from '@food-rescue/core/contract/nearby';
import { MINUTE_MS } from '@food-rescue/core/rules/japan-time';
import { hasSlotLeft } from '@food-rescue/core/rules/slots';
import { useIsFocused } from '@react-navigation/native';
import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { call } from '@/lib/api/client';
import { useNow } from '@/lib/clock';
import { searchSaved } from '@/lib/saved-listings';
import { useNearbyQuery, type NearbyQuery } from '@/stores/filters';
import { keys } from './keys';
import { useWatchedListing } from './live';
import { paged, uniqueItems, type Page, type PagedQuery } from './paging';

const NEARBY_KEY = [...keys.listings, 'nearby'];
const SAVED_KEY = ['saved-listings'];
const MOST_SAVED = 120;

/** The listings last seen around the user, kept on the phone. */
export function useSavedListings(): NearbyListing[] | undefined {
  return useQuery<NearbyListing[]>({
    queryKey: SAVED_KEY,
    queryFn: skipToken,
    meta: { persist: true },
  }).data;
}

async function fetchNearby(
  client: QueryClient,
  query: NearbyQuery & { q?: string; cursor?: string },
): Promise<Page<NearbyListing>> {
  const page = await call('GET /listings', { query });
  const saved = client.getQueryData<NearbyListing[]>(SAVED_KEY) ?? [];
  // Only the start of an unfiltered search speaks for everything nearby; the rest add to it.
  const startsAfresh = !(
    query.cursor ||
    query.q ||
    query.category ||
    query.badge ||
    query.pickupNow
  );
  const fetched = new Set(page.items.map(({ id }) => id));
  const kept = startsAfresh ? [] : saved.filter(({ id }) => !fetched.has(id));
  if (kept.length < MOST_SAVED) client.setQueryData(SAVED_KEY, [...kept, ...page.items]);
  return page;
}

/**
 * Nearby listings for the current origin and filters, and for the words `q` if given. Without
 * words, saved listings stand in until the server answers.
 */
export function useNearbyListings(q?: string): PagedQuery<NearbyListing> {
  const client = useQueryClient();
  const query = useNearbyQuery();
  const saved = useSavedListings();
  const now = useNow(MINUTE_MS);
  const result = useInfiniteQuery({
    queryKey: [...NEARBY_KEY, query, q],
    queryFn: query
      ? ({ pageParam }) => fetchNearby(client, { ...query, q, cursor: pageParam })
      : skipToken,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    subscribed: useIsFocused(),
    // A refresh fetches every page again, so a long list is left to the user's pull.
    refetchInterval: ({ state }) => (state.data?.pages.length ?? 0) <= 2 && MINUTE_MS,
  });

  const pages = result.data?.pages;
  const fetched = useMemo(
    () => pages && uniqueItems(pages).filter((listing) => hasSlotLeft(listing, now)),
    [pages, now],
  );
  const standIn = !fetched && !q && query && saved ? searchSaved(saved, query, now) : [];
  return paged(result, fetched ?? (standIn.length > 0 ? standIn : undefined));
}

function findSeenListing(client: QueryClient, id: string): Listing | undefined {
  const lists = client.getQueriesData<InfiniteData<Page<NearbyListing>>>({ queryKey: NEARBY_KEY });
  const seen = lists.flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? []);
  const saved = client.getQueryData<NearbyListing[]>(SAVED_KEY) ?? [];
  return [...saved, ...seen].find((listing) => listing.id === id);
}

/** One listing with live stock. It opens at once, and offline, from the card that led to it. */
export function useListing(id: string): UseQueryResult<Listing> {
  const client = useQueryClient();
  const focused = useIsFocused();
  useWatchedListing(focused ? id : null);
  return useQuery({
    queryKey: keys.listing(id),
    queryFn: () => call('GET /listings/:id', { params: { id } }),
    initialData: () => findSeenListing(client, id),
    staleTime: 0,
    gcTime: 5 * MINUTE_MS,
    subscribed: focused,
  });
}

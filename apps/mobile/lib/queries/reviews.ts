import type { Sent } from '@food-rescue/core/contract/endpoints';
import type { Listing } from '@food-rescue/core/contract/listings';
import type { PostedReview, Reputation, Review } from '@food-rescue/core/contract/reviews';
import type { Shop } from '@food-rescue/core/contract/shops';
import type { Badge } from '@food-rescue/core/rules/ratings';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { call } from '@/lib/api/client';
import { keys } from './keys';
import { paged, uniqueItems, type PagedQuery } from './paging';

export function useShopPage(id: string): UseQueryResult<{ shop: Shop; listings: Listing[] }> {
  return useQuery({
    queryKey: [...keys.shop(id), 'page'],
    queryFn: async () => {
      const [shop, { items }] = await Promise.all([
        call('GET /shops/:id', { params: { id } }),
        call('GET /shops/:id/listings', { params: { id } }),
      ]);
      return { shop, listings: items };
    },
  });
}

export function useReputation(id: string): UseQueryResult<Reputation> {
  return useQuery({
    queryKey: [...keys.shop(id), 'reputation'],
    queryFn: () => call('GET /shops/:id/reputation', { params: { id } }),
  });
}

export function useReviews(id: string, tag?: Badge): PagedQuery<Review> & { hasMore: boolean } {
  const result = useInfiniteQuery({
    queryKey: [...keys.shop(id), 'reviews', tag],
    queryFn: ({ pageParam }) =>
      call('GET /shops/:id/reviews', { params: { id }, query: { tag, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
  const reviews = result.data && uniqueItems(result.data.pages);
  return { ...paged(result, reviews), hasMore: result.hasNextPage };
}

export function useRefreshShop(id: string): () => Promise<void> {
  const client = useQueryClient();
  return () => client.invalidateQueries({ queryKey: keys.shop(id) });
}

export function useSendReview(
  id: string,
  shopId: string,
): UseMutationResult<PostedReview, Error, Sent<'POST /reservations/:id/review', 'body'>> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body) => call('POST /reservations/:id/review', { params: { id }, body }),
    // Also after a failure, since the review may have arrived and only its answer been lost.
    onSettled: () => {
      for (const queryKey of [
        keys.reservation(id),
        keys.reservations,
        keys.shop(shopId),
        keys.listings,
      ]) {
        void client.invalidateQueries({ queryKey });
      }
    },
  });
}

export async function reportReview(id: string): Promise<void> {
  await call('POST /reviews/:id/report', { params: { id } });
}

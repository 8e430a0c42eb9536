import type { Sent } from '@food-rescue/core/contract/endpoints';
import type { Listing } from '@food-rescue/core/contract/listings';
import type { Shop } from '@food-rescue/core/contract/shops';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { call } from '@/lib/api/client';
import type { ListingBody } from '@/lib/listing-entries';
import { chooseShop } from '@/stores/current-shop';
import { keys } from './keys';

export type ShopBody = Sent<'POST /shops', 'body'>;

const UPLOAD_TIMEOUT_MS = 120_000;

const ownListingsKey = (shopId: string): string[] => [...keys.shop(shopId), 'own-listings'];

export function useOwnListings(id: string): UseQueryResult<Listing[]> {
  return useQuery({
    queryKey: ownListingsKey(id),
    queryFn: async () => (await call('GET /shops/:id/own-listings', { params: { id } })).items,
  });
}

export function useShopProfile(id: string): UseQueryResult<Shop> {
  return useQuery({
    queryKey: [...keys.shop(id), 'profile'],
    queryFn: () => call('GET /shops/:id', { params: { id } }),
    // A form starts from this once, so it must not start from an old copy.
    gcTime: 0,
  });
}

function useListingChange<Input>(
  mutationFn: (input: Input) => Promise<Listing>,
): UseMutationResult<Listing, Error, Input> {
  const client = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: ({ shopId }) => client.invalidateQueries({ queryKey: keys.shop(shopId) }),
  });
}

export function useSaveListing(
  shopId: string,
  id?: string,
): UseMutationResult<Listing, Error, ListingBody> {
  return useListingChange((body: ListingBody) =>
    id
      ? call('PUT /listings/:id', { params: { id }, body })
      : call('POST /shops/:id/listings', { params: { id: shopId }, body }),
  );
}

export function useAdjustStock(id: string): UseMutationResult<Listing, Error, number> {
  return useListingChange((by: number) =>
    call('POST /listings/:id/stock', { params: { id }, body: { by } }),
  );
}

export function useWithdrawListing(): UseMutationResult<Listing, Error, string> {
  return useListingChange((id: string) => call('POST /listings/:id/withdraw', { params: { id } }));
}

export function useSaveShop(id?: string): UseMutationResult<Shop, Error, ShopBody> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body: ShopBody) =>
      id ? call('PUT /shops/:id', { params: { id }, body }) : call('POST /shops', { body }),
    onSuccess: async (shop) => {
      chooseShop(shop.id);
      await client.invalidateQueries({ queryKey: keys.shop(shop.id) });
      await client.invalidateQueries({ queryKey: keys.me });
    },
  });
}

export async function uploadPhoto(base64: string): Promise<string> {
  return (await call('POST /photos', { body: { base64 }, timeoutMs: UPLOAD_TIMEOUT_MS })).url;
}

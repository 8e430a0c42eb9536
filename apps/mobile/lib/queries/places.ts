import type { ShopPin } from '@food-rescue/core/contract/nearby';
import type { LocatedAddress, Place } from '@food-rescue/core/contract/places';
import { MINUTE_MS } from '@food-rescue/core/rules/japan-time';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { call } from '@/lib/api/client';
import { loadGeoPack } from '@/lib/device/geo-pack';
import type { GeoPack } from '@/lib/map/pack';
import { useNearbyQuery } from '@/stores/filters';
import { keys } from './keys';

const UNCHANGING = { staleTime: Infinity, gcTime: 10 * MINUTE_MS };

export function useGeoPack(): UseQueryResult<GeoPack> {
  return useQuery({
    queryKey: ['geo-pack'],
    queryFn: loadGeoPack,
    networkMode: 'always',
    ...UNCHANGING,
  });
}

/** Every shop in the radius with food that passes the filters. */
export function useShopPins(): UseQueryResult<ShopPin[]> {
  const query = useNearbyQuery();
  return useQuery({
    queryKey: [...keys.listings, 'pins', query],
    queryFn: query
      ? async ({ signal }) => (await call('GET /pins', { query, signal })).items
      : skipToken,
    placeholderData: keepPreviousData,
  });
}

export function usePlaceSuggestions(q: string): UseQueryResult<Place[]> {
  return useQuery({
    queryKey: ['places', q],
    queryFn: q
      ? async ({ signal }) => (await call('GET /places', { query: { q }, signal })).items
      : skipToken,
    placeholderData: keepPreviousData,
    ...UNCHANGING,
  });
}

export function useLocatedAddress(address: string): UseQueryResult<LocatedAddress> {
  return useQuery({
    queryKey: ['geocode', address],
    queryFn: address
      ? ({ signal }) => call('GET /geocode', { query: { address }, signal })
      : skipToken,
    networkMode: 'always',
    ...UNCHANGING,
  });
}

import { DEFAULT_RADIUS_KM, type Point, type RadiusKm } from '@food-rescue/core/rules/distance';
import type { Category } from '@food-rescue/core/rules/listings';
import type { Badge } from '@food-rescue/core/rules/ratings';
import { create } from 'zustand';
import { accountStore } from './account-store';
import { onAccountChange } from './session';

export interface ChosenArea extends Point {
  name: string;
}

interface Whereabouts {
  /** The phone's last known position. */
  position: Point | null;
  /** A station or area chosen by name; it stands in for the position. */
  area: ChosenArea | null;
  radius: RadiusKm;
}

/** Where to look. It is remembered between launches. */
export const useWhereabouts = accountStore<Whereabouts>('whereabouts', {
  position: null,
  area: null,
  radius: DEFAULT_RADIUS_KM,
});

interface Filters {
  category: Category | undefined;
  pickupNow: boolean;
  badge: Badge | undefined;
}

const NO_FILTERS: Filters = { category: undefined, pickupNow: false, badge: undefined };

/** What to look for. Each launch starts with none, so yesterday's choice hides nothing. */
export const useFilters = create<Filters>(() => NO_FILTERS);

export function clearFilters(): void {
  useFilters.setState(NO_FILTERS);
}
onAccountChange(clearFilters);

export function chooseArea({ name, lat, lng }: ChosenArea): void {
  useWhereabouts.setState({ area: { name, lat, lng } });
}

/** The centre of the search; null until the user has given a position or an area. */
export function useOrigin(): Point | null {
  return useWhereabouts((state) => state.area ?? state.position);
}

export interface NearbyQuery extends Point {
  radius: RadiusKm;
  category?: Category;
  pickupNow?: true;
  badge?: Badge;
}

/** The origin, radius and filters as the query of `GET /listings` and `GET /pins`. */
export function useNearbyQuery(): NearbyQuery | null {
  const origin = useOrigin();
  const radius = useWhereabouts((state) => state.radius);
  const { category, pickupNow, badge } = useFilters();
  return (
    origin && {
      lat: origin.lat,
      lng: origin.lng,
      radius,
      category,
      pickupNow: pickupNow || undefined,
      badge,
    }
  );
}

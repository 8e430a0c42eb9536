export interface Point {
  lat: number;
  lng: number;
}

export const RADII_KM = [1, 3, 5] as const;
export type RadiusKm = (typeof RADII_KM)[number];
export const DEFAULT_RADIUS_KM: RadiusKm = 3;

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** A box around every Japanese island, from Yonaguni to Minamitorishima. */
export const JAPAN_BOUNDS = { south: 20, north: 46, west: 122, east: 154 } as const;

export function isInJapanBounds({ lat, lng }: Point): boolean {
  const { south, north, west, east } = JAPAN_BOUNDS;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

/** Great-circle distance. */
export function metresBetween(from: Point, to: Point): number {
  const halfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const halfLng = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const shrink = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = halfLat * halfLat + shrink * halfLng * halfLng;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

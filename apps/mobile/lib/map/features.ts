import type { ShopPin } from '@food-rescue/core/contract/nearby';
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, type Point } from '@food-rescue/core/rules/distance';
import type { Feature, FeatureCollection, GeoJsonProperties } from 'geojson';
import { formatYen } from '@/lib/i18n/format';

export type LngLat = [lng: number, lat: number];
export type Bounds = [west: number, south: number, east: number, north: number];

const CIRCLE_CORNERS = 72;

export const NO_FEATURES: FeatureCollection = { type: 'FeatureCollection', features: [] };

export function toLngLat({ lat, lng }: Point): LngLat {
  return [lng, lat];
}

function pointAt(point: Point, properties: GeoJsonProperties): Feature {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: toLngLat(point) }, properties };
}

function degreesAround({ lat }: Point, km: number): Point {
  const north = (km * 1000) / EARTH_RADIUS_M / RADIANS_PER_DEGREE;
  return { lat: north, lng: north / Math.cos(lat * RADIANS_PER_DEGREE) };
}

export function boundsAround(centre: Point, km: number): Bounds {
  const { lat, lng } = degreesAround(centre, km);
  return [centre.lng - lng, centre.lat - lat, centre.lng + lng, centre.lat + lat];
}

/** The search radius and its centre. */
export function surroundingsOf(centre: Point, km: number): FeatureCollection {
  const reach = degreesAround(centre, km);
  const ring = Array.from({ length: CIRCLE_CORNERS + 1 }, (_, corner) => {
    const angle = ((corner % CIRCLE_CORNERS) / CIRCLE_CORNERS) * 2 * Math.PI;
    return [centre.lng + reach.lng * Math.cos(angle), centre.lat + reach.lat * Math.sin(angle)];
  });
  const circle: Feature = {
    type: 'Feature',
    geometry: { type: 'Polygon', coordinates: [ring] },
    properties: { radius: km },
  };
  return { ...NO_FEATURES, features: [circle, pointAt(centre, {})] };
}

export function shopFeatures(pins: ShopPin[], chosenShopId: string | undefined): FeatureCollection {
  const features = pins.map(({ shopId, rescuePriceYen, ...point }) =>
    pointAt(point, { shopId, price: formatYen(rescuePriceYen), chosen: shopId === chosenShopId }),
  );
  return { ...NO_FEATURES, features };
}

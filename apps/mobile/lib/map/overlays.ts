// What the app draws over the base map: the search radius, its centre, and shops.
import { MAP_FONT } from '@food-rescue/core/rules/geo-pack';
import type {
  CircleLayerSpecification,
  ExpressionSpecification as Expression,
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { mapColors } from '@/theme/map-colors';

export const ZOOMS = { least: 7, most: 18, street: 15.5, stations: 13 } as const;

/** Shops in one building stay a cluster at every zoom, so none hides behind another. */
export const CLUSTERING = {
  cluster: true,
  clusterRadius: 56,
  clusterMaxZoom: ZOOMS.most,
  maxzoom: ZOOMS.most + 1,
};

/** A signed distance field, so that the style colours it. */
export const PRICE_PILL = 'price-pill';
const PILL_CHARACTERS = 6;

const IS_CLUSTER: Expression = ['has', 'point_count'];

function dot(radius: Expression | number, color: string): CircleLayerSpecification['paint'] {
  return {
    'circle-radius': radius,
    'circle-color': color,
    'circle-stroke-color': mapColors.onPin,
    'circle-stroke-width': 2.5,
  };
}

function caption(text: Expression): SymbolLayerSpecification['layout'] {
  return {
    'text-field': text,
    'text-font': [MAP_FONT],
    'text-size': 14,
    'text-allow-overlap': true,
  };
}

export const SURROUNDINGS_LAYERS: LayerSpecification[] = [
  {
    id: 'radius',
    source: 'surroundings',
    type: 'fill',
    filter: ['has', 'radius'],
    paint: { 'fill-color': mapColors.radius, 'fill-opacity': 0.05 },
  },
  {
    id: 'radius-edge',
    source: 'surroundings',
    type: 'line',
    filter: ['has', 'radius'],
    paint: { 'line-color': mapColors.radius, 'line-width': 1.5, 'line-dasharray': [3, 2] },
  },
  {
    // Wider than a cluster, so that it still shows beneath one.
    id: 'origin-glow',
    source: 'surroundings',
    type: 'circle',
    filter: ['!', ['has', 'radius']],
    paint: { 'circle-radius': 34, 'circle-color': mapColors.origin, 'circle-opacity': 0.2 },
  },
  {
    id: 'origin',
    source: 'surroundings',
    type: 'circle',
    filter: ['!', ['has', 'radius']],
    paint: dot(7, mapColors.origin),
  },
];

export const SHOP_LAYERS: LayerSpecification[] = [
  {
    id: 'clusters',
    source: 'shops',
    type: 'circle',
    filter: IS_CLUSTER,
    paint: dot(['step', ['get', 'point_count'], 18, 10, 21, 100, 24], mapColors.cluster),
  },
  {
    id: 'cluster-counts',
    source: 'shops',
    type: 'symbol',
    filter: IS_CLUSTER,
    layout: caption(['to-string', ['get', 'point_count']]),
    paint: { 'text-color': mapColors.onPin },
  },
  {
    id: 'prices',
    source: 'shops',
    type: 'symbol',
    filter: ['!', IS_CLUSTER],
    layout: {
      ...caption(['get', 'price']),
      'text-size': 13,
      'icon-image': PRICE_PILL,
      'icon-size': ['*', 0.5, ['max', 1, ['/', ['length', ['get', 'price']], PILL_CHARACTERS]]],
      'icon-allow-overlap': true,
    },
    paint: {
      'text-color': mapColors.onPin,
      'icon-color': ['case', ['get', 'chosen'], mapColors.chosenPrice, mapColors.price],
      'icon-halo-color': mapColors.onPin,
      'icon-halo-width': 2,
    },
  },
];

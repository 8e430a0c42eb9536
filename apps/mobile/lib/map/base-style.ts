// The base map, for phones and the web alike. docs/geo-packs.md lists the layers of a pack.
import { MAP_FONT, type TileArchive } from '@food-rescue/core/rules/geo-pack';
import type {
  ExpressionSpecification as Expression,
  LayerSpecification as Layer,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { mapColors } from '@/theme/map-colors';
import type { GeoPack } from './pack';

type Widths = [atZoom12: number, atZoom14: number, atZoom18: number];

const ROADS: { classes: string[]; widths: Widths; color: string }[] = [
  { classes: ['service', 'pedestrian', 'path'], widths: [0.2, 0.5, 5], color: mapColors.road },
  { classes: ['minor'], widths: [0.3, 1.3, 12], color: mapColors.road },
  { classes: ['tertiary', 'secondary'], widths: [1.1, 3, 19], color: mapColors.road },
  { classes: ['primary', 'trunk', 'motorway'], widths: [1.7, 4, 22], color: mapColors.mainRoad },
];
const IN_TUNNEL: Expression = ['has', 'tunnel'];

function ofClass(...classes: string[]): Expression {
  return ['match', ['get', 'class'], classes, true, false];
}

function widening([far, middle, near]: Widths, extra = 0): Expression {
  const stops = [12, far + extra / 2, 14, middle + extra, 18, near + extra * 2];
  return ['interpolate', ['exponential', 1.6], ['zoom'], ...stops] as Expression;
}

/** Both archives have the same layers. Streets come second, and their land hides the overview. */
function layersOf(source: TileArchive, name: Expression): Layer[] {
  const from = (
    layer: string,
    variant = '',
  ): { id: string; source: string; 'source-layer': string } => ({
    id: `${source}-${layer}${variant}`,
    source,
    'source-layer': layer,
  });
  const fill = (layer: string, color: string): Layer => ({
    ...from(layer),
    type: 'fill',
    paint: { 'fill-color': color, 'fill-antialias': false },
  });
  const line = (
    layer: string,
    variant: string,
    filter: Expression,
    paint: LineLayerSpecification['paint'],
  ): Layer => ({
    ...from(layer, variant),
    type: 'line',
    filter,
    paint,
    layout: { 'line-join': 'round' },
  });
  const roads = (edge: boolean): Layer[] =>
    ROADS.map(({ classes, widths, color }) =>
      line(
        'road',
        `-${classes[0]}${edge ? '-edge' : ''}`,
        ['all', ofClass(...classes), ['!', IN_TUNNEL]],
        {
          'line-color': edge ? mapColors.roadEdge : color,
          'line-width': widening(widths, edge ? 1 : 0),
        },
      ),
    );
  const text = (
    layer: string,
    variant: string,
    shown: Pick<SymbolLayerSpecification, 'minzoom' | 'maxzoom' | 'filter'>,
    layout: SymbolLayerSpecification['layout'] = {},
  ): Layer => ({
    ...from(layer, variant),
    ...shown,
    type: 'symbol',
    layout: { 'text-field': name, 'text-font': [MAP_FONT], 'text-size': 11, ...layout },
    paint: {
      'text-color': layer === 'station' ? mapColors.station : mapColors.label,
      'text-halo-color': mapColors.halo,
      'text-halo-width': 1.4,
    },
  });
  // The busiest stations appear first as the map closes in.
  const stationInSight: Expression = ['<=', ['get', 'rank'], ['-', ['*', ['zoom'], 2], 18]];

  return [
    fill('earth', mapColors.land),
    ...(source === 'streets' ? [fill('green', mapColors.green)] : []),
    fill('water', mapColors.water),
    line('boundary', '', ['has', 'admin_level'], {
      'line-color': mapColors.boundary,
      'line-dasharray': [3, 2],
    }),
    ...roads(true),
    ...roads(false),
    line('rail', '-tunnel', IN_TUNNEL, {
      'line-color': mapColors.subway,
      'line-dasharray': [3, 3],
    }),
    line('rail', '', ['!', IN_TUNNEL], {
      'line-color': mapColors.rail,
      'line-width': widening([1, 1.5, 3]),
    }),
    ...(source === 'streets'
      ? [
          text('road_name', '', { minzoom: 15 }, { 'symbol-placement': 'line' }),
          text('poi', '', { minzoom: 15.5 }),
          text('place', '-neighbourhood', { minzoom: 14.5, filter: ofClass('neighbourhood') }),
        ]
      : []),
    text(
      'place',
      '',
      { maxzoom: 14, filter: ofClass('capital', 'major_city', 'city', 'town', 'ward') },
      { 'text-size': 13 },
    ),
    {
      ...from('station', '-dot'),
      type: 'circle',
      filter: stationInSight,
      paint: {
        'circle-radius': ['interpolate', ['linear'], ['zoom'], 10, 1.5, 15, 4],
        'circle-color': mapColors.halo,
        'circle-stroke-color': mapColors.label,
        'circle-stroke-width': 1.3,
      },
    },
    text(
      'station',
      '',
      { filter: stationInSight },
      {
        'text-size': ['interpolate', ['linear'], ['zoom'], 11, 11, 15, 13],
        'text-anchor': 'top',
        'text-offset': [0, 0.45],
        'text-padding': 6,
        'symbol-sort-key': ['get', 'rank'],
      },
    ),
  ];
}

export function baseStyle(pack: GeoPack, language: string): StyleSpecification {
  const name: Expression =
    language === 'ja' ? ['get', 'name'] : ['coalesce', ['get', 'name_en'], ['get', 'name']];
  return {
    version: 8,
    glyphs: pack.glyphs,
    sources: {
      overview: { type: 'vector', url: `pmtiles://${pack.overview}` },
      streets: { type: 'vector', url: `pmtiles://${pack.streets}` },
    },
    layers: [
      { id: 'sea', type: 'background', paint: { 'background-color': mapColors.water } },
      ...layersOf('overview', name),
      ...layersOf('streets', name),
    ],
  };
}

import type { Point } from '@food-rescue/core/rules/distance';
import type { Feature, GeoJsonProperties, Geometry, Position } from 'geojson';
import GeoJSONVT from 'geojson-vt';
import vtPbf from 'vt-pbf';
import type { StarterPlaces } from './places';
import { packTiles, type Tile } from './pmtiles-writer';
import { readIslands, type Railway } from './sources';
import { layTracks } from './tracks';

const MAX_ZOOM = 10;
const FIRST_ZOOM = { earth: 0, rail: 6, place: 7, station: 9 };
type LayerName = keyof typeof FIRST_ZOOM;

function feature(geometry: Geometry, properties: GeoJsonProperties = {}): Feature {
  return { type: 'Feature', geometry, properties };
}

function position({ lat, lng }: Point): Position {
  return [lng, lat];
}

function label(place: Point, name: string, romaji: string, more: GeoJsonProperties): Feature {
  const names = romaji ? { name, name_en: romaji } : { name };
  return feature({ type: 'Point', coordinates: position(place) }, { ...names, ...more });
}

function cutTiles(layers: Record<LayerName, Feature[]>): Tile[] {
  const indexes = Object.entries(layers).map(([name, features]) => ({
    name: name as LayerName,
    index: new GeoJSONVT({ type: 'FeatureCollection', features }, { maxZoom: MAX_ZOOM }),
  }));
  const cut = (z: number, x: number, y: number): Tile[] => {
    const present = indexes.flatMap(({ name, index }) => {
      const tile = index.getTile(z, x, y);
      return tile ? [{ name, tile }] : [];
    });
    if (!present.length) return [];
    const shown = present.filter(({ name, tile }) => z >= FIRST_ZOOM[name] && tile.features.length);
    const byName = Object.fromEntries(shown.map(({ name, tile }) => [name, tile]));
    const own = shown.length
      ? [{ z, x, y, data: vtPbf.fromGeojsonVt(byName, { version: 2 }) }]
      : [];
    const quarters = z < MAX_ZOOM ? [0, 1, 2, 3] : [];
    return [...own, ...quarters.flatMap((at) => cut(z + 1, x * 2 + (at % 2), y * 2 + (at >> 1)))];
  };
  return cut(0, 0, 0);
}

export function overviewArchive(railways: Railway[], places: StarterPlaces): Buffer {
  const tiles = cutTiles({
    earth: readIslands().map((ring) => feature({ type: 'Polygon', coordinates: [ring] })),
    rail: layTracks(railways).map(({ from, to }) =>
      feature(
        { type: 'LineString', coordinates: [position(from), position(to)] },
        { class: 'rail' },
      ),
    ),
    place: places.municipalities.map((area) =>
      label(area, area.ward || area.city, area.ward ? area.ward_romaji : area.city_romaji, {
        class: area.ward ? 'ward' : 'city',
      }),
    ),
    station: places.stations.map((station) => {
      const rank = Math.max(1, 5 - station.lines.split('|').length);
      return label(station, station.name, station.romaji, { rank });
    }),
  });
  return packTiles(tiles, Object.keys(FIRST_ZOOM));
}

/** The starter pack has no streets, and an archive cannot be empty: this holds one blank tile. */
export function blankStreetsArchive(): Buffer {
  return packTiles([{ z: 14, x: 0, y: 0, data: new Uint8Array() }], []);
}

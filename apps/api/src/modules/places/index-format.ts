// What the pack builder writes and the gazetteer reads.
import type { Place } from '@food-rescue/core/contract/places';

export const INDEX_FILES = {
  /** JSON: every `Area`. */
  areas: 'areas.json',
  /** One `PlaceRow` a line, most prominent first. */
  places: 'places.jsonl',
  /** One name key a line, sorted. */
  names: 'names.txt',
  /** For each line of `names`, its line in `places`, as a little-endian uint32. */
  namedPlaces: 'names.bin',
  /** For each municipality, its `Town` list as gzipped JSON. */
  towns: 'towns.bin',
} as const;

/** A prefecture (`city` is empty), a municipality, or a ward of a designated city. */
export interface Area {
  prefecture: string;
  county: string;
  city: string;
  ward: string;
  /** Romanised names from the smallest part to the prefecture. */
  romaji: string[];
  lat: number;
  lng: number;
  /** Its byte range in the towns file. */
  towns: [start: number, end: number];
}

export type PlaceRow = [
  kind: Place['kind'],
  name: string,
  romaji: string,
  area: number,
  lat: number,
  lng: number,
  /** Roughly the log of how many people mean this place. */
  prominence: number,
];

export type Block = [block: number, lat: number, lng: number];

/** A chōme of a town, or the whole town where `chome` is 0. */
export interface TownPart {
  chome: number;
  name: string;
  lat: number;
  lng: number;
  blocks: Block[];
}

export interface Town {
  key: string;
  name: string;
  romajiKey: string;
  lat: number;
  lng: number;
  parts: TownPart[];
}

export function areaName({ prefecture, county, city, ward }: Area): string {
  return prefecture + county + city + ward;
}

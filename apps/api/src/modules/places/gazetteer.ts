import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import { INDEX_FILES, type Area, type PlaceRow, type Town } from './index-format';
import { addressKey, romajiKey } from './spelling';

const NEWLINE = 10;
const CACHED_MUNICIPALITIES = 64;

/** Lines kept as bytes: as objects, the detailed pack's would take ten times the memory. */
class Lines {
  private readonly starts: Uint32Array;

  constructor(private readonly bytes: Buffer) {
    const starts = [0];
    for (let at = 0; at < bytes.length; at += 1) if (bytes[at] === NEWLINE) starts.push(at + 1);
    this.starts = Uint32Array.from(starts);
  }

  at(line: number): string {
    return this.bytes.toString('utf8', this.starts[line], (this.starts[line + 1] ?? 0) - 1);
  }

  /** In sorted lines, the first that is not before `text`. */
  firstFrom(text: string): number {
    let low = 0;
    let high = this.starts.length - 1;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.at(middle) < text) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}

/** An area with its names as keys. */
export interface KeyedArea extends Area {
  keys: { prefecture: string; county: string; city: string; ward: string; romaji: string[] };
}

export interface IndexedPlace {
  id: number;
  kind: PlaceRow[0];
  name: string;
  romaji: string;
  area: KeyedArea;
  lat: number;
  lng: number;
  prominence: number;
}

/** Chuo-ku, Chuo Ward and Chūō are one name. */
export function areaRomajiKey(name: string): string {
  return romajiKey(name.replace(/[- ](ku|shi|cho|chō|machi|mura|son|ken|fu|to|city|ward)$/i, ''));
}

function withKeys(area: Area): KeyedArea {
  const keys = {
    prefecture: addressKey(area.prefecture),
    county: addressKey(area.county),
    city: addressKey(area.city),
    ward: addressKey(area.ward),
    romaji: area.romaji.map(areaRomajiKey),
  };
  return { ...area, keys };
}

/** The built place tables of one pack. */
export class Gazetteer {
  readonly areas: KeyedArea[];
  private readonly places: Lines;
  private readonly names: Lines;
  private readonly namedPlaces: Uint32Array;
  private readonly townBytes: Buffer;
  private readonly towns = new LRUCache<Area, Town[]>({ max: CACHED_MUNICIPALITIES });

  constructor(geoDir: string) {
    const read = (file: string): Buffer => readFileSync(join(geoDir, 'places', file));
    this.areas = (JSON.parse(read(INDEX_FILES.areas).toString()) as Area[]).map(withKeys);
    this.places = new Lines(read(INDEX_FILES.places));
    this.names = new Lines(read(INDEX_FILES.names));
    this.namedPlaces = new Uint32Array(Uint8Array.from(read(INDEX_FILES.namedPlaces)).buffer);
    this.townBytes = read(INDEX_FILES.towns);
  }

  /** The most prominent places with exactly this name key. */
  named(key: string, most: number): IndexedPlace[] {
    return this.between(key, `${key}\0`, most);
  }

  /** The most prominent places with a name key that starts like this. */
  startingWith(key: string, most: number): IndexedPlace[] {
    return this.between(key, `${key}\uffff`, most);
  }

  townsOf(area: Area): Town[] {
    let towns = this.towns.get(area);
    if (!towns) {
      towns = JSON.parse(gunzipSync(this.townBytes.subarray(...area.towns)).toString()) as Town[];
      this.towns.set(area, towns);
    }
    return towns;
  }

  private between(from: string, before: string, most: number): IndexedPlace[] {
    const range = this.namedPlaces.slice(this.names.firstFrom(from), this.names.firstFrom(before));
    // A place has at most a few names, so this many sorted entries hold enough different ones.
    const ids = new Set(range.sort().subarray(0, most * 4));
    return [...ids].slice(0, most).map((id) => this.place(id));
  }

  private place(id: number): IndexedPlace {
    const row = JSON.parse(this.places.at(id)) as PlaceRow;
    const [kind, name, romaji, areaAt, lat, lng, prominence] = row;
    const area = this.areas[areaAt];
    if (!area) throw new Error('The place index is damaged: run npm run build:geo.');
    return { id, kind, name, romaji, area, lat, lng, prominence };
  }
}

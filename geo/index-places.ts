// Turns a pack's tables into the index that the server reads, so that it starts without parsing them.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import {
  INDEX_FILES,
  type Area,
  type PlaceRow,
  type Town,
} from '../apps/api/src/modules/places/index-format';
import {
  addressKey,
  nameKey,
  readingKey,
  romajiKey,
} from '../apps/api/src/modules/places/spelling';
import { centreOf, groupBy } from './points';
import type { PackPlaces, TownRow } from './read-places';
import type { Row } from './tables';

interface NamedPlace {
  row: PlaceRow;
  names: string[];
}

const AREA_SUFFIX = /[都府県市区町村]$|(?:ケン|シ|ク|マチ|チョウ|ムラ|ソン)$|-[a-zō]+$/i;

/** Without a count, a station is ranked by how many lines meet there. */
function passengers(station: Row<'stations'>): number {
  return Number(station.passengers_per_day) || 100 * station.lines.split('|').length ** 3;
}

/** The log of the daily passengers in a prefecture, a whole city (by name) or a city code. */
function busyness({ stations, municipalities }: PackPlaces): (area: string) => number {
  const cityOf = new Map(municipalities.map((row) => [row.city_code, row.prefecture + row.city]));
  const totals = new Map<string | undefined, number>();
  for (const station of stations) {
    for (const area of [station.prefecture, station.city_code, cityOf.get(station.city_code)]) {
      totals.set(area, (totals.get(area) ?? 0) + passengers(station));
    }
  }
  return (area) => Math.log10(totals.get(area) ?? 10);
}

function withAndWithoutSuffix(...names: string[]): string[] {
  return names.flatMap((name) => [name, name.replace(AREA_SUFFIX, '')]);
}

function toTown(key: string, rows: [TownRow, ...TownRow[]]): Town {
  return {
    key,
    name: rows[0].base_name,
    romajiKey: romajiKey(rows[0].base_romaji) || readingKey(rows[0].base_kana),
    ...centreOf(rows),
    parts: rows
      .map(({ chome, name, lat, lng, blocks }) => ({ chome: +chome, name, lat, lng, blocks }))
      .sort((one, other) => other.blocks.length - one.blocks.length),
  };
}

class IndexDraft {
  readonly areas: Area[] = [];
  readonly places: NamedPlace[] = [];
  readonly townChunks: Buffer[] = [];
  /** By prefecture name or city code. */
  readonly areaAt = new Map<string, number>();
  private townBytes = 0;

  addArea(code: string, area: Omit<Area, 'towns'>, towns: Town[]): number {
    const chunk = gzipSync(JSON.stringify(towns));
    this.townChunks.push(chunk);
    this.areaAt.set(code, this.areas.length);
    this.areas.push({ ...area, towns: [this.townBytes, this.townBytes + chunk.length] });
    this.townBytes += chunk.length;
    return this.areas.length - 1;
  }

  addPlace(row: PlaceRow, ...otherNames: string[]): void {
    row[6] = Number(row[6].toFixed(3));
    this.places.push({ row, names: [row[1], row[2], ...otherNames] });
  }
}

function draftIndex(pack: PackPlaces): IndexDraft {
  const { prefectures, municipalities, stations, towns } = pack;
  const draft = new IndexDraft();
  const busy = busyness(pack);
  const townsByCity = groupBy(towns, (town) => town.city_code);
  const prefectureRomaji = new Map(prefectures.map(({ name, romaji }) => [name, romaji]));

  for (const { name, kana, romaji, lat, lng } of prefectures) {
    const area = { prefecture: name, county: '', city: '', ward: '', romaji: [romaji], lat, lng };
    const at = draft.addArea(name, area, []);
    draft.addPlace(
      ['prefecture', name, romaji, at, lat, lng, 2],
      ...withAndWithoutSuffix(name, kana),
    );
  }

  for (const row of municipalities) {
    const { city_code: code, prefecture, county, city, ward, lat, lng } = row;
    const own = ward ? [row.ward_romaji, row.city_romaji] : [row.city_romaji];
    const romaji = [...own, prefectureRomaji.get(prefecture) ?? ''];
    const groups = groupBy(townsByCity.get(code) ?? [], (town) => addressKey(town.base_name));
    groups.delete('');
    const built = [...groups].map(([key, rows]) => ({ town: toTown(key, rows), first: rows[0] }));
    const area = { prefecture, county, city, ward, romaji, lat, lng };
    const at = draft.addArea(
      code,
      area,
      built.map(({ town }) => town),
    );

    // A hundredth of its passengers: 渋谷 means the station, but 福岡 the city and not a halt in Toyama.
    const prominence =
      Math.max(1.5, busy(ward ? code : prefecture + city) - 2) + busy(prefecture) / 100;
    const names = ward
      ? [ward, row.ward_kana, row.ward_romaji]
      : [city, row.city_kana, row.city_romaji];
    const nameEn = own.filter(Boolean).join(', ');
    draft.addPlace(
      ['city', city + ward, nameEn, at, lat, lng, prominence],
      ...withAndWithoutSuffix(...names),
    );
    for (const { town, first } of built) {
      const size = Math.log10(town.parts.length) / 4;
      const place: PlaceRow = [
        'town',
        town.name,
        first.base_romaji,
        at,
        town.lat,
        town.lng,
        busy(code) / 4 + size,
      ];
      draft.addPlace(place, first.base_kana, town.romajiKey);
    }
  }

  for (const station of stations) {
    const { name, kana, romaji, prefecture, lat, lng } = station;
    const at = draft.areaAt.get(station.city_code || prefecture) ?? 0;
    const prominence =
      Math.log10(passengers(station)) + busy(prefecture) / 100 - name.length / 1000;
    // 押上〈スカイツリー前〉 answers to either part.
    const parts = [name, romaji].flatMap((each) => each.split(/[〈〉（）()<>]/));
    draft.addPlace(['station', name, romaji, at, lat, lng, prominence], kana, ...parts);
  }
  return draft;
}

export function writePlaceIndex(pack: PackPlaces, outDir: string): void {
  const { areas, places, townChunks } = draftIndex(pack);
  places.sort((one, other) => other.row[6] - one.row[6]);
  const names = places
    .flatMap((place, id) =>
      [...new Set(place.names.map(nameKey))].filter(Boolean).map((key) => ({ key, id })),
    )
    .sort((one, other) => (one.key < other.key ? -1 : Number(one.key > other.key)));

  const write = (file: string, data: string | NodeJS.ArrayBufferView): void =>
    writeFileSync(join(outDir, file), data);
  mkdirSync(outDir, { recursive: true });
  write(INDEX_FILES.areas, JSON.stringify(areas));
  write(INDEX_FILES.places, places.map(({ row }) => `${JSON.stringify(row)}\n`).join(''));
  write(INDEX_FILES.names, names.map(({ key }) => `${key}\n`).join(''));
  write(
    INDEX_FILES.namedPlaces,
    Uint32Array.from(names, ({ id }) => id),
  );
  write(INDEX_FILES.towns, Buffer.concat(townChunks));
}

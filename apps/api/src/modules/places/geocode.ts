import type { LocatedAddress } from '@food-rescue/core/contract/places';
import type { Gazetteer, KeyedArea } from './gazetteer';
import { areaName } from './index-format';
import { inJapaneseOrder } from './romaji-address';
import { addressKey, isRomaji, nameKey } from './spelling';
import { locateInTown, matchTown } from './towns';

export type Geocoded = LocatedAddress | 'address_not_found' | 'address_ambiguous';

/** One way to read the start of an address. */
interface AreaReading {
  area: KeyedArea;
  rest: string;
  /** Characters accounted for, less a little where part of the area's name was left out. */
  strength: number;
  /** The text may not mean this area, so it counts only if the town is in it. */
  needsTown?: boolean;
}

interface Candidate extends LocatedAddress {
  strength: number;
}

const PREAMBLE = /^\s*(?:(?:住所|所在地)\s*:?|日本国?[\s,、]+|japan[\s,]+)?\s*/i;
const POSTAL_CODE = /(?:〒|^)\s*\d{3}\s*[\p{Pd}−ー]?\s*\d{4}(?!\d)/u;
const UNKNOWN_COUNTY = /^[^都道府県市区]{1,4}郡/;
const OMISSION = 0.25;
const WRONG_CHOME = 0.1;
const LONGEST_TOWN_NAME = 12;
const MOST_NAMESAKES = 40;

function after(text: string, prefix: string): string | undefined {
  return prefix && text.startsWith(prefix) ? text.slice(prefix.length) : undefined;
}

/** Pasted addresses often say a part twice: 東京都東京都港区. */
function afterAll(text: string, prefix: string): string {
  const rest = after(text, prefix);
  return rest === undefined ? text : afterAll(rest, prefix);
}

function readArea(area: KeyedArea, text: string): AreaReading[] {
  const { prefecture, county, city, ward } = area.keys;
  if (!city || !(text.includes(city) || (ward && text.includes(ward)))) return [];
  const starts = new Set([
    afterAll(text, prefecture),
    after(text, prefecture.slice(0, -1)) ?? text,
  ]);
  const reading = (rest: string, omitted: number): AreaReading => ({
    area,
    rest,
    strength: text.length - rest.length - omitted * OMISSION,
  });

  return [...starts].flatMap((start) => {
    // The starter pack knows no counties.
    const named =
      county || !/[町村]$/.test(city) ? afterAll(start, county) : start.replace(UNKNOWN_COUNTY, '');
    const afterCity = afterAll(named, city);
    const hasCity = afterCity !== named;
    const afterWard = afterAll(afterCity, ward);
    if (afterWard !== afterCity) return [reading(afterWard, hasCity ? 0 : 1)];
    if (!hasCity) return [];
    // 栄町41-7 starts at a town called 栄町, and not at the municipality of that name.
    const mayBeTown = named === text && /^\d/.test(afterCity);
    if (!ward) return [{ ...reading(afterCity, 0), needsTown: mayBeTown }];
    // The ward is left out, or is newer than the pack.
    const rest = afterCity.replace(/^\D{1,4}区/, '');
    return [{ ...reading(afterCity, 1), rest, needsTown: true }];
  });
}

/** For an address that starts at the town, with at most a prefecture before it. */
function readWithoutCity(gazetteer: Gazetteer, text: string): AreaReading[] {
  const prefecture = gazetteer.areas.find(({ keys }) => text.startsWith(keys.prefecture));
  const rest = text.slice(prefecture?.keys.prefecture.length);
  for (let length = Math.min(rest.length, LONGEST_TOWN_NAME); length > 1; length -= 1) {
    if (/^[^\d -]/.test(rest.slice(length))) continue;
    const areas = gazetteer
      .named(nameKey(rest.slice(0, length)), Infinity)
      .flatMap(({ kind, area }) => (kind === 'town' ? [area] : []))
      .filter((area) => !prefecture || area.prefecture === prefecture.prefecture);
    // 本町 is in hundreds of cities. Two of them, without the numbers, show that it is ambiguous.
    const isCommon = areas.length > MOST_NAMESAKES;
    const tail = isCommon ? rest.slice(0, length) : rest;
    const tried = isCommon ? areas.slice(0, 2) : areas;
    if (tried.length)
      return tried.map((area) => ({ area, rest: tail, strength: 0, needsTown: true }));
  }
  return [];
}

function locate(gazetteer: Gazetteer, reading: AreaReading): Candidate[] {
  const { area, rest, strength, needsTown } = reading;
  const town = matchTown(area, gazetteer.townsOf(area), rest);
  if (town) {
    const { lacksChome, ...found } = locateInTown(area, town);
    return [{ ...found, strength: strength + town.strength - (lacksChome ? WRONG_CHOME : 0) }];
  }
  if (needsTown) return [];
  return [{ lat: area.lat, lng: area.lng, precision: 'city', matched: areaName(area), strength }];
}

export function geocode(gazetteer: Gazetteer, address: string): Geocoded {
  const bare = address.normalize('NFKC').replace(PREAMBLE, '').replace(POSTAL_CODE, '');
  const text = addressKey(isRomaji(bare) ? inJapaneseOrder(gazetteer, bare) : bare);
  const ranked = (readings: AreaReading[]): Candidate[] =>
    readings
      .flatMap((reading) => locate(gazetteer, reading))
      .sort((one, other) => other.strength - one.strength);
  const withCity = ranked(gazetteer.areas.flatMap((area) => readArea(area, text)));

  const [best, ...others] = withCity.length ? withCity : ranked(readWithoutCity(gazetteer, text));
  if (!best) return 'address_not_found';
  const { strength, ...found } = best;
  const tied = others.some(
    (other) => other.strength === strength && other.matched !== best.matched,
  );
  return tied ? 'address_ambiguous' : found;
}

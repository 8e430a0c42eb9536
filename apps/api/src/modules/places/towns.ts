// The second half of an address: the town, its chōme and the block.
import type { LocatedAddress } from '@food-rescue/core/contract/places';
import { areaName, type Area, type Town, type TownPart } from './index-format';

export interface TownMatch {
  town: Town;
  /** What follows the town's name. */
  rest: string;
  /** Characters of the address that the name accounts for; less for a loose match. */
  strength: number;
}

// Kyoto puts the street corner before the town: 河原町通三条下ル2丁目山崎町.
const STREET_DIRECTIONS = /^.*(?:[上下]が?る|[東西南北]入る?|[上下](?=\d+丁目))(?:\d+丁目)?/;
// Blocks are numbered in a run, so one that the pack lacks lies beside its neighbours.
const NEIGHBOURING_BLOCKS = 2;

function longest(towns: Town[]): Town | undefined {
  return towns.toSorted((one, other) => other.key.length - one.key.length)[0];
}

function townAtStart(towns: Town[], text: string): TownMatch | undefined {
  const splitsNumber = (key: string): boolean =>
    /\d\d/.test(text.slice(key.length - 1, key.length + 1));
  const town = longest(towns.filter(({ key }) => text.startsWith(key) && !splitsNumber(key)));
  return town && { town, rest: text.slice(town.key.length), strength: town.key.length };
}

/** 神保町 for 神田神保町, 宇田川 for 宇田川町, or a town after words that are in no table. */
function townWrittenLoosely(towns: Town[], text: string): TownMatch | undefined {
  const written = /^\D{2,}/.exec(text)?.[0];
  if (!written) return undefined;
  const unsuffixed = towns.find(({ key }) => key === `${written}町` || key === `${written}り`);
  const shortened = towns.filter(({ key }) => key.endsWith(written));
  const town =
    unsuffixed ??
    (shortened.length === 1 ? shortened[0] : undefined) ??
    longest(towns.filter(({ key }) => key.length > 1 && written.endsWith(key)));
  if (!town) return undefined;
  const strength = Math.min(written.length, town.key.length) - 0.5;
  return { town, rest: text.slice(written.length), strength };
}

function townAmongDirections(towns: Town[], text: string): TownMatch | undefined {
  const first = townAtStart(towns, text);
  // 河原町 in 河原町通 is the street, and may be far from the town of that name.
  const isStreet = first?.rest.startsWith('通');
  return townAtStart(towns, text.replace(STREET_DIRECTIONS, '')) ?? (isStreet ? undefined : first);
}

export function matchTown(area: Area, towns: Town[], text: string): TownMatch | undefined {
  if (area.city === '京都市' && STREET_DIRECTIONS.test(text))
    return townAmongDirections(towns, text);
  return [townAtStart(towns, text), townWrittenLoosely(towns, text)]
    .filter((match) => match !== undefined)
    .sort((one, other) => other.strength - one.strength)[0];
}

function locateBlock(area: Area, part: TownPart, text: string): LocatedAddress {
  const matched = areaName(area) + part.name;
  // A floor is not a block: 銀座4丁目 2F.
  const wanted = Number(/^[- ]?(\d+)(?!\d|f\b|階|号室)/.exec(text)?.[1]);
  const [nearest] = part.blocks
    .filter(([block]) => Math.abs(block - wanted) <= NEIGHBOURING_BLOCKS)
    .sort(([one], [other]) => Math.abs(one - wanted) - Math.abs(other - wanted));
  if (!nearest) return { lat: part.lat, lng: part.lng, precision: 'town', matched };
  const [block, lat, lng] = nearest;
  return block === wanted
    ? { lat, lng, precision: 'block', matched: `${matched}${block}番` }
    : { lat, lng, precision: 'town', matched };
}

export interface TownLocation extends LocatedAddress {
  /** The address names a chōme that this town does not have. */
  lacksChome: boolean;
}

export function locateInTown(area: Area, { town, rest }: TownMatch): TownLocation {
  const numbers = rest.replace(/^[町り]?[- ]?/, '');
  const whole = town.parts.find(({ chome }) => chome === 0);
  const [written = '', first, counter] = /^(\d+)(丁目?|番地?)?/.exec(numbers) ?? [];
  const isLotNumber = whole !== undefined && counter?.startsWith('番');
  const chome = isLotNumber
    ? undefined
    : town.parts.find((part) => part.chome > 0 && part.chome === Number(first));
  if (chome)
    return { ...locateBlock(area, chome, numbers.slice(written.length)), lacksChome: false };

  const lacksChome = /^\d+(?:丁|-\d+-\d)/.test(numbers);
  if (whole && !counter?.startsWith('丁'))
    return { ...locateBlock(area, whole, numbers), lacksChome };
  const matched = areaName(area) + town.name;
  return { lat: town.lat, lng: town.lng, precision: 'town', matched, lacksChome };
}

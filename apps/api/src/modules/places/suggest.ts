import type { Place } from '@food-rescue/core/contract/places';
import { areaRomajiKey, type Gazetteer, type IndexedPlace } from './gazetteer';
import { geocode } from './geocode';
import { areaName } from './index-format';
import { isRomaji, nameKey, readingKey } from './spelling';

const MOST_SUGGESTIONS = 8;
const MOST_TO_NARROW = 300;
// Added to prominence, which is a logarithm: a whole name beats a start 1,000 times as busy.
const WHOLE_NAME = 3;
const STATION_ASKED_FOR = 10;

const STATION_WORD = /\s*(?:駅|[\s-](?:station|sta\.?|stn\.?|eki))$/i;
const OPERATOR = /^(?:jr|東京メトロ|メトロ|都営|地下鉄)\s*/i;
const PREFECTURE = /^(?:東京都|北海道|京都府|大阪府|.{2,3}県)/;
const UNFINISHED_JOIN = /(?<=\p{sc=Han})[がけゖのつっ]$/u;

interface Scored {
  place: IndexedPlace;
  score: number;
}

function lookUp(gazetteer: Gazetteer, key: string, most: number): Scored[] {
  if (!key) return [];
  const score = (bonus: number) => (place: IndexedPlace) => ({
    place,
    score: place.prominence + bonus,
  });
  return [
    ...gazetteer.named(key, most).map(score(WHOLE_NAME)),
    ...gazetteer.startingWith(key, most).map(score(0)),
  ];
}

function byName(gazetteer: Gazetteer, text: string, most: number): Scored[] {
  const name = text.replace(STATION_WORD, '');
  const key = nameKey(name);
  const found = [
    ...lookUp(gazetteer, key, most),
    ...lookUp(gazetteer, name === text ? '' : nameKey(text), most),
    // 市ヶ, on the way to 市ヶ谷.
    ...(UNFINISHED_JOIN.test(key) ? gazetteer.startingWith(key.slice(0, -1), most) : []).map(
      (place) => ({ place, score: place.prominence }),
    ),
  ];
  // Kana finds a place that has only a romanised name, as most do in the starter pack.
  const isWhole = gazetteer.named(key, 1).length > 0;
  if (!isWhole) found.push(...lookUp(gazetteer, readingKey(name), most));
  return found.map(({ place, score }) => ({
    place,
    score: score + (name !== text && place.kind === 'station' ? STATION_ASKED_FOR : 0),
  }));
}

function liesIn({ area }: IndexedPlace, word: string): boolean {
  if (isRomaji(word)) return area.keys.romaji.includes(areaRomajiKey(word));
  const { prefecture, county, city, ward } = area.keys;
  return (prefecture + county + city + ward).includes(nameKey(word));
}

/** "府中 広島" or "Fuchu, Tokyo": one word is the name and the others say where. */
function byNameAndRegion(gazetteer: Gazetteer, text: string): Scored[] {
  const words = text
    .replace(PREFECTURE, '$& ')
    .split(/[\s,、()]+/)
    .filter(Boolean);
  if (words.length < 2 || words.length > 3) return [];
  return words.flatMap((name, nameAt) =>
    byName(gazetteer, name, MOST_TO_NARROW).filter(({ place }) =>
      words.every((word, at) => at === nameAt || liesIn(place, word)),
    ),
  );
}

function describe({ kind, name, romaji, area, lat, lng }: IndexedPlace): Place {
  const isArea = kind === 'city' || kind === 'prefecture';
  const region = kind === 'city' ? area.prefecture + area.county : areaName(area);
  const regionParts = isArea ? area.romaji.slice(area.ward ? 2 : 1) : area.romaji;
  return {
    kind,
    name,
    nameEn: romaji || name,
    region: kind === 'prefecture' ? '' : region,
    regionEn: regionParts.filter(Boolean).join(', '),
    lat,
    lng,
  };
}

function best(found: Scored[]): Place[] {
  const ranked = found.sort((one, other) => other.score - one.score);
  const places = new Map(ranked.map(({ place }) => [place.id, place]));
  return [...places.values()].slice(0, MOST_SUGGESTIONS).map(describe);
}

function asAddress(gazetteer: Gazetteer, text: string): Place[] {
  const found = geocode(gazetteer, text);
  if (typeof found === 'string') return [];
  const { matched: name, precision, lat, lng } = found;
  const kind = precision === 'city' ? 'city' : 'town';
  return [{ kind, name, nameEn: name, region: '', regionEn: '', lat, lng }];
}

/** Stations and areas for what has been typed so far, best first. */
export function suggest(gazetteer: Gazetteer, typed: string): Place[] {
  const text = typed.normalize('NFKC').trim();
  const attempts = [
    (): Place[] => best(byName(gazetteer, text, MOST_SUGGESTIONS)),
    (): Place[] => best(byName(gazetteer, text.replace(OPERATOR, ''), MOST_SUGGESTIONS)),
    (): Place[] => best(byName(gazetteer, text.replace(/えき$|エキ$/, '駅'), MOST_SUGGESTIONS)),
    (): Place[] => best(byNameAndRegion(gazetteer, text)),
    (): Place[] => asAddress(gazetteer, text),
  ];
  for (const attempt of attempts) {
    const places = attempt();
    if (places.length) return places;
  }
  return [];
}

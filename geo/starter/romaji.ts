// The stations' English is machine-translated: 桜上水 is "Cherry blossom water" and 保谷 "Yotsuya".
// The romanised addresses beside them are sound, so they vouch for a translation or replace it.
import { nameKey, readingKey, romajiKey } from '../../apps/api/src/modules/places/spelling';
import { intact, type Bilingual, type Stop } from './sources';

const AFFIXES = {
  東: 'higashi',
  西: 'nishi',
  南: 'minami',
  北: 'kita',
  上: 'kami',
  下: 'shimo',
  中: 'naka',
  新: 'shin',
  前: 'mae',
  橋: 'bashi',
  台: 'dai',
  公園: 'koen',
  武蔵: 'musashi',
  京王: 'keio',
  京成: 'keisei',
  京急: 'keikyu',
};
const PLACE_SUFFIX = /[- ]?(?:shi|ku|gun|chō|machi)$/;
const HEPBURN = /^(?:[kstpc]?(?:[kgsztdnhbpmrfjwy]|[kgnhbpmr]y|sh|ch|ts)?[aiueo]|[nm])+$/;
// The translator knows the big interchanges by heart.
const FAMOUS_FROM_LINES = 3;

/** A place's name and romaji, with and without 市, 区, 郡 or 町. */
function spellings({ ja, en }: Bilingual): [name: string, romaji: string][] {
  const [name, romaji] = [intact(ja), intact(en)];
  if (!name || !/^[A-ZŌŪ]/.test(romaji)) return [];
  const hasSuffix = /[市区郡町]$/.test(name) && PLACE_SUFFIX.test(romaji);
  const whole: [string, string] = [nameKey(name), romaji];
  return hasSuffix
    ? [whole, [nameKey(name.slice(0, -1)), romaji.replace(PLACE_SUFFIX, '')]]
    : [whole];
}

function addressOf({ location }: Stop): [name: string, romaji: string][] {
  return [location.sublocality1, location.ward, location.locality1].flatMap(spellings);
}

/** Gives each station's romaji, or an empty string where none can be trusted. */
export function romaniser(everyStop: Stop[]): (stops: [Stop, ...Stop[]]) => string {
  const readings = new Map<string, Set<string>>();
  const learn = (name: string, key: string): void =>
    void readings.set(name, (readings.get(name) ?? new Set<string>()).add(key));
  for (const [affix, key] of Object.entries(AFFIXES)) learn(affix, key);
  for (const [name, romaji] of everyStop.flatMap(addressOf)) {
    const key = romajiKey(romaji);
    learn(name, key);
    for (const [affix, sound] of Object.entries(AFFIXES)) {
      if (name.startsWith(affix) && key.startsWith(sound))
        learn(name.slice(affix.length), key.slice(sound.length));
      if (name.endsWith(affix) && key.endsWith(sound))
        learn(name.slice(0, -affix.length), key.slice(0, -sound.length));
    }
  }

  const isMadeOfKnownWords = (name: string, key: string): boolean =>
    name === ''
      ? key === ''
      : [...name].some((_, at) => {
          const word = name.slice(0, at + 1);
          return [...(readings.get(word) ?? []), readingKey(word)].some(
            (sound) =>
              sound &&
              key.startsWith(sound) &&
              isMadeOfKnownWords(name.slice(at + 1), key.slice(sound.length)),
          );
        });

  return (stops) => {
    const [{ name, lines }] = stops;
    const [ownKey, translatedKey] = [nameKey(name.ja), romajiKey(name.en)];
    const namesake = stops.flatMap(addressOf).find(([place]) => place === ownKey)?.[1];
    if (namesake) return romajiKey(namesake) === translatedKey ? name.en : namesake;
    const isFamous = lines.length >= FAMOUS_FROM_LINES && HEPBURN.test(name.en.toLowerCase());
    return isFamous || isMadeOfKnownWords(ownKey, translatedKey) ? name.en : '';
  };
}

import { areaRomajiKey, type Gazetteer, type KeyedArea } from './gazetteer';
import { areaName } from './index-format';
import { romajiKey } from './spelling';

const LONGEST_NAME_IN_WORDS = 3;
// 2-3-4, 2 Chome-3-4 or 15-1, but not a postal code or a floor.
const NUMBERS = /(?<![\d-])(?!\d{3}-\d{4})\d{1,4}(?:[- ]*chome)?(?:[- ]+\d{1,3}(?![\da-z])){0,2}/gi;

/** Every word, and every run of up to three: Nishi Shinjuku is one name. */
function phrasesOf(address: string): string[] {
  return address.split(/[,\d]/).flatMap((part) => {
    const words = part.split(/[\s-]+/).filter(Boolean);
    return words.flatMap((_, from) =>
      words.slice(from, from + LONGEST_NAME_IN_WORDS).map((__, more) => {
        return words.slice(from, from + more + 1).join(' ');
      }),
    );
  });
}

function houseNumbers(address: string): string {
  const runs = (address.match(NUMBERS) ?? []).map((run) => run.match(/\d+/g) ?? []);
  return runs.sort((one, other) => other.length - one.length)[0]?.join('-') ?? '';
}

/**
 * Rewrites "2-3-4 Dogenzaka, Shibuya-ku, Tokyo" as 東京都渋谷区道玄坂2-3-4. Gives an empty string
 * when no single municipality fits best.
 */
export function inJapaneseOrder(gazetteer: Gazetteer, address: string): string {
  const plain = address
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/\p{Pd}|−/gu, '-');
  const phrases = phrasesOf(plain);
  const areaKeys = new Set(phrases.map(areaRomajiKey));
  const townKeys = phrases.map(romajiKey);

  const read = (area: KeyedArea): { text: string; strength: number } => {
    const own = area.keys.romaji;
    // Shibuya is a town of Shibuya-ku only when it is written twice.
    const isSpare = (key: string): boolean =>
      townKeys.filter((other) => other === key).length > (own.includes(key) ? 1 : 0);
    const [town] = gazetteer
      .townsOf(area)
      .filter((each) => each.romajiKey && isSpare(each.romajiKey))
      .sort((one, other) => other.romajiKey.length - one.romajiKey.length);
    const named = new Set(own.filter((key) => areaKeys.has(key))).size;
    return {
      text: areaName(area) + (town ? town.name + houseNumbers(plain) : ''),
      strength:
        named + (town ? 1 : 0) + (area.ward ? 0.5 : 0) * (areaKeys.has(own[1] ?? '') ? 1 : -1),
    };
  };

  const [best, second] = gazetteer.areas
    .filter(({ city, keys }) => city && keys.romaji[0] && areaKeys.has(keys.romaji[0]))
    .map(read)
    .sort((one, other) => other.strength - one.strength);
  return best && best.strength !== second?.strength ? best.text : '';
}

// The pack builder keys its tables with these functions, and queries go through the same ones.
import { foldForSearch } from '@food-rescue/core/rules/text';
import { toRomaji } from 'wanakana';

const OLD_FORMS =
  '澁惠壽澤濱邊邉嶋嶌﨑嵜髙國廣龍櫻藏會舘曾檜萬與榮藝驛黑淺瀧龜眞條當德惣槇籠鷗麴冨峯渕莊圓學樂橫兒來靜豐爲彌鐵螢竈諫鶯桒巢穗稻縣區靱溪藪籔關總舊';
const NEW_FORMS =
  '渋恵寿沢浜辺辺島島崎崎高国広竜桜蔵会館曽桧万与栄芸駅黒浅滝亀真条当徳総槙篭鴎麹富峰淵荘円学楽横児来静豊為弥鉄蛍釜諌鴬桑巣穂稲県区靭渓薮薮関総旧';
const VARIANTS = new Map([
  ...[...OLD_FORMS].map((form, at): [string, string] => [form, NEW_FORMS.charAt(at)]),
  ...Object.entries({ 御: 'お', ゐ: 'い', ゑ: 'え', づ: 'ず', ぢ: 'じ' }),
]);
const VARIANT = new RegExp(`[${[...VARIANTS.keys()].join('')}]`, 'g');

// 市ヶ谷, 市ケ谷 and 市谷 are one name, as are 丸の内 and 丸ノ内, or 四ツ谷 and 四谷.
const JOINING_KANA = /(?<=[\p{sc=Han}\p{sc=Hiragana}ー])[がけゖゕの之つっ](?=\p{sc=Han})/gu;

const KANJI_DIGITS = '〇一二三四五六七八九';
const NUMERAL = `[${KANJI_DIGITS}十百]`;
// Only before a counter, so that 三田 and 八千代ビル stay words.
const COUNTED_NUMERAL = new RegExp(
  `${NUMERAL}+(?=[丁番号条線\\d -]|地割|$|[のー](?:${NUMERAL}|\\d)|[東西](?:${NUMERAL}|\\d))`,
  'g',
);

function readNumeral(kanji: string): number {
  let total = 0;
  let digits = 0;
  for (const character of kanji) {
    const digit = KANJI_DIGITS.indexOf(character);
    if (digit >= 0) {
      digits = digits * 10 + digit;
    } else {
      total += (digits || 1) * (character === '十' ? 10 : 100);
      digits = 0;
    }
  }
  return total + digits;
}

function writeNumeral(digits: string): string {
  if (digits.length > 2) return digits;
  const [tens, ones] = [Math.floor(Number(digits) / 10), Number(digits) % 10];
  const tensPart = `${tens > 1 ? KANJI_DIGITS.charAt(tens) : ''}${tens ? '十' : ''}`;
  return tensPart + (ones || !tens ? KANJI_DIGITS.charAt(ones) : '');
}

/** One spelling of an address or a part of one. Spaces survive only after a number. */
export function addressKey(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\p{Cf}\p{Variation_Selector}]/gu, '')
    .split(/[\s,、]+/)
    .map(foldForSearch)
    .join(' ')
    .replace(VARIANT, (form) => VARIANTS.get(form) ?? form)
    .replace(/[\p{Pd}−─━]/gu, '-')
    .replace(/(?<=\d)一(?=\d)/g, '-')
    .replace(COUNTED_NUMERAL, (kanji, at: number, whole: string) => {
      const before = /\d/.test(whole.charAt(at - 1)) ? ' ' : '';
      const after = /\d/.test(whole.charAt(at + kanji.length)) ? ' ' : '';
      return `${before}${readNumeral(kanji)}${after}`;
    })
    .replace(/(?<=\d) *[-ーの~〜.・/]+ *(?=\d)/g, '-')
    .replace(/(?<!\d)[ -]+| +(?=[丁番号条])/g, '')
    .replace(/大?字/g, '')
    .replace(/([南北]\d+)(?=[東西]\d)/, '$1条')
    .replace(JOINING_KANA, '')
    .trim();
}

/** One spelling of romaji: Ōtemachi, Ootemachi and Ohtemachi agree, as do Shimbashi and Sinbasi. */
export function romajiKey(text: string): string {
  return foldForSearch(text)
    .replace(/[^a-z\d]/g, '')
    .replace(/oh(?![aiueoy])|o[ou]+/g, 'o')
    .replace(/u+/g, 'u')
    .replace(/m(?=[bmp])/g, 'n')
    .replace(/n+/g, 'n')
    .replace(/sy/g, 'sh')
    .replace(/ty/g, 'ch')
    .replace(/[zj]y/g, 'j')
    .replace(/si/g, 'shi')
    .replace(/ti/g, 'chi')
    .replace(/tu/g, 'tsu')
    .replace(/zi/g, 'ji')
    .replace(/dzu/g, 'zu')
    .replace(/(?<![sc])hu/g, 'fu');
}

export function isRomaji(text: string): boolean {
  return !/[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u.test(text.normalize('NFKC'));
}

/** One spelling of a place's name, in whichever script it is written. */
export function nameKey(text: string): string {
  if (isRomaji(text)) return romajiKey(text);
  // Numbers go back to kanji, so that 三 is the start of both 三条 and 三鷹.
  return addressKey(text)
    .replace(/\d+/g, writeNumeral)
    .replace(/[^\p{L}\d]/gu, '');
}

/** The romaji key of text that is all kana, else an empty string. */
export function readingKey(text: string): string {
  const folded = foldForSearch(text);
  return /^[\p{sc=Hiragana}ー\d]+$/u.test(folded) ? romajiKey(toRomaji(folded)) : '';
}

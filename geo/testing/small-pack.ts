// A pack for tests. The names are real, since spelling is what is tested; every position is made up.
import { mkdirSync, mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Point } from '@food-rescue/core/rules/distance';
import { MAP_FONT, TILE_ARCHIVES } from '@food-rescue/core/rules/geo-pack';
import type { Destinations } from '../install-pack';
import { blankStreetsArchive } from '../starter/tiles';
import { writeTable, type Row } from '../tables';

const KANJI = ['', '一', '二', '三', '四', '五'];
export const BLOCKS = [1, 2, 3, 4, 12, 15];

const PREFECTURES = {
  東京都: 'Tokyo',
  北海道: 'Hokkaido',
  京都府: 'Kyoto',
  大阪府: 'Osaka',
  広島県: 'Hiroshima',
  千葉県: 'Chiba',
};

/** prefecture/county/city/ward/city romaji/ward romaji, then its towns as name:chōmes:romaji. */
const CITIES = {
  '東京都//渋谷区//Shibuya-ku':
    '道玄坂:2:Dogenzaka 渋谷:4:Shibuya 恵比寿:4 宇田川町:0 本町:5 富ヶ谷:2',
  '東京都//千代田区//Chiyoda-ku': '丸の内:3 霞が関:3 一番町:0 一ツ橋:2 神田神保町:3',
  '東京都//新宿区//Shinjuku-ku': '新宿:5:Shinjuku 西新宿:5:Nishishinjuku 市谷田町:3 四谷:4',
  '東京都//港区//Minato-ku': '麻布十番:4 三田:5 六本木:5',
  '東京都//中央区//Chuo-ku': '八丁堀:4 日本橋:3 日本橋人形町:3 銀座:5:Ginza',
  '東京都//練馬区//Nerima-ku': '栄町:0',
  '東京都//府中市//Fuchu-shi': '宮町:3 本町:4',
  '東京都/西多摩郡/瑞穂町//Mizuho-machi': '大字箱根ケ崎:0',
  '広島県//府中市//Fuchu-shi': '府川町:0',
  '千葉県/印旛郡/栄町//Sakae-machi': '安食:0',
  '北海道//札幌市//Sapporo-shi': '',
  '北海道//札幌市/中央区/Sapporo-shi/Chuo-ku': '南三条西:5 北二十四条西:5 大通西:5',
  '京都府//京都市//Kyoto-shi': '',
  '京都府//京都市/中京区/Kyoto-shi/Nakagyo-ku': '山崎町:0 河原町:0 上本能寺前町:0',
  '大阪府//大阪市//Osaka-shi': '',
  '大阪府//大阪市/中央区/Osaka-shi/Chuo-ku': '日本橋:2 難波:5',
};

const STATIONS: [name: string, kana: string, romaji: string, city: number, passengers: number][] = [
  ['渋谷', 'しぶや', 'Shibuya', 0, 2_000_000],
  ['新宿', 'しんじゅく', 'Shinjuku', 2, 3_000_000],
  ['新宿三丁目', 'しんじゅくさんちょうめ', 'Shinjuku-sanchōme', 2, 200_000],
  ['新橋', 'しんばし', 'Shimbashi', 3, 800_000],
  ['市ケ谷', 'いちがや', 'Ichigaya', 1, 300_000],
  ['大手町', 'おおてまち', 'Ōtemachi', 1, 400_000],
  ['御茶ノ水', 'おちゃのみず', 'Ochanomizu', 1, 200_000],
  ['府中', 'ふちゅう', 'Fuchū', 8, 1500],
  ['府中', 'ふちゅう', 'Fuchū', 6, 80_000],
  ['府中本町', 'ふちゅうほんまち', 'Fuchūhommachi', 6, 30_000],
];

export function scratchFolder(): string {
  return mkdtempSync(join(tmpdir(), 'geo-test-'));
}

export function destinationsIn(folder: string): Destinations {
  return { serverDir: join(folder, 'server'), phoneDir: join(folder, 'phone') };
}

export function writeSmallPack(packDir: string): void {
  let placed = 0;
  const somewhere = (): Point => ({ lat: 35 + (placed += 1) / 10_000, lng: 139 });
  const cities = Object.entries(CITIES).map(([names, towns], at) => {
    const [prefecture, county, city, ward, city_romaji, ward_romaji] = names.split('/');
    const row = { prefecture, county, city, ward, city_romaji, ward_romaji };
    return { ...row, city_code: `c${at}`, towns: towns.split(' ').filter(Boolean), ...somewhere() };
  });
  const towns = cities.flatMap(({ city_code, towns: entries }) =>
    entries.flatMap((entry): Partial<Row<'towns'>>[] => {
      const [base_name, count, base_romaji] = entry.split(':');
      const chomes = count === '0' ? [0] : KANJI.slice(1, Number(count) + 1).map((_, at) => at + 1);
      return chomes.map((chome) => {
        const name = chome ? `${base_name}${KANJI[chome]}丁目` : base_name;
        const names = { name, base_name, base_romaji, chome: chome ? String(chome) : '' };
        return { city_code, town_id: name, ...names, ...somewhere() };
      });
    }),
  );
  const prefectures = Object.entries(PREFECTURES).map(([name, romaji]) => ({
    name,
    romaji,
    ...somewhere(),
  }));
  const stations = STATIONS.map(([name, kana, romaji, city, passengers]) => ({
    ...cities[city],
    name,
    kana,
    romaji,
    passengers_per_day: String(passengers),
    ...somewhere(),
  }));
  const blocks = towns.flatMap((town) =>
    BLOCKS.map((block) => ({ ...town, block: String(block), ...somewhere() })),
  );
  writeTable(packDir, 'prefectures', prefectures);
  writeTable(packDir, 'municipalities', cities);
  writeTable(packDir, 'stations', stations);
  writeTable(packDir, 'towns', towns);
  writeTable(packDir, 'blocks', blocks);

  const glyphs = join(packDir, 'map/glyphs', MAP_FONT);
  for (const folder of [glyphs, join(packDir, 'licenses')]) mkdirSync(folder, { recursive: true });
  writeFileSync(join(glyphs, '0-255.pbf'), Uint8Array.of(0x0a, 0));
  writeFileSync(join(packDir, 'licenses/Example.txt'), 'Example terms');
  for (const name of TILE_ARCHIVES)
    writeFileSync(join(packDir, `map/${name}.pmtiles`), blankStreetsArchive());
}

import { beforeAll, expect, test } from 'vitest';
import { suggest } from '../apps/api/src/modules/places/suggest';
import { buildGazetteer } from './testing/gazetteer';

let gazetteer;
beforeAll(async () => {
  gazetteer = await buildGazetteer();
});

test.each([
  ['渋谷', ['渋谷', '渋谷駅', 'しぶや', 'ｼﾌﾞﾔ', 'シブヤ', 'Shibuya', ' ＳＨＩＢＵＹＡ ', 'sibuya']],
  ['渋谷', ['Shibuya Station', 'しぶやえき', 'JR渋谷駅', 'しぶ', '渋']],
  ['市ケ谷', ['市ヶ谷', '市ケ谷', '市が谷', '市谷', '市ヶ']],
  ['大手町', ['Otemachi', 'Ōtemachi', 'Ootemachi', 'Ohtemachi', 'おおてまち']],
  ['新橋', ['Shinbashi', 'Shimbashi']],
  ['御茶ノ水', ['お茶の水', '御茶の水']],
  ['新宿三丁目', ['新宿3丁目', '新宿三', 'shinjuku sanchome']],
])('the station %s comes first for %j', (name, spellings) => {
  for (const typed of spellings) {
    expect(suggest(gazetteer, typed)[0], typed).toMatchObject({ kind: 'station', name });
  }
});

test('namesakes show their prefectures, busiest first, before longer names', () => {
  const stations = suggest(gazetteer, '府中').filter(({ kind }) => kind === 'station');
  expect(stations.map(({ name, region }) => `${name} ${region}`)).toEqual([
    '府中 東京都府中市',
    '府中 広島県府中市',
    '府中本町 東京都府中市',
  ]);
  expect(stations[1].regionEn).toBe('Fuchu-shi, Hiroshima');
});

test.each(['府中 広島', '広島県府中', 'Fuchu, Hiroshima'])('%s picks one namesake', (typed) => {
  expect(suggest(gazetteer, typed)[0]).toMatchObject({ name: '府中', region: '広島県府中市' });
});

test.each([
  ['道玄坂', 'town', '道玄坂'],
  ['札幌', 'city', '札幌市'],
  ['札幌市中央区', 'city', '札幌市中央区'],
  ['渋谷区道玄坂2丁目', 'town', '東京都渋谷区道玄坂二丁目'],
])('%s is a %s', (typed, kind, name) => {
  expect(suggest(gazetteer, typed)[0]).toMatchObject({ kind, name });
});

test.each(['どこでもない', 'zzz', '%', '-', '\u0000'])('%j suggests nothing', (typed) => {
  expect(suggest(gazetteer, typed)).toEqual([]);
});

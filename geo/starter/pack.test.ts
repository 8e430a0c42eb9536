import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { metresBetween } from '@food-rescue/core/rules/distance';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { geocode } from '../../apps/api/src/modules/places/geocode';
import { suggest } from '../../apps/api/src/modules/places/suggest';
import { openArchive } from '../map-files';
import { buildGazetteer } from '../testing/gazetteer';
import { scratchFolder } from '../testing/small-pack';
import { writeStarterPack } from './pack';

const SHIBUYA = { lat: 35.658, lng: 139.7016 };
const packDir = scratchFolder();
let gazetteer;

beforeAll(async () => {
  writeStarterPack(packDir);
  gazetteer = await buildGazetteer(packDir);
}, 120_000);
afterAll(() => rmSync(packDir, { recursive: true }));

test.each(['渋谷', '渋谷駅', 'しぶや', 'ｼﾌﾞﾔ', 'Shibuya'])(
  '%s is the station in Tokyo',
  (typed) => {
    const [first] = suggest(gazetteer, typed);
    expect(first).toMatchObject({ kind: 'station', name: '渋谷', region: '東京都渋谷区' });
    expect(metresBetween(first, SHIBUYA)).toBeLessThan(200);
  },
);

test('machine translations are neither shown nor found', () => {
  expect(suggest(gazetteer, '桜上水')[0].nameEn).not.toMatch(/cherry/i);
  expect(suggest(gazetteer, 'Yotsuya').map(({ name }) => name)).not.toContain('保谷');
  expect(readFileSync(join(packDir, 'places/stations.tsv'), 'utf8')).not.toContain('\ufffd');
});

test.each([
  ['〒150-0043 渋谷区道玄坂2-3-4', '東京都渋谷区'],
  ['福岡市博多区博多駅中央街1-1', '福岡県福岡市博多区'],
  ['さいたま市大宮区錦町630', '埼玉県さいたま市大宮区'],
  ['東京都西多摩郡瑞穂町箱根ケ崎2335', '東京都瑞穂町'],
  ['横浜市山下町10', '神奈川県横浜市'],
])('%s resolves to its municipality, and says so', (address, matched) => {
  expect(geocode(gazetteer, address)).toMatchObject({ precision: 'city', matched });
});

test("Tokyo's tile has land, railways and named stations, and the open sea has none", async () => {
  const archive = openArchive(readFileSync(join(packDir, 'map/overview.pmtiles')));
  const tile = Buffer.from((await archive.getZxy(10, 909, 403)).data).toString();
  for (const word of ['earth', 'rail', 'station', '渋谷', 'Shibuya']) expect(tile).toContain(word);
  expect(await archive.getZxy(10, 925, 410)).toBeUndefined();
});

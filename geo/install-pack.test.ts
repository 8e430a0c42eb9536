import { appendFileSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { installPack } from './install-pack';
import { destinationsIn, scratchFolder, writeSmallPack } from './testing/small-pack';

let folder;
const inPack = (path) => join(folder, 'pack', path);
const install = (publisher?) => installPack(inPack(''), destinationsIn(folder), publisher);
const built = (path) => readFileSync(join(folder, path));
const rewrite = (change) => (file) => writeFileSync(file, change(readFileSync(file, 'utf8')));
const addZipped = (row) => (file) =>
  writeFileSync(file, gzipSync(`${gunzipSync(readFileSync(file))}${row}\n`));

beforeEach(() => {
  folder = scratchFolder();
  writeSmallPack(inPack(''));
});
afterEach(() => rmSync(folder, { recursive: true }));

test.each([
  ['places/stations.tsv', 'is missing', rmSync],
  [
    'places/stations.tsv',
    'has no column "romaji"',
    rewrite((text) => text.replace('romaji', 'en')),
  ],
  ['places/stations.tsv', 'has no rows', rewrite((text) => text.split('\n')[0])],
  ['places/stations.tsv', 'line 12: has 2 cells', (file) => appendFileSync(file, 'a\tb\n')],
  [
    'places/stations.tsv',
    'line 2: "passengers_per_day" cannot be "many"',
    rewrite((text) => text.replace('2000000', 'many')),
  ],
  [
    'places/stations.tsv',
    'line 2: refers to the unknown prefecture "江戸"',
    rewrite((text) => text.replace('東京都', '江戸')),
  ],
  [
    'places/prefectures.tsv',
    'line 2: 139, 35 is not in Japan',
    rewrite((text) => text.replace(/35\.\d+\t139/, '139\t35')),
  ],
  [
    'places/municipalities.tsv',
    'line 3: repeats "c0"',
    rewrite((text) => text.replace('c1', 'c0')),
  ],
  [
    'places/municipalities.tsv',
    'not valid for encoding utf-8',
    (file) => appendFileSync(file, Uint8Array.of(0x8f, 0x61)),
  ],
  ['places/towns.tsv.gz', 'unexpected end of file', (file) => truncateSync(file, 200)],
  ['places/blocks.tsv.gz', 'refers to the unknown town "c0 9"', addZipped('c0\t9\t1\t35\t139')],
  ['map/overview.pmtiles', 'is not a PMTiles version 3 archive', rewrite(() => '<html>')],
  [
    'map/streets.pmtiles',
    'is cut short',
    (file) => truncateSync(file, readFileSync(file).length - 5),
  ],
  ['map/glyphs/NotoSans-Medium/0-255.pbf', 'is missing', rmSync],
  ['map/glyphs/NotoSans-Medium/0-255.pbf', 'is not an uncompressed glyph range', rewrite(gzipSync)],
  ['licenses', 'is missing', (path) => rmSync(path, { recursive: true })],
])('a broken %s is named, with "%s", and the last build stays', async (path, cause, damage) => {
  await install();
  const before = built('server/places/names.txt');
  damage(inPack(path));

  const { message } = await install().catch((error) => error);
  expect(message).toContain(`${inPack(path)}: `);
  expect(message).toContain(cause);
  expect(built('server/places/names.txt')).toEqual(before);
});

test('tables saved on Windows, with a byte order mark, give the same index', async () => {
  await install();
  const before = built('server/places/places.jsonl');
  rewrite((text) => `\ufeff${text.replaceAll('\n', '\r\n')}`)(inPack('places/stations.tsv'));
  await install();
  expect(built('server/places/places.jsonl')).toEqual(before);
});

test('phones get the same tiles as the web, and every glyph range in one file', async () => {
  writeFileSync(inPack('map/glyphs/NotoSans-Medium/256-511.pbf'), Uint8Array.of(0x0a, 1, 7));
  await install();
  expect(built('phone/streets.pmtiles')).toEqual(built('server/map/streets.pmtiles'));
  expect([...built('phone/glyphs.pbf')]).toEqual([0x0a, 0, 0x0a, 1, 7]);
});

test('credits name the publisher, unless the pack brings its own', async () => {
  await install('Example KK');
  const standard = JSON.parse(built('phone/about.json').toString()).credits;
  expect(standard.sources.join()).toMatch(/OpenStreetMap.*OpenMapTiles.*国土交通省.*Example KK/);
  expect(standard.licences).toEqual([{ name: 'Example', text: 'Example terms' }]);

  writeFileSync(inPack('credits.txt'), 'One\nTwo\n');
  await install();
  expect(JSON.parse(built('server/map/about.json').toString()).credits.sources).toEqual([
    'One',
    'Two',
  ]);
});

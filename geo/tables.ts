// The place tables of a pack: their columns, and how they are read and written.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { isInJapanBounds, type Point } from '@food-rescue/core/rules/distance';
import { reading } from './pack-error';

const OPTIONAL = /^/;
const REQUIRED = /./;
const COUNT = /^\d*$/;

/** Besides these, every table has `lat` and `lng`. Other columns are ignored. */
const TABLES = {
  prefectures: {
    file: 'prefectures.tsv',
    columns: { name: REQUIRED, kana: OPTIONAL, romaji: OPTIONAL },
  },
  municipalities: {
    file: 'municipalities.tsv',
    columns: {
      city_code: REQUIRED,
      prefecture: REQUIRED,
      county: OPTIONAL,
      city: REQUIRED,
      ward: OPTIONAL,
      city_kana: OPTIONAL,
      ward_kana: OPTIONAL,
      city_romaji: OPTIONAL,
      ward_romaji: OPTIONAL,
    },
  },
  stations: {
    file: 'stations.tsv',
    columns: {
      name: REQUIRED,
      kana: OPTIONAL,
      romaji: OPTIONAL,
      prefecture: REQUIRED,
      city_code: OPTIONAL,
      passengers_per_day: COUNT,
      lines: OPTIONAL,
    },
  },
  towns: {
    file: 'towns.tsv.gz',
    columns: {
      city_code: REQUIRED,
      town_id: REQUIRED,
      name: REQUIRED,
      base_name: OPTIONAL,
      chome: COUNT,
      base_kana: OPTIONAL,
      base_romaji: OPTIONAL,
    },
  },
  blocks: {
    file: 'blocks.tsv.gz',
    columns: { city_code: REQUIRED, town_id: REQUIRED, block: REQUIRED },
  },
};

export type TableName = keyof typeof TABLES;
export type Row<Name extends TableName> = Point &
  Record<keyof (typeof TABLES)[Name]['columns'], string>;

const MAY_BE_EMPTY: TableName[] = ['towns', 'blocks'];

function tablePath(packDir: string, name: TableName): string {
  return join(packDir, 'places', TABLES[name].file);
}

function readText(file: string): string {
  const bytes = readFileSync(file);
  return new TextDecoder('utf-8', { fatal: true }).decode(
    file.endsWith('.gz') ? gunzipSync(bytes) : bytes,
  );
}

/** Checks each row and hands it to `take`, whose own errors are reported with the line too. */
export function readTable<Name extends TableName>(
  packDir: string,
  name: Name,
  take: (row: Row<Name>) => void,
): Promise<void> {
  const file = tablePath(packDir, name);
  return reading(file, () => {
    const [head = '', ...lines] = readText(file).split(/\r?\n/);
    const header = head.split('\t');
    const rules = Object.entries({ ...TABLES[name].columns, lat: REQUIRED, lng: REQUIRED });
    const columns = rules.map(([column, rule]) => {
      if (!header.includes(column)) throw new Error(`has no column "${column}"`);
      return { column, rule, at: header.indexOf(column) };
    });
    if (!lines.some(Boolean) && !MAY_BE_EMPTY.includes(name)) throw new Error('has no rows');

    const parse = (line: string): Row<Name> => {
      const cells = line.split('\t');
      if (cells.length !== header.length) {
        throw new Error(`has ${cells.length} cells, but the header has ${header.length}`);
      }
      const row: Record<string, string | number> = {};
      for (const { column, rule, at } of columns) {
        const cell = cells[at] ?? '';
        if (!rule.test(cell)) throw new Error(`"${column}" cannot be "${cell}"`);
        row[column] = cell;
      }
      const point = { lat: Number(row.lat), lng: Number(row.lng) };
      if (!isInJapanBounds(point)) throw new Error(`${row.lat}, ${row.lng} is not in Japan`);
      return Object.assign(row, point) as Row<Name>;
    };

    lines.forEach((line, at) => {
      try {
        if (line) take(parse(line));
      } catch (error) {
        throw new Error(`line ${at + 2}: ${(error as Error).message}`, { cause: error });
      }
    });
  });
}

export function writeTable<Name extends TableName>(
  packDir: string,
  name: Name,
  rows: Partial<Row<Name>>[],
): void {
  const file = tablePath(packDir, name);
  const header = [...Object.keys(TABLES[name].columns), 'lat', 'lng'] as (keyof Row<Name>)[];
  const lines = [header, ...rows.map((row) => header.map((column) => row[column] ?? ''))];
  const text = lines.map((cells) => `${cells.join('\t')}\n`).join('');
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, file.endsWith('.gz') ? gzipSync(text) : text);
}

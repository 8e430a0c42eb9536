import type { Block } from '../apps/api/src/modules/places/index-format';
import { readTable, type Row } from './tables';

export type TownRow = Row<'towns'> & { blocks: Block[] };

export interface PackPlaces {
  prefectures: Row<'prefectures'>[];
  municipalities: Row<'municipalities'>[];
  stations: Row<'stations'>[];
  towns: TownRow[];
}

function mustKnow<Value>(known: Map<string, Value>, key: string, what: string): Value {
  const value = known.get(key);
  if (value === undefined) throw new Error(`refers to the unknown ${what} "${key}"`);
  return value;
}

function addOnce<Value>(known: Map<string, Value>, key: string, value: Value): void {
  if (known.has(key)) throw new Error(`repeats "${key}"`);
  known.set(key, value);
}

/** Reads a pack's tables and checks that they agree with each other. */
export async function readPlaces(packDir: string): Promise<PackPlaces> {
  const prefectures = new Map<string, Row<'prefectures'>>();
  const municipalities = new Map<string, Row<'municipalities'>>();
  const towns = new Map<string, TownRow>();
  const stations: Row<'stations'>[] = [];

  await readTable(packDir, 'prefectures', (row) => addOnce(prefectures, row.name, row));
  await readTable(packDir, 'municipalities', (row) => {
    mustKnow(prefectures, row.prefecture, 'prefecture');
    addOnce(municipalities, row.city_code, row);
  });
  await readTable(packDir, 'stations', (row) => {
    mustKnow(prefectures, row.prefecture, 'prefecture');
    if (row.city_code) mustKnow(municipalities, row.city_code, 'city_code');
    stations.push(row);
  });
  await readTable(packDir, 'towns', (row) => {
    mustKnow(municipalities, row.city_code, 'city_code');
    // 南郷通七丁目北 has no chōme number and 六丁目 no base name: each is a town by itself.
    const alone = row.chome && row.base_name ? {} : { base_name: row.name, chome: '' };
    addOnce(towns, `${row.city_code} ${row.town_id}`, Object.assign(row, alone, { blocks: [] }));
  });
  await readTable(packDir, 'blocks', ({ city_code, town_id, block, lat, lng }) => {
    const town = mustKnow(towns, `${city_code} ${town_id}`, 'town');
    // A few cities letter their blocks; those addresses resolve to the town.
    if (/^\d+$/.test(block)) town.blocks.push([Number(block), lat, lng]);
  });

  return {
    prefectures: [...prefectures.values()],
    municipalities: [...municipalities.values()],
    stations,
    towns: [...towns.values()],
  };
}

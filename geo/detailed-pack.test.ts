// Runs only when GEO_DIR names a detailed pack.
import { metresBetween } from '@food-rescue/core/rules/distance';
import { beforeAll, describe, expect, test } from 'vitest';
import { geocode } from '../apps/api/src/modules/places/geocode';
import { areaName } from '../apps/api/src/modules/places/index-format';
import { suggest } from '../apps/api/src/modules/places/suggest';
import { buildGazetteer } from './testing/gazetteer';

describe.runIf(process.env.GEO_DIR)('with the detailed pack', () => {
  let gazetteer;
  beforeAll(async () => {
    gazetteer = await buildGazetteer(process.env.GEO_DIR);
  }, 180_000);

  function misread(areas, write) {
    const tried = areas.flatMap((area) =>
      gazetteer.townsOf(area).flatMap((town) => town.parts.map((part) => write(area, town, part))),
    );
    const wrong = tried.filter(({ address, point }) => {
      const found = geocode(gazetteer, address);
      return typeof found === 'string' || metresBetween(found, point) > 1;
    });
    return { tried: tried.length, wrong: wrong.map(({ address }) => address) };
  }

  test("every town in Tokyo's wards is found from its short form, to the block", () => {
    const wards = gazetteer.areas.filter(
      ({ prefecture, city }) => prefecture === '東京都' && city.endsWith('区'),
    );
    const { tried, wrong } = misread(wards, (area, town, part) => {
      const [block = 1, lat = part.lat, lng = part.lng] = part.blocks.at(-1) ?? [];
      const numbers = [...(part.chome ? [part.chome] : []), block, 5].join('-');
      return { address: `${area.city}${town.name}${numbers} 第一ビル2F`, point: { lat, lng } };
    });
    expect(tried).toBeGreaterThan(3000);
    expect(wrong).toEqual([]);
  }, 120_000);

  test('across Japan, 99% of towns are found from their published names', () => {
    const sample = gazetteer.areas.filter((_, at) => at % 40 === 0);
    const { tried, wrong } = misread(sample, (area, _, part) => ({
      address: areaName(area) + part.name,
      point: part,
    }));
    expect(tried).toBeGreaterThan(2000);
    expect(wrong.length / tried, wrong.join(' ')).toBeLessThan(0.01);
  }, 120_000);

  test.each([
    ['ｼﾌﾞﾔ', '渋谷'],
    ['さんげんぢゃや', '三軒茶屋'],
    ['Omotesando', '表参道'],
    ['Ōtemachi', '大手町'],
    ['福岡', '福岡市'],
    ['道玄坂', '道玄坂'],
  ])('%s suggests %s', (typed, name) => {
    expect(suggest(gazetteer, typed)[0].name).toBe(name);
  });

  test('the stations called 府中 come busiest first', () => {
    const regions = suggest(gazetteer, '府中駅').map(({ region }) => region.slice(0, 3));
    expect(regions.slice(0, 3)).toEqual(['東京都', '広島県', '徳島県']);
  });
});

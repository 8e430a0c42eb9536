import type { AboutPack } from '@food-rescue/core/rules/geo-pack';
import { apiAddress } from '@/lib/api/address';
import { http } from '@/lib/api/client';
import { ApiError } from '@/lib/api/errors';
import type { GeoPack } from '@/lib/map/pack';

/** The pack that our server was built with. */
export async function loadGeoPack(): Promise<GeoPack> {
  const folder = apiAddress('/geo/map');
  const { data: about } = await http.get<AboutPack>(`${folder}/about.json`).catch(() => {
    throw new ApiError('unreachable');
  });
  return {
    overview: `${folder}/overview.pmtiles`,
    streets: `${folder}/streets.pmtiles`,
    glyphs: `${folder}/glyphs/{fontstack}/{range}.pbf`,
    ...about,
  };
}

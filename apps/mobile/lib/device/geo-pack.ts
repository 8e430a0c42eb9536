/* eslint-disable @typescript-eslint/no-require-imports -- how Metro bundles assets */
import type { AboutPack } from '@food-rescue/core/rules/geo-pack';
import { Asset } from 'expo-asset';
import type { GeoPack } from '@/lib/map/pack';

/** MapLibre reads byte ranges, which needs a real file: Android keeps assets inside the APK. */
async function fileOf(module: number): Promise<string> {
  const { localUri } = await Asset.fromModule(module).downloadAsync();
  if (!localUri) throw new Error('A map asset has no file');
  return localUri;
}

/** The pack that `npm run build:geo` put among the app's assets. It needs no connection. */
export async function loadGeoPack(): Promise<GeoPack> {
  const [overview, streets, glyphs] = await Promise.all([
    fileOf(require('../../assets/geo/overview.pmtiles')),
    fileOf(require('../../assets/geo/streets.pmtiles')),
    fileOf(require('../../assets/geo/glyphs.pbf')),
  ]);
  return { ...(require('../../assets/geo/about.json') as AboutPack), overview, streets, glyphs };
}

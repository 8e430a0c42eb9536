import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { Gazetteer } from '../../apps/api/src/modules/places/gazetteer';
import { installPack } from '../install-pack';
import { destinationsIn, scratchFolder, writeSmallPack } from './small-pack';

/** Builds a pack as `npm run build:geo` would, and opens it. The small pack by default. */
export async function buildGazetteer(packDir?: string): Promise<Gazetteer> {
  const folder = scratchFolder();
  try {
    if (!packDir) writeSmallPack(join(folder, 'pack'));
    await installPack(packDir ?? join(folder, 'pack'), destinationsIn(folder));
    return new Gazetteer(destinationsIn(folder).serverDir);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

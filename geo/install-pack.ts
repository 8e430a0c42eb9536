import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { MAP_FONT, type AboutPack } from '@food-rescue/core/rules/geo-pack';
import { readCredits } from './credits';
import { writePlaceIndex } from './index-places';
import { openArchive, readArchive, readGlyphs } from './map-files';
import { reading } from './pack-error';
import { readPlaces } from './read-places';

export interface Destinations {
  /** The place index, and the map as the web app fetches it. */
  serverDir: string;
  /** The map as the phone app bundles it. */
  phoneDir: string;
}

function write(file: string, data: string | Buffer): void {
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, data);
}

/** Checks a whole pack, and only then replaces what was built before. */
export async function installPack(
  packDir: string,
  { serverDir, phoneDir }: Destinations,
  publisher = 'Food Rescue',
): Promise<void> {
  const overview = await readArchive(packDir, 'overview');
  const streets = await readArchive(packDir, 'streets');
  const glyphs = await readGlyphs(packDir);
  const about: AboutPack = {
    hasStreets: (await openArchive(streets).getHeader()).numAddressedTiles > 1,
    credits: await reading(join(packDir, 'licenses'), () => readCredits(packDir, publisher)),
  };
  const bothGet = {
    'overview.pmtiles': overview,
    'streets.pmtiles': streets,
    'about.json': JSON.stringify(about),
  };
  const places = await readPlaces(packDir);

  for (const folder of [serverDir, phoneDir]) rmSync(folder, { recursive: true, force: true });
  writePlaceIndex(places, join(serverDir, 'places'));
  for (const [name, data] of Object.entries(bothGet)) {
    write(join(serverDir, 'map', name), data);
    write(join(phoneDir, name), data);
  }
  for (const [name, data] of glyphs) write(join(serverDir, 'map', 'glyphs', MAP_FONT, name), data);
  // App assets have no folders to put in a URL template. Joined protocol buffers are one valid
  // message, and MapLibre Native keeps only the range it asked for, so one file serves them all.
  write(join(phoneDir, 'glyphs.pbf'), Buffer.concat([...glyphs.values()]));
}

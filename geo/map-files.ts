import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { MAP_FONT, type TileArchive } from '@food-rescue/core/rules/geo-pack';
import { PMTiles, TileType } from 'pmtiles';
import { reading } from './pack-error';

/** Opens an archive that is already in memory. */
export function openArchive(bytes: Buffer): PMTiles {
  return new PMTiles({
    getKey: () => 'archive',
    getBytes: async (offset, length) => ({
      data: Uint8Array.from(bytes.subarray(offset, offset + length)).buffer,
    }),
  });
}

export function readArchive(packDir: string, name: TileArchive): Promise<Buffer> {
  const file = join(packDir, 'map', `${name}.pmtiles`);
  return reading(file, async () => {
    const bytes = readFileSync(file);
    if (bytes.toString('latin1', 0, 8) !== 'PMTiles\x03') {
      throw new Error('is not a PMTiles version 3 archive');
    }
    const header = await openArchive(bytes).getHeader();
    if (header.tileType !== TileType.Mvt) throw new Error('does not hold vector tiles');
    const needed = header.tileDataOffset + (header.tileDataLength ?? 0);
    if (bytes.length < needed) throw new Error(`is cut short: ${bytes.length} of ${needed} bytes`);
    return bytes;
  });
}

// A glyph file is a protocol buffer whose only field is number 1, length-delimited.
const GLYPH_FILE_TAG = 0x0a;

/** The glyph ranges of the map's font, by file name. */
export async function readGlyphs(packDir: string): Promise<Map<string, Buffer>> {
  const folder = join(packDir, 'map', 'glyphs', MAP_FONT);
  const listed = await reading(folder, () => readdirSync(folder));
  const ranges = new Map<string, Buffer>();
  for (const name of new Set(['0-255.pbf', ...listed.filter((file) => file.endsWith('.pbf'))])) {
    const file = join(folder, name);
    await reading(file, () => {
      const bytes = readFileSync(file);
      if (bytes[0] !== GLYPH_FILE_TAG) throw new Error('is not an uncompressed glyph range');
      ranges.set(name, bytes);
    });
  }
  return ranges;
}

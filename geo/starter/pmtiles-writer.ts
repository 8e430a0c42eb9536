// The pmtiles package only reads. Format: https://github.com/protomaps/PMTiles/blob/main/spec/v3/spec.md
import { gzipSync } from 'node:zlib';
import { JAPAN_BOUNDS } from '@food-rescue/core/rules/distance';
import { Compression, TileType, zxyToTileId } from 'pmtiles';

export interface Tile {
  z: number;
  x: number;
  y: number;
  data: Uint8Array;
}

const HEADER_BYTES = 127;
const FIRST_READ_BYTES = 16_384;

function varint(value: number): number[] {
  return value < 128 ? [value] : [(value % 128) + 128, ...varint(Math.floor(value / 128))];
}

/** An archive of vector tiles, few enough for one directory. */
export function packTiles(tiles: Tile[], layers: string[]): Buffer {
  const entries = tiles
    .map(({ z, x, y, data }) => ({ id: zxyToTileId(z, x, y), bytes: gzipSync(data) }))
    .sort((one, other) => one.id - other.id);
  const directory = gzipSync(
    Uint8Array.from(
      [
        entries.length,
        ...entries.map(({ id }, at) => id - (entries[at - 1]?.id ?? 0)),
        ...entries.map(() => 1),
        ...entries.map(({ bytes }) => bytes.length),
        // An offset is stored plus one, and 0 means "straight after the last tile".
        ...entries.map((_, at) => (at === 0 ? 1 : 0)),
      ].flatMap(varint),
    ),
  );
  if (HEADER_BYTES + directory.length > FIRST_READ_BYTES) throw new Error('Too many tiles.');
  const metadata = gzipSync(
    JSON.stringify({ vector_layers: layers.map((id) => ({ id, fields: {} })) }),
  );
  const tileData = Buffer.concat(entries.map(({ bytes }) => bytes));

  const header = Buffer.alloc(HEADER_BYTES);
  header.write('PMTiles\x03', 'latin1');
  const metadataAt = HEADER_BYTES + directory.length;
  const tilesAt = metadataAt + metadata.length;
  [
    [HEADER_BYTES, directory.length],
    [metadataAt, metadata.length],
    [tilesAt, 0],
    [tilesAt, tileData.length],
    [entries.length, entries.length, entries.length],
  ]
    .flat()
    .forEach((value, at) => header.writeBigUInt64LE(BigInt(value), 8 + at * 8));
  const zooms = tiles.map(({ z }) => z);
  const [minZoom, maxZoom] = [Math.min(...zooms), Math.max(...zooms)];
  header.set([1, Compression.Gzip, Compression.Gzip, TileType.Mvt, minZoom, maxZoom], 96);
  const { west, south, east, north } = JAPAN_BOUNDS;
  [west, south, east, north].forEach((edge, at) => header.writeInt32LE(edge * 1e7, 102 + at * 4));
  header.writeUInt8(minZoom, 118);
  header.writeInt32LE(((west + east) / 2) * 1e7, 119);
  header.writeInt32LE(((south + north) / 2) * 1e7, 123);
  return Buffer.concat([header, directory, metadata, tileData]);
}

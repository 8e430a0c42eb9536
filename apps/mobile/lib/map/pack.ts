import type { AboutPack, TileArchive } from '@food-rescue/core/rules/geo-pack';

/** The built geo pack, and where MapLibre finds its files. */
export type GeoPack = AboutPack & Record<TileArchive | 'glyphs', string>;

import type { PackCredits, TileArchive } from '@food-rescue/core/rules/geo-pack';

/** Where MapLibre finds the built geo pack. */
export interface GeoPack extends Record<TileArchive | 'glyphs', string> {
  credits: PackCredits;
}

// What the pack builder and the app's map agree on.

export const TILE_ARCHIVES = ['overview', 'streets'] as const;
export type TileArchive = (typeof TILE_ARCHIVES)[number];

/** The one font of every map label. Kanji and kana come from the device. */
export const MAP_FONT = 'NotoSans-Medium';

export interface PackCredits {
  /** One source a line, with its web addresses. */
  sources: string[];
  licences: { name: string; text: string }[];
}

/** The built `about.json`. */
export interface AboutPack {
  hasStreets: boolean;
  credits: PackCredits;
}

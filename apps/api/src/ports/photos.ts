export type PreparedPhoto =
  | { outcome: 'ready'; large: Buffer; small: Buffer }
  | { outcome: 'not_a_photo' | 'photo_too_large' };

export interface PhotoProcessor {
  /** Gives upright WebP copies that carry no metadata. */
  prepare(bytes: Uint8Array): Promise<PreparedPhoto>;
}

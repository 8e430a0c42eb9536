import { MOST_PHOTO_PIXELS } from '@food-rescue/core/rules/photos';
import type { PhotoProcessor } from '../ports/photos';

const FORMATS = ['jpeg', 'png', 'webp'];
const FIT = { fit: 'inside', withoutEnlargement: true } as const;
const LARGE_PX = 1280;
const SMALL_PX = 640;

export const sharpPhotos: PhotoProcessor = {
  async prepare(bytes) {
    const { default: sharp } = await import('sharp');
    try {
      const image = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
      const { format, width, height } = await image.metadata();
      if (!FORMATS.includes(format)) return { outcome: 'not_a_photo' };
      if (width * height > MOST_PHOTO_PIXELS) return { outcome: 'photo_too_large' };
      const large = await image.autoOrient().resize(LARGE_PX, LARGE_PX, FIT).webp().toBuffer();
      const small = await sharp(large).resize(SMALL_PX, SMALL_PX, FIT).webp().toBuffer();
      return { outcome: 'ready', large, small };
    } catch {
      return { outcome: 'not_a_photo' };
    }
  },
};

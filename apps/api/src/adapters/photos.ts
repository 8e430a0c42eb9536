import type { PhotoProcessor } from '../ports/photos';

export const sharpPhotos: PhotoProcessor = {};

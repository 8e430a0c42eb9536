export const LARGEST_PHOTO_BYTES = 25 * 1024 * 1024;
export const MOST_PHOTO_PIXELS = 110_000_000;
export const MOST_SHOP_PHOTOS = 5;

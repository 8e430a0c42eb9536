import { fileURLToPath } from 'node:url';

// The built server, apps/api/dist/main.js, lies as deep as this file, so these hold for both.
const fromRoot = (path: string): string =>
  fileURLToPath(new URL(`../../../${path}`, import.meta.url));

export const MIGRATIONS_DIR = fromRoot('apps/api/migrations');
export const WEB_DIR = fromRoot('dist/web');
export const GEO_PACK_DIR = fromRoot('dist/geo');

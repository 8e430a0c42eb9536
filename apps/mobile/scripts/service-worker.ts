import path from 'node:path';
import { generateSW } from 'workbox-build';

/** Lets the web app open with no network: every screen is kept, and fonts and photos once seen. */
export async function writeServiceWorker(outDir: string): Promise<void> {
  await generateSW({
    globDirectory: outDir,
    swDest: path.join(outDir, 'service-worker.js'),
    globPatterns: ['index.html', '_expo/**', 'assets/assets/*.png', 'assets/fonts/*'],
    globIgnores: ['assets/fonts/noto-*'],
    dontCacheBustURLsMatching: /[.-][\da-f]{32}\./,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(v1|geo|vendor)\//],
    runtimeCaching: [
      { urlPattern: /\/assets\/fonts\//, handler: 'CacheFirst', options: { cacheName: 'fonts' } },
      {
        urlPattern: /\/vendor\//,
        handler: 'StaleWhileRevalidate',
        options: { cacheName: 'vendor' },
      },
      {
        urlPattern: /\/v1\/photos\//,
        handler: 'CacheFirst',
        options: { cacheName: 'photos', expiration: { maxEntries: 150 } },
      },
    ],
    clientsClaim: true,
    skipWaiting: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
}

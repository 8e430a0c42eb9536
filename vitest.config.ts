import { defineConfig } from 'vitest/config';

export const shared = {
  // A zone far from Japan's, with summer time, shows up any use of the machine's own.
  env: { TZ: 'America/New_York' },
  testTimeout: 120_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 30_000 } },
};

export default defineConfig({
  test: {
    ...shared,
    include: ['{packages/core,apps/api,geo}/**/*.test.ts'],
    exclude: ['**/node_modules/**', '**/*.postgres.test.ts'],
  },
});

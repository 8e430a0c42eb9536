import { defineConfig } from 'vitest/config';
import { shared } from './vitest.config.ts';

export default defineConfig({
  test: {
    ...shared,
    include: ['apps/api/**/*.test.ts'],
    globalSetup: 'apps/api/src/testing/postgres-setup.ts',
  },
});

import { defineConfig } from 'vitest/config';

// Supplies DATABASE_URL when the environment does not.
process.loadEnvFile(new URL('dev/defaults.env', import.meta.url));

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/global-setup.ts',
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});

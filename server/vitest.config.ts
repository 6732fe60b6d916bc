import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    // Loading the server once per worker, not once per file, halves the run.
    isolate: false,
    testTimeout: process.env.SOAK ? 900_000 : 60_000,
    hookTimeout: 60_000,
  },
});

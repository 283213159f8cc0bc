import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/{s3,recovery,release}/**'],
    globalSetup: 'test/support/globalSetup.ts',
    // Each file has its own app and database, so workers can keep their loaded modules.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 10_000 } },
  },
});

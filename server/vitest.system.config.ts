import { defineConfig } from 'vitest/config';

// These tests need SeaweedFS, initdb or the npm registry, so `npm test` leaves them out.
export default defineConfig({
  test: {
    include: ['test/{s3,recovery,release}/*.test.ts'],
    testTimeout: 90_000,
    hookTimeout: 90_000,
    expect: { requireAssertions: true },
  },
});

import { defineConfig } from 'vitest/config';

// These tests start SeaweedFS or PostgreSQL themselves, so `npm test` leaves them out.
export default defineConfig({
  test: {
    include: ['test/{s3,recovery,release}/*.test.ts'],
    testTimeout: 90_000,
    hookTimeout: 90_000,
    expect: { requireAssertions: true },
  },
});

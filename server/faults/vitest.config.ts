import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['*.fault.ts'],
    globalSetup: 'requirePostgres.ts',
    reporters: ['verbose'],
    // The runs mostly wait, for heartbeats and locks to go stale.
    maxWorkers: 4,
    testTimeout: 3 * 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 60_000, interval: 200 } },
  },
});

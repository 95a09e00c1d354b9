import { defineConfig } from 'vitest/config';

export default defineConfig({
  // From a git URL, npm installs and builds the whole project first.
  test: {
    include: ['*.check.ts'],
    reporters: ['verbose'],
    testTimeout: 30 * 60_000,
    hookTimeout: 120_000,
  },
});

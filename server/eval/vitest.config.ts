import { defineConfig } from 'vitest/config';

export default defineConfig({
  // The first run downloads the model.
  test: {
    include: ['*.check.ts'],
    reporters: ['verbose'],
    testTimeout: 10 * 60_000,
    hookTimeout: 60 * 60_000,
  },
});

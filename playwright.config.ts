import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/chromium';

// The journeys run against the built server and app: `npm run build` comes first.
export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // These only bound a hang. They are wide enough for a slow, busy machine.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    screenshot: 'only-on-failure',
  },
});

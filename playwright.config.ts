import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './test/browser/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'output/browser-tests',
  globalSetup: require.resolve('./test/browser/support/globalSetup'),
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 45_000 },
  reporter: 'list',
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Far from every seeded centre's timezone, so that reading the device's timezone shows.
    timezoneId: 'America/Los_Angeles',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
  },
});

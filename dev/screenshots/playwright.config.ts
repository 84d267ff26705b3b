import { defineConfig } from '@playwright/test';
import browserTestConfig from '../../playwright.config';

export default defineConfig(browserTestConfig, {
  testDir: '.',
  testMatch: '*.scenes.ts',
  outputDir: '../../output/failed-scenes',

  use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
});

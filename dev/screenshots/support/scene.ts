import { expect } from '@playwright/test';
import { test } from '../../../test/browser/support/fixtures';
import { emulateFontScale } from './emulateFontScale';
import { findAccessibilityViolations } from './findAccessibilityViolations';
import { getSheetPath } from './outputPaths';
import { largePhone, smallPhone } from './phones';
import { PreviewApp } from './PreviewApp';
import { saveContactSheet } from './saveContactSheet';
import { ScreenshotRecorder } from './ScreenshotRecorder';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const LARGE_FONT_SCALE = 2;

/**
 * Playwright's `test`, with an `app` fixture. The body brings the app to one state, which is then
 * captured at each size in each colour scheme, and with large text, and checked with axe.
 */
export const scene = test.extend<{ app: PreviewApp }>({
  app: [
    async ({ browser, page, preview }, provide, testInfo) => {
      const app = new PreviewApp(page, preview);
      const devtools = await page.context().newCDPSession(page);
      const recorder = new ScreenshotRecorder(page, devtools, app, testInfo);
      await recorder.emulatePhone(largePhone);
      await provide(app);
      if (testInfo.status !== 'passed') {
        return;
      }

      for (const phone of [largePhone, smallPhone]) {
        await recorder.emulatePhone(phone);
        for (const colorScheme of COLOR_SCHEMES) {
          await page.emulateMedia({ colorScheme });
          await recorder.saveScreenshot(colorScheme);
        }
      }

      // axe is slow, so it runs after the captures, which may show a toast.
      const violations = new Set<string>();
      await recorder.emulatePhone(largePhone);
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await app.waitUntilIdle();
        (await findAccessibilityViolations(page)).forEach((line) => violations.add(line));
      }

      await page.emulateMedia({ colorScheme: 'light' });
      await recorder.saveFullLengthScreenshot('light');

      // Scaled text is not restored, so these captures are the last.
      await recorder.emulatePhone(smallPhone);
      await emulateFontScale(page, LARGE_FONT_SCALE);
      await recorder.saveScreenshot('large-text');
      await recorder.saveFullLengthScreenshot('large-text');

      await app.removeRoutes();
      await saveContactSheet(browser, recorder.screenshots, getSheetPath(testInfo));
      expect([...violations], 'Serious or critical axe violations').toEqual([]);
    },
    { auto: true },
  ],
});

import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, type TestInfo } from '@playwright/test';
import { test } from '../../../test/browser/support/fixtures';
import { emulateFontScale } from './emulateFontScale';
import { PreviewApp } from './PreviewApp';
import {
  colorSchemes,
  getAreaName,
  getVariantName,
  LARGE_FONT_SCALE,
  LARGE_TEXT_VARIANT_NAME,
  largePhone,
  OUTPUT_DIRECTORY,
  type Phone,
  phones,
} from './variants';

async function createPhoneEmulator(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  return async ({ viewport, insets }: Phone) => {
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
  };
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // The other mode opens a second page, for cross-origin frames that the app does not have.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, help, nodes }) => nodes.map(({ html }) => `${id}: ${help}: ${html}`));
}

async function saveScreenshot(page: Page, testInfo: TestInfo, variantName: string) {
  const fileName = `${testInfo.title.replace(/\W+/g, '-')}.${variantName}.png`;
  const filePath = path.join(OUTPUT_DIRECTORY, getAreaName(testInfo.file), fileName);
  await page.screenshot({ path: filePath });
  testInfo.attachments.push({ name: variantName, path: filePath, contentType: 'image/png' });
}

/**
 * Playwright's `test`, with an `app` fixture. The body brings the app to one state, which is then
 * captured at each size in each colour scheme, and with large text, and checked with axe.
 */
export const scene = test.extend<{ app: PreviewApp }>({
  app: [
    async ({ page, preview }, provide, testInfo) => {
      const emulatePhone = await createPhoneEmulator(page);
      await emulatePhone(largePhone);
      const app = new PreviewApp(page, preview);
      await provide(app);
      if (testInfo.status !== 'passed') {
        return;
      }

      for (const phone of phones) {
        await emulatePhone(phone);
        for (const colorScheme of colorSchemes) {
          await page.emulateMedia({ colorScheme });
          await app.waitUntilIdle();
          await saveScreenshot(page, testInfo, getVariantName(phone, colorScheme));
        }
      }

      // axe is slow, so it runs after the captures, which may show a toast.
      const violations = new Set<string>();
      await emulatePhone(largePhone);
      for (const colorScheme of colorSchemes) {
        await page.emulateMedia({ colorScheme });
        await app.waitUntilIdle();
        (await findAccessibilityViolations(page)).forEach((line) => violations.add(line));
      }

      // Scaled text is not restored, so this capture is the last.
      await page.emulateMedia({ colorScheme: 'light' });
      await emulateFontScale(page, LARGE_FONT_SCALE);
      await app.waitUntilIdle();
      await saveScreenshot(page, testInfo, LARGE_TEXT_VARIANT_NAME);

      await app.removeRoutes();
      expect([...violations], 'Serious or critical axe violations').toEqual([]);
    },
    { auto: true },
  ],
});

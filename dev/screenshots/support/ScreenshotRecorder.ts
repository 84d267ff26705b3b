import type { CDPSession, Page, TestInfo } from '@playwright/test';
import { measureScrollOverflow } from './measureScrollOverflow';
import { getScreenshotPath } from './outputPaths';
import { largePhone, type Phone } from './phones';
import type { PreviewApp } from './PreviewApp';
import type { Screenshot } from './saveContactSheet';

const MAX_FULL_LENGTH_HEIGHT = 3 * largePhone.viewport.height;
const MEASUREMENT_PASS_COUNT = 2;

/** Emulates a phone, and saves what the page shows on it. */
export class ScreenshotRecorder {
  readonly screenshots: Screenshot[] = [];
  private viewport = largePhone.viewport;

  constructor(
    private readonly page: Page,
    private readonly devtools: CDPSession,
    private readonly app: PreviewApp,
    private readonly testInfo: TestInfo,
  ) {}

  async emulatePhone({ viewport, insets }: Phone): Promise<void> {
    await this.devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await this.setViewport(viewport);
  }

  async saveScreenshot(variantSuffix: string): Promise<void> {
    const variantName = `${this.viewport.width}-${variantSuffix}`;
    await this.app.waitUntilIdle();
    const image = await this.page.screenshot({
      path: getScreenshotPath(this.testInfo, variantName),
    });
    this.screenshots.push({ variantName, image, ...this.viewport });
  }

  /** Lengthens the viewport to show what is below the fold. Saves nothing if the content fits. */
  async saveFullLengthScreenshot(variantSuffix: string): Promise<void> {
    const phoneViewport = this.viewport;
    // A longer window can change the layout, as in `useIsShortWindow`, so it is measured again.
    for (let passIndex = 0; passIndex < MEASUREMENT_PASS_COUNT; passIndex++) {
      const overflow = await measureScrollOverflow(this.page);
      if (overflow > 0) {
        const height = Math.min(this.viewport.height + overflow, MAX_FULL_LENGTH_HEIGHT);
        await this.setViewport({ ...phoneViewport, height });
        await this.app.waitUntilIdle();
      }
    }
    if (this.viewport !== phoneViewport) {
      await this.saveScreenshot(`${variantSuffix}-full-length`);
      await this.setViewport(phoneViewport);
    }
  }

  private async setViewport(viewport: Phone['viewport']): Promise<void> {
    this.viewport = viewport;
    await this.page.setViewportSize(viewport);
  }
}

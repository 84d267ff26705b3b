import { test as base, expect } from '@playwright/test';
import type { StackUrls } from '../../stack/startTestStack';

export interface Preview {
  url: string;
  /** The instant that the server's clock stays at, and that the browser's starts from. */
  time: string;
  stackUrls: StackUrls;
}

/** Points each page at the run's server, and fails a test in which the app throws. */
export const test = base.extend<{ preview: Preview }>({
  preview: JSON.parse(process.env.LAPWING_PREVIEW ?? '{}') as Preview,
  baseURL: ({ preview }, provide) => provide(preview.url),
  page: async ({ page, preview }, provide) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    await page.clock.setSystemTime(preview.time);
    await page.addInitScript(
      (apiPort) => localStorage.setItem('apiPort', apiPort),
      new URL(preview.stackUrls.apiUrl).port,
    );
    await provide(page);
    expect(pageErrors, 'Uncaught errors in the page').toEqual([]);
  },
});

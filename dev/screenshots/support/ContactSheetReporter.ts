import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Page } from '@playwright/test';
import type { FullConfig, Reporter, Suite, TestCase } from '@playwright/test/reporter';
import { getLaunchOptions } from '../../../test/browser/support/chromium';
import { getAreaName, OUTPUT_DIRECTORY, variants } from './variants';

const SHEET_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'sheets');
const COLUMN_COUNT = 5;

function renderFigures(scenes: TestCase[], variantName: string, width: number): string[] {
  return scenes.flatMap(({ title, results }) => {
    const filePath = results.at(-1)?.attachments.find(({ name }) => name === variantName)?.path;
    if (!filePath) {
      return [];
    }
    const source = `data:image/png;base64,${readFileSync(filePath, 'base64')}`;
    return `<div style="width:${width}px">${title}<img width="${width}" src="${source}"></div>`;
  });
}

async function saveSheet(page: Page, figures: string[], fileName: string): Promise<void> {
  const columnCount = Math.min(figures.length, COLUMN_COUNT);
  await page.setContent(`
    <main style="display:inline-grid;grid-template-columns:repeat(${columnCount},auto);align-items:end;
      gap:12px;padding:12px;background:#8494A0;font:bold 16px/24px sans-serif">${figures.join('')}</main>`);
  const filePath = path.join(SHEET_DIRECTORY, fileName);
  await page.locator('main').screenshot({ path: filePath });
  console.log(path.relative(process.cwd(), filePath));
}

/** Puts the run's screenshots side by side, per area and variant. */
export default class ContactSheetReporter implements Reporter {
  private scenes: TestCase[] = [];

  onBegin(_config: FullConfig, suite: Suite): void {
    this.scenes = suite.allTests();
  }

  async onEnd(): Promise<void> {
    rmSync(SHEET_DIRECTORY, { recursive: true, force: true });
    const browser = await chromium.launch(getLaunchOptions());
    const page = await browser.newPage({ viewport: { width: 2100, height: 1300 } });
    for (const file of new Set(this.scenes.map(({ location }) => location.file))) {
      const areaScenes = this.scenes.filter(({ location }) => location.file === file);
      await this.saveAreaSheets(page, getAreaName(file), areaScenes);
    }
    await browser.close();
  }

  private async saveAreaSheets(page: Page, areaName: string, scenes: TestCase[]): Promise<void> {
    for (const { name, phone } of variants) {
      const figures = renderFigures(scenes, name, phone.viewport.width);
      for (let sheetNumber = 1; figures.length > 0; sheetNumber++) {
        const fileName = `${areaName}.${name}.${sheetNumber}.png`;
        await saveSheet(page, figures.splice(0, phone.screensPerSheet), fileName);
      }
    }
  }
}

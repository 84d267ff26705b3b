import type { Browser } from '@playwright/test';
import { largePhone } from './phones';

export interface Screenshot {
  variantName: string;
  image: Buffer;
  width: number;
  height: number;
}

const SHEET_WIDTH = 1900;
const COLUMN_HEIGHT = largePhone.viewport.height;

/** A screenshot that is taller than a phone continues in further columns. */
function renderColumns({ variantName, image, width, height }: Screenshot): string[] {
  const imageUrl = `data:image/png;base64,${image.toString('base64')}`;
  return Array.from({ length: Math.ceil(height / COLUMN_HEIGHT) }, (_, index) => {
    const offset = index * COLUMN_HEIGHT;
    return `<div>${variantName}${index > 0 ? ', continued' : ''}
      <div style="width:${width}px;height:${Math.min(COLUMN_HEIGHT, height - offset)}px;
        background:url(${imageUrl}) 0 -${offset}px / ${width}px"></div></div>`;
  });
}

/** Puts one scene's screenshots side by side in one image. */
export async function saveContactSheet(
  browser: Browser,
  screenshots: Screenshot[],
  filePath: string,
): Promise<void> {
  const page = await browser.newPage({ viewport: { width: SHEET_WIDTH, height: COLUMN_HEIGHT } });
  await page.setContent(`
    <main style="display:flex;flex-wrap:wrap;gap:12px;padding:12px;background:#8494A0;
      font:bold 16px/24px sans-serif">${screenshots.flatMap(renderColumns).join('')}</main>`);
  await page.locator('main').screenshot({ path: filePath });
  await page.close();
}

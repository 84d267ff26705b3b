import path from 'node:path';
import type { TestInfo } from '@playwright/test';

export const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../output/screenshots');

const getAreaName = ({ file }: TestInfo) => path.basename(file, '.scenes.ts');

const getSceneName = ({ title }: TestInfo) => title.replace(/\W+/g, '-');

export function getScreenshotPath(testInfo: TestInfo, variantName: string): string {
  const fileName = `${getSceneName(testInfo)}.${variantName}.png`;
  return path.join(OUTPUT_DIRECTORY, getAreaName(testInfo), fileName);
}

export function getSheetPath(testInfo: TestInfo): string {
  const fileName = `${getAreaName(testInfo)}.${getSceneName(testInfo)}.png`;
  return path.join(OUTPUT_DIRECTORY, 'sheets', fileName);
}

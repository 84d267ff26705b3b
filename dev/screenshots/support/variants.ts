import path from 'node:path';

export const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../output/screenshots');

export const colorSchemes = ['light', 'dark'] as const;

export const largePhone = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
  screensPerSheet: 5,
};

const smallPhone = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0, left: 0, right: 0 },
  screensPerSheet: 10,
};

export type Phone = typeof largePhone;

export const phones = [largePhone, smallPhone];

export const getVariantName = (phone: Phone, colorScheme: string) =>
  `${phone.viewport.width}-${colorScheme}`;

export const LARGE_FONT_SCALE = 2;

export const LARGE_TEXT_VARIANT_NAME = getVariantName(largePhone, 'large-text');

export const variants = [
  ...phones.flatMap((phone) =>
    colorSchemes.map((colorScheme) => ({ name: getVariantName(phone, colorScheme), phone })),
  ),
  { name: LARGE_TEXT_VARIANT_NAME, phone: largePhone },
];

export const getAreaName = (sceneFile: string) => path.basename(sceneFile, '.scenes.ts');

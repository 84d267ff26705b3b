import { mkdirSync } from 'node:fs';
import path from 'node:path';
import palettes from '../../src/theme/palettes.json';
import { OUTPUT_DIRECTORY } from '../screenshots/support/outputPaths';
import { largePhone } from '../screenshots/support/phones';
import { sharp } from './sharp';

const repositoryRoot = path.resolve(__dirname, '../..');

const IMAGE_PATH = path.join(repositoryRoot, 'docs/images/screens.png');
const GAP = 24;
const CORNER_RADIUS = 36;

/** Captures of the scenes tagged `@readme`, from left to right. */
const SCREENSHOT_PATHS = [
  'home/family.390-light.png',
  'schedule/family.390-dark.png',
  'booking/whole-term.390-light.png',
  'progress/progress.390-dark.png',
  'progress/award-detail.390-light.png',
];

const { width, height } = largePhone.viewport;

function roundCorners(screenshotPath: string): Promise<Buffer> {
  const mask = `<svg width="${width}" height="${height}">
    <rect width="${width}" height="${height}" rx="${CORNER_RADIUS}"/>
  </svg>`;
  return sharp(path.join(OUTPUT_DIRECTORY, screenshotPath))
    .resize(width, height)
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .toBuffer();
}

async function generateReadmeImage(): Promise<void> {
  const screens = await Promise.all(SCREENSHOT_PATHS.map(roundCorners));
  const canvas = {
    width: GAP + screens.length * (width + GAP),
    height: height + 2 * GAP,
    channels: 3,
    background: palettes.light.primary,
  };
  mkdirSync(path.dirname(IMAGE_PATH), { recursive: true });
  await sharp({ create: canvas })
    .composite(
      screens.map((input, index) => ({ input, top: GAP, left: GAP + index * (width + GAP) })),
    )
    .png({ compressionLevel: 9 })
    .toFile(IMAGE_PATH);
}

void generateReadmeImage();

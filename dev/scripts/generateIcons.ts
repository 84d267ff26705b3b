import path from 'node:path';
import logoPaths from '../../src/theme/logoPaths.json';
import palettes from '../../src/theme/palettes.json';
import { sharp } from './sharp';

interface IconSpecification {
  size: number;
  /** The share of the image's width that the mark's 100-unit box takes. */
  scale: number;
  birdColor: string;
  waveColor: string;
  backgroundColor?: string;
}

const repositoryRoot = path.resolve(__dirname, '../..');

const { light, dark } = palettes;
const onHero = { birdColor: light.onHero, waveColor: dark.primary };
const silhouette = { birdColor: light.onHero, waveColor: light.onHero };

// Android masks an adaptive icon to the central 66 of 108 dp, and a splash icon to a circle.
const icons: Record<string, IconSpecification> = {
  icon: { size: 1024, scale: 0.88, ...onHero, backgroundColor: light.hero },
  'adaptive-icon': { size: 1024, scale: 0.58, ...onHero },
  'monochrome-icon': { size: 1024, scale: 0.58, ...silhouette },
  'notification-icon': { size: 96, scale: 1.12, ...silhouette },
  'splash-light': { size: 1024, scale: 0.9, birdColor: light.hero, waveColor: dark.primaryPressed },
  'splash-dark': { size: 1024, scale: 0.9, ...onHero },
};

function buildSvg({ size, scale, birdColor, waveColor }: IconSpecification): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    <g transform="translate(50 50) scale(${scale}) translate(-50 -48)">
      <path d="${logoPaths.bird}" fill="${birdColor}" fill-rule="evenodd"/>
      <path d="${logoPaths.wave}" fill="${waveColor}"/>
    </g>
  </svg>`;
}

for (const [name, icon] of Object.entries(icons)) {
  sharp(Buffer.from(buildSvg(icon)))
    // The App Store rejects an icon that has an alpha channel.
    .flatten(icon.backgroundColor ? { background: icon.backgroundColor } : false)
    .toFile(path.join(repositoryRoot, 'assets/brand', `${name}.png`));
}

import { type ColorName, getPalette, type Tone } from './colors';

type ColorPair = [foreground: ColorName, background: ColorName];

const TONES: Tone[] = [
  'primary',
  'success',
  'warning',
  'danger',
  'blue',
  'violet',
  'pink',
  'amber',
];
const TEXT_PAIRS: ColorPair[] = [
  ...(['background', 'surface', 'surfaceMuted'] as const).flatMap((background): ColorPair[] => [
    ['text', background],
    ['textMuted', background],
  ]),
  ...TONES.flatMap((tone): ColorPair[] => [
    [tone, 'background'],
    [tone, 'surface'],
    [tone, `${tone}Tint`],
    ['text', `${tone}Tint`],
  ]),
  ['text', 'surfaceRaised'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'primaryPressed'],
  ['onHero', 'hero'],
  ['onHeroMuted', 'hero'],
];

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

describe.each(['light', 'dark'] as const)('the %s palette', (colorScheme) => {
  function getContrastRatio(pair: ColorPair): number {
    const luminances = pair.map((name) => getLuminance(getPalette(colorScheme)[name]) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances);
  }

  it('gives every text pair a contrast of at least 5.1:1', () => {
    expect(TEXT_PAIRS.filter((pair) => getContrastRatio(pair) < 5.1)).toEqual([]);
  });

  it.each(['background', 'surface'] as const)(
    "gives a control's border a contrast of at least 3:1 on %s",
    (background) => {
      expect(getContrastRatio(['borderStrong', background])).toBeGreaterThanOrEqual(3);
    },
  );
});

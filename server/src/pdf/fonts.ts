import { fileURLToPath } from 'node:url';
import { type Font, openSync } from 'fontkit';

function loadTypeface(name: string) {
  const getPath = (style: string) =>
    fileURLToPath(new URL(`../../assets/fonts/${name}-${style}.ttf`, import.meta.url));
  const paths = { medium: getPath('Medium'), bold: getPath('Bold') };
  return { paths, codePoints: new Set((openSync(paths.medium) as Font).characterSet) };
}

const BRAND_TYPEFACE = loadTypeface('PlusJakartaSans');
/** Adds Cyrillic, Greek, Devanagari and the rest of extended Latin. */
const FALLBACK_TYPEFACE = loadTypeface('NotoSans');

type Typeface = typeof BRAND_TYPEFACE;
export type FontWeight = keyof Typeface['paths'];

const OMISSION_MARK = '[…]';
const EMOJI_OR_INVISIBLE =
  /(?![©®™])\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|\p{Me}|\p{Default_Ignorable_Code_Point}/gu;

function hasGlyphs({ codePoints }: Typeface, text: string): boolean {
  return [...text].every((character) => codePoints.has(character.codePointAt(0) ?? 0));
}

/** NFC selects the font's own accented glyphs, which are better drawn than stacked marks. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(EMOJI_OR_INVISIBLE, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export function isPrintable(text: string): boolean {
  const normalizedText = normalizeText(text);
  return normalizedText !== '' && hasGlyphs(FALLBACK_TYPEFACE, normalizedText);
}

/** Picks one font for all of `text`. A run of words that no font covers becomes `OMISSION_MARK`. */
export function prepareText(text: string, weight: FontWeight) {
  const printableText = normalizeText(text)
    .split(' ')
    .map((word) => (hasGlyphs(FALLBACK_TYPEFACE, word) ? word : OMISSION_MARK))
    .filter((word, index, words) => word !== OMISSION_MARK || words[index - 1] !== OMISSION_MARK)
    .join(' ');
  const typeface = hasGlyphs(BRAND_TYPEFACE, printableText) ? BRAND_TYPEFACE : FALLBACK_TYPEFACE;
  return { printableText, fontPath: typeface.paths[weight] };
}

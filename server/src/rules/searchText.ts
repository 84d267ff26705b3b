/** Removes the differences that a search ignores: case, accents and the style of apostrophe. */
export function normalizeSearchText(text: string): string {
  return text
    .replace(/[‘’ʼ`´]/g, "'")
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .replace(/\s+/g, ' ')
    .toLowerCase();
}

const ZERO_WIDTH_SPACE = '\u200B';

/** The most characters that fit across a card on a 320-point screen with 200% text. */
const MAX_WORD_LENGTH = 13;

export function hasLongWord(text: string): boolean {
  return text.split(/[\s@-]/).some((word) => word.length > MAX_WORD_LENGTH);
}

/** For display only. A line may break after the "@", and before each dot of a long part. */
export function formatEmail(email: string): string {
  return email
    .split('@')
    .map((part) => (hasLongWord(part) ? part.replaceAll('.', `${ZERO_WIDTH_SPACE}.`) : part))
    .join(`@${ZERO_WIDTH_SPACE}`);
}

/** For display only. A line may break after the scope. */
export function formatPackageName(name: string): string {
  return name.replace('/', `/${ZERO_WIDTH_SPACE}`);
}

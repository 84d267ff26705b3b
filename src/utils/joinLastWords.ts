/** A longer pair may not fit on one line of a 320-point screen with 200% text. */
const MAX_JOINED_LENGTH = 12;

/** For display only. Keeps a short ending, such as "Winter term" or "Stage 3", on one line. */
export function joinLastWords(text: string): string {
  return text.replace(/\S+ \S+$/, (lastWords) =>
    lastWords.length > MAX_JOINED_LENGTH ? lastWords : lastWords.replace(' ', '\u00a0'),
  );
}

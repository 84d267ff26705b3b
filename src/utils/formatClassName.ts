/** A no-break space keeps the level's number from wrapping onto a line of its own. */
export function formatClassName(programName: string, levelName: string): string {
  return `${programName} · ${levelName.replace(/ (?=\d+$)/, '\u00a0')}`;
}

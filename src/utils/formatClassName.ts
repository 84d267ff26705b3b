/** A no-break space keeps the level's number from wrapping onto a line of its own. */
export function formatLevelName(levelName: string): string {
  return levelName.replace(/ (?=\d+$)/, '\u00a0');
}

export function formatClassName(programName: string, levelName: string): string {
  return `${programName} · ${formatLevelName(levelName)}`;
}

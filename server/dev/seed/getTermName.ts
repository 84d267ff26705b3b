const SEASONS = ['Winter', 'Spring', 'Summer', 'Autumn'];

/** Names a term after the season of `middleDate`, which is `YYYY-MM-DD`. Winter starts in December. */
export function getTermName(middleDate: string): string {
  const month = Number(middleDate.slice(5, 7));
  return `${SEASONS[Math.floor((month % 12) / 3)]} term`;
}

export const MAX_STUDENTS_PER_ACCOUNT = 12;

/** The lowest index that no other student of the account has. */
export function chooseColorIndex(usedIndexes: number[]): number {
  let colorIndex = 0;
  while (usedIndexes.includes(colorIndex)) {
    colorIndex += 1;
  }
  return colorIndex;
}

export interface RowMessage {
  /** As a spreadsheet numbers it: the first record of the file is 1. */
  rowNumber: number;
  /** The column's header. Absent when the message concerns the whole row. */
  column?: string;
  message: string;
}

export interface Change {
  rowNumber: number;
  /** Changes are counted by this label, such as "Classes added". */
  kind: string;
  subject: string;
}

export interface ImportReport {
  /** The encoding in which the file was read. */
  encoding?: string;
  changes: Change[];
  warnings: RowMessage[];
  /** The import is rolled back unless this is empty. */
  errors: RowMessage[];
}

/** The fields of `input` whose values differ in `stored`. */
export function listChangedFields<Input extends object>(
  stored: Record<keyof Input, unknown>,
  input: Input,
): string[] {
  return Object.entries(input)
    .filter(([field, value]) => stored[field as keyof Input] !== value)
    .map(([field]) => field);
}

/** Records an addition when `changedFields` is undefined, otherwise an update of those fields. */
export function recordUpsert(
  report: ImportReport,
  { rowNumber, kind, subject }: Change,
  changedFields: string[] | undefined,
): void {
  report.changes.push(
    changedFields
      ? { rowNumber, kind: `${kind} updated`, subject: `${subject} (${changedFields.join(', ')})` }
      : { rowNumber, kind: `${kind} added`, subject },
  );
}

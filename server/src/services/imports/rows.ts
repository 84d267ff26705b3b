import type { z } from 'zod';
import { groupBy } from '../../models/groupBy.js';
import { toNameKey } from './cells.js';
import type { ImportReport } from './ImportReport.js';
import type { TableRow } from './readTable.js';

export type Row<Values> = Values & { rowNumber: number };
export type RowGroup<Item> = [Item, ...Item[]];

export function groupRows<Item>(rows: Item[], getKey: (row: Item) => string): RowGroup<Item>[] {
  return [...groupBy(rows, getKey).values()];
}

/** Row helpers that add their errors to `report` under the headers of one file format. */
export function createRowReader<Field extends string>(
  headers: Record<Field, string>,
  report: ImportReport,
) {
  function addError({ rowNumber }: { rowNumber: number }, field: Field, message: string): void {
    report.errors.push({ rowNumber, column: headers[field], message });
  }

  function parseRow<Values extends object>(
    schema: z.ZodType<Values>,
    row: TableRow<Field>,
  ): Row<Values> | undefined {
    const result = schema.safeParse(row.cells);
    for (const issue of result.error?.issues ?? []) {
      const field = issue.path[0] as Field;
      const cell = row.cells[field];
      const excerpt = cell && JSON.stringify(cell.slice(0, 40));
      addError(row, field, excerpt ? `${excerpt}: ${issue.message}` : 'A value is required');
    }
    return result.data && { ...result.data, rowNumber: row.rowNumber };
  }

  /** The value that `rows` share. Any of them may leave it empty, but none may contradict it. */
  function getSharedValue<Item extends Row<Partial<Record<Key, unknown>>>, Key extends Field>(
    rows: Item[],
    field: Key,
  ): Item[Key] | undefined {
    const [firstRow, ...otherRows] = rows.filter((row) => row[field] !== undefined);
    for (const row of otherRows) {
      if (toNameKey(String(row[field])) !== toNameKey(String(firstRow?.[field]))) {
        addError(row, field, `The value differs from row ${firstRow?.rowNumber}`);
      }
    }
    return firstRow?.[field];
  }

  function getRequiredValue<Item extends Row<Partial<Record<Key, unknown>>>, Key extends Field>(
    rows: RowGroup<Item>,
    field: Key,
  ): Item[Key] | undefined {
    const value = getSharedValue(rows, field);
    if (value === undefined) {
      addError(rows[0], field, 'A value is required');
    }
    return value;
  }

  return { addError, parseRow, getSharedValue, getRequiredValue };
}

export type RowReader<Field extends string> = ReturnType<typeof createRowReader<Field>>;

import { eq } from 'drizzle-orm';
import type { Transaction } from '../../models/database.js';
import type { Centre } from '../../models/schemas/centres.js';
import type { ClassInput, StaffClass } from '../../models/schemas/timetable.js';
import { classOfferings, sessions } from '../../models/tables/timetable.js';
import type { DataContext } from '../context.js';
import { toStaffClass } from '../timetable/listPublishedItems.js';
import { lockCentreClasses } from '../timetable/lockTimetable.js';
import { upsertClass } from '../timetable/upsertClass.js';
import { findByName, toNameKey } from './cells.js';
import { importProgram } from './importProgram.js';
import { type ImportReport, listChangedFields, recordUpsert } from './ImportReport.js';
import { importTerm } from './importTerm.js';
import { readTable, type TableRow } from './readTable.js';
import { createRowReader, groupRows } from './rows.js';
import { catchRefusal, type ImportOptions, runImport, writeItems } from './runImport.js';
import {
  CLASS_FIELDS,
  createTimetableSchemas,
  TIMETABLE_FORMAT,
  type TimetableField,
  type TimetableImport,
  type TimetableRow,
} from './timetableFormat.js';

interface ClassEntry {
  rowNumber: number;
  classCode: string;
  input: ClassInput;
}

function readRows(
  { context, centre, reader }: TimetableImport,
  tableRows: TableRow<TimetableField>[],
  options: ImportOptions,
): TimetableRow[] {
  const { levelRowSchema, classRowSchema } = createTimetableSchemas(
    centre,
    options.dateOrder,
    context.clock.now(),
  );
  const rowNumbersByCode = new Map<string, number>();

  return tableRows.flatMap((tableRow) => {
    const hasClass = CLASS_FIELDS.some((field) => tableRow.cells[field]);
    const classValues = hasClass ? reader.parseRow(classRowSchema, tableRow) : undefined;
    const row = reader.parseRow(levelRowSchema, tableRow);
    if (row && !row.term && (row.termStart ?? row.termEnd ?? row.breakStart ?? row.breakEnd)) {
      reader.addError(row, 'term', 'A row with term dates needs the name of the term');
    }
    if (classValues) {
      const codeKey = toNameKey(classValues.classCode);
      const otherRowNumber = rowNumbersByCode.get(codeKey);
      if (otherRowNumber) {
        reader.addError(tableRow, 'classCode', `Row ${otherRowNumber} has the same code`);
      }
      rowNumbersByCode.set(codeKey, tableRow.rowNumber);
    }
    return row ? [{ ...row, classValues }] : [];
  });
}

/** Saves terms and programs, and returns the classes whose references were all saved. */
async function importReferences(
  step: TimetableImport,
  rows: TimetableRow[],
): Promise<ClassEntry[]> {
  const termIdsByKey = new Map<string, string | undefined>();
  for (const termRows of groupRows(rows, (row) => toNameKey(row.term ?? ''))) {
    const { term } = termRows[0];
    if (term) {
      termIdsByKey.set(toNameKey(term), await importTerm(step, termRows, term));
    }
  }

  const entries: ClassEntry[] = [];
  for (const programRows of groupRows(rows, (row) => toNameKey(row.program))) {
    const program = await importProgram(step, programRows);
    for (const { classValues, level, term } of programRows) {
      const levelId = program && findByName(program.levels, level)?.id;
      const termId = term ? termIdsByKey.get(toNameKey(term)) : null;
      if (classValues && program && levelId && termId !== undefined) {
        const { rowNumber, classCode, ...values } = classValues;
        entries.push({
          rowNumber,
          classCode,
          input: { ...values, programId: program.id, levelId, termId },
        });
      }
    }
  }
  return entries;
}

async function importClass(
  { context, centre, report }: TimetableImport,
  { rowNumber, classCode, input }: ClassEntry,
  stored: StaffClass | undefined,
): Promise<void> {
  const changedFields = stored && listChangedFields(stored, input);
  if (changedFields?.length === 0) {
    return;
  }
  recordUpsert(report, { rowNumber, kind: 'Classes', subject: classCode }, changedFields);
  await catchRefusal(
    upsertClass(context, centre, stored?.externalId ?? classCode, input),
    ({ message }) =>
      report.errors.push({
        rowNumber,
        column: TIMETABLE_FORMAT.headers.classCode,
        message: `Cannot change ${changedFields?.join(', ') ?? 'the timetable'}: ${message}`,
      }),
  );
}

async function listClassesByCode(tx: Transaction, centre: Centre) {
  const rows = await tx.select().from(classOfferings).where(eq(classOfferings.centreId, centre.id));
  return new Map(rows.map((row) => [toNameKey(row.externalId), toStaffClass(row)]));
}

/** Adds and updates programs, levels, terms and classes. Whatever the file omits stays as it is. */
export async function importTimetable(
  context: DataContext,
  centre: Centre,
  content: Buffer,
  options: ImportOptions,
): Promise<ImportReport> {
  const report: ImportReport = { changes: [], warnings: [], errors: [] };
  const reader = createRowReader(TIMETABLE_FORMAT.headers, report);
  const table = readTable(content, options.encoding, TIMETABLE_FORMAT, report);
  const rows = readRows({ context, centre, report, reader }, table.rows, options);
  // Rows share terms and levels, so continuing without an invalid row would report false errors.
  if (report.errors.length > 0) {
    return report;
  }

  await runImport(context, centre, options, report, async (tx) => {
    const step = { context: { ...context, db: tx }, centre, report, reader };
    await lockCentreClasses(tx, centre);
    const entries = await importReferences(step, rows);
    const classesByCode = await listClassesByCode(tx, centre);
    await writeItems(tx, entries, [classOfferings, sessions], options, 'classes', (entry) => {
      const stored = classesByCode.get(toNameKey(entry.classCode));
      // An empty Term cell removes a class's term, but a file without that column does not.
      const termId = stored && !table.fields.includes('term') ? stored.termId : entry.input.termId;
      return importClass(step, { ...entry, input: { ...entry.input, termId } }, stored);
    });
  });
  return report;
}

import { eq } from 'drizzle-orm';
import {
  holidayInputSchema,
  MAX_DATE_RANGE_DAYS,
  termInputSchema,
} from '../../models/schemas/timetable.js';
import { holidays, terms } from '../../models/tables/timetable.js';
import { upsertHoliday } from '../timetable/holidays.js';
import { upsertTerm } from '../timetable/upsertTerm.js';
import { findByName, toNameKey } from './cells.js';
import { listChangedFields, recordUpsert } from './ImportReport.js';
import type { RowGroup } from './rows.js';
import { catchRefusal } from './runImport.js';
import type { TimetableImport, TimetableRow } from './timetableFormat.js';

const DATE_RANGE_MESSAGE = `The end must be 0 to ${MAX_DATE_RANGE_DAYS} days after the start`;

async function importBreak(
  { context, centre, report, reader }: TimetableImport,
  rows: RowGroup<TimetableRow>,
  termName: string,
): Promise<void> {
  const row = rows.find(({ breakStart, breakEnd }) => breakStart ?? breakEnd);
  const startDate = row && reader.getRequiredValue(rows, 'breakStart');
  const endDate = row && reader.getRequiredValue(rows, 'breakEnd');
  if (!row || !startDate || !endDate) {
    return;
  }
  const name = `Break in ${termName}`.slice(0, 100);
  const { data: input } = holidayInputSchema.safeParse({ name, startDate, endDate });
  if (!input) {
    return reader.addError(row, 'breakEnd', DATE_RANGE_MESSAGE);
  }

  const storedHolidays = await context.db
    .select()
    .from(holidays)
    .where(eq(holidays.centreId, centre.id));
  const stored = findByName(storedHolidays, name);
  const changedFields = stored && listChangedFields(stored, { startDate, endDate });
  if (changedFields?.length !== 0) {
    recordUpsert(
      report,
      { rowNumber: row.rowNumber, kind: 'Breaks', subject: `${startDate} to ${endDate}` },
      changedFields,
    );
    await catchRefusal(
      upsertHoliday(context, centre, stored?.externalId ?? toNameKey(name), input),
      ({ message }) => reader.addError(row, 'breakStart', message),
    );
  }
}

/** Saves the term that `rows` name, with its break. Returns its id, or undefined after an error. */
export async function importTerm(
  step: TimetableImport,
  rows: RowGroup<TimetableRow>,
  name: string,
): Promise<string | undefined> {
  const { context, centre, report, reader } = step;
  const [row] = rows;
  const startDate = reader.getRequiredValue(rows, 'termStart');
  const endDate = reader.getRequiredValue(rows, 'termEnd');
  if (!startDate || !endDate) {
    return undefined;
  }
  const storedTerms = await context.db.select().from(terms).where(eq(terms.centreId, centre.id));
  const stored =
    findByName(storedTerms, name) ??
    storedTerms.find(({ externalId }) => externalId === toNameKey(name));
  const upfrontOnly = reader.getSharedValue(rows, 'upfrontOnly') ?? stored?.upfrontOnly;
  const { data: input } = termInputSchema.safeParse({
    name: stored?.name ?? name,
    startDate,
    endDate,
    upfrontOnly,
  });
  if (!input) {
    reader.addError(row, 'termEnd', DATE_RANGE_MESSAGE);
    return undefined;
  }

  await importBreak(step, rows, input.name);
  const changedFields = stored && listChangedFields(stored, input);
  if (changedFields?.length === 0) {
    return stored?.id;
  }
  recordUpsert(
    report,
    { rowNumber: row.rowNumber, kind: 'Terms', subject: `${name}, ${startDate} to ${endDate}` },
    changedFields,
  );
  const term = await catchRefusal(
    upsertTerm(context, centre, stored?.externalId ?? toNameKey(name), input),
    ({ message }) => reader.addError(row, 'term', message),
  );
  return term?.id;
}

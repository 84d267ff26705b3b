import { z } from 'zod';
import type { Centre } from '../../models/schemas/centres.js';
import { externalIdSchema } from '../../models/schemas/common.js';
import { activitySchema } from '../../models/schemas/pathways.js';
import { classInputSchema } from '../../models/schemas/timetable.js';
import type { DataContext } from '../context.js';
import {
  booleanCell,
  createAmountCell,
  createListCell,
  integerCell,
  nameCell,
  toNameKey,
} from './cells.js';
import { createDateCell, type DateOrder, timeCell, weekdayCell } from './dateCells.js';
import type { ImportReport } from './ImportReport.js';
import type { TableFormat } from './readTable.js';
import type { Row, RowReader } from './rows.js';

const HEADERS = {
  classCode: 'Class code',
  program: 'Program',
  activity: 'Activity',
  level: 'Level',
  levelOrder: 'Level order',
  skills: 'Skills',
  weekday: 'Day',
  startTime: 'Start time',
  durationMin: 'Minutes',
  venue: 'Venue',
  instructor: 'Instructor',
  capacity: 'Capacity',
  pricePerSession: 'Price',
  term: 'Term',
  termStart: 'Term start',
  termEnd: 'Term end',
  breakStart: 'Break start',
  breakEnd: 'Break end',
  upfrontOnly: 'Upfront only',
};

export type TimetableField = keyof typeof HEADERS;

/** A row in which all of these are empty declares a level that has no class. */
export const CLASS_FIELDS = [
  'classCode',
  'weekday',
  'startTime',
  'durationMin',
  'venue',
  'instructor',
  'capacity',
  'pricePerSession',
] as const;

export const TIMETABLE_FORMAT: TableFormat<TimetableField> = {
  headers: HEADERS,
  requiredFields: ['program', 'level', 'levelOrder', ...CLASS_FIELDS],
};

export function createTimetableSchemas(
  centre: Centre,
  dateOrder: DateOrder | undefined,
  now: Date,
) {
  const dateCell = createDateCell(dateOrder, now).optional();
  const levelRowSchema = z.object({
    program: nameCell,
    activity: z
      .string()
      .transform((cell) => toNameKey(cell).replace(' ', '_'))
      .pipe(activitySchema)
      .optional(),
    level: nameCell,
    levelOrder: integerCell.pipe(z.int().min(1)).optional(),
    skills: createListCell(/[;|\n]/).optional(),
    term: nameCell.optional(),
    termStart: dateCell,
    termEnd: dateCell,
    breakStart: dateCell,
    breakEnd: dateCell,
    upfrontOnly: booleanCell.optional(),
  });
  const classRowSchema = z.object({
    classCode: externalIdSchema.regex(/^[^,;|\n]*$/, 'A class code cannot contain , ; or |'),
    weekday: weekdayCell,
    startTime: timeCell,
    durationMin: integerCell.pipe(classInputSchema.shape.durationMin),
    venue: nameCell,
    instructor: nameCell,
    capacity: integerCell.pipe(classInputSchema.shape.capacity),
    pricePerSession: createAmountCell(centre.currency),
  });
  return { levelRowSchema, classRowSchema };
}

type TimetableSchemas = ReturnType<typeof createTimetableSchemas>;

export type TimetableRow = Row<z.output<TimetableSchemas['levelRowSchema']>> & {
  classValues?: Row<z.output<TimetableSchemas['classRowSchema']>>;
};

/** What each step of a timetable import receives. `context.db` is the import's transaction. */
export interface TimetableImport {
  context: DataContext;
  centre: Centre;
  report: ImportReport;
  reader: RowReader<TimetableField>;
}

import { format, isValid, parse } from 'date-fns';
import { z } from 'zod';
import { calendarDateSchema } from '../../models/schemas/common.js';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

// Separators are replaced by spaces before these patterns apply.
const UNAMBIGUOUS_PATTERNS = [
  'yyyy M d',
  'yyyyMMdd',
  'do MMMM yyyy',
  'MMMM do yyyy',
  'EEEE do MMMM yyyy',
  'EEEE MMMM do yyyy',
  'do MMMM yy',
  'MMMM do yy',
];
const PATTERNS_BY_ORDER = { dmy: ['d M yyyy', 'd M yy'], mdy: ['M d yyyy', 'M d yy'] };
const TIME_PATTERNS = ['H:mm', 'H:mm:ss', 'h:mma', 'h:mm:ssa', 'ha'];
const MIDNIGHT_SUFFIX = /[T ](0?0:00(:00(\.0+)?)?Z?|12:00(:00)? ?AM)$/i;

function parseDate(text: string, patterns: string[], referenceDate: Date): string | undefined {
  for (const pattern of patterns) {
    const date = parse(text, pattern, referenceDate);
    // `yyyy` also matches a year of fewer than four digits.
    if (isValid(date) && date.getFullYear() >= 1000) {
      return format(date, 'yyyy-MM-dd');
    }
  }
  return undefined;
}

/** A two-digit year is read as the one within 50 years of `referenceDate`. */
export function createDateCell(dateOrder: DateOrder | undefined, referenceDate: Date) {
  return z
    .string()
    .transform((cell, context) => {
      const text = cell
        .replace(MIDNIGHT_SUFFIX, '')
        .replace(/[\s/.,-]+/g, ' ')
        .trim();
      const unambiguousDate = parseDate(text, UNAMBIGUOUS_PATTERNS, referenceDate);
      if (unambiguousDate) {
        return unambiguousDate;
      }
      const [date, alternativeDate = date] = (dateOrder ? [dateOrder] : DATE_ORDERS).flatMap(
        (order) => parseDate(text, PATTERNS_BY_ORDER[order], referenceDate) ?? [],
      );
      // Without a four-digit year, the first number could be the year too.
      if (date && date === alternativeDate && (dateOrder || /\d{4}/.test(text))) {
        return date;
      }
      context.addIssue(
        date
          ? 'The order of day and month is ambiguous. Pass --date-order dmy or --date-order mdy'
          : `Expected a date such as 2027-03-25${dateOrder ? `, or one in ${dateOrder} order` : ''}`,
      );
      return z.NEVER;
    })
    .pipe(calendarDateSchema);
}

export const timeCell = z.string().transform((cell, context) => {
  const text = cell.replace(/\s/g, '').replace(/(?<=\d)\.(?=\d)/, ':');
  const time = TIME_PATTERNS.map((pattern) => parse(text, pattern, new Date(2000, 0, 1))).find(
    isValid,
  );
  // A spreadsheet shortens 16.30 to 16.3, which `mm` would read as 16:03.
  if (!time || /:\d(?!\d)/.test(text)) {
    context.addIssue('Expected a time such as 16:30 or 4:30 pm');
    return z.NEVER;
  }
  return format(time, 'HH:mm');
});

const WEEKDAY_NAMES = [
  'mondays',
  'tuesdays',
  'wednesdays',
  'thursdays',
  'fridays',
  'saturdays',
  'sundays',
];

export const weekdayCell = z
  .string()
  .transform(
    (cell) =>
      WEEKDAY_NAMES.findIndex((name) => cell.length > 1 && name.startsWith(cell.toLowerCase())) + 1,
  )
  .refine((weekday) => weekday > 0, 'Expected one weekday, such as Tuesday or Tue');

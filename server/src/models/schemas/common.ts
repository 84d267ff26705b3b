import { z } from 'zod';
import { type ErrorCode, STATUS_BY_ERROR_CODE } from '../errorCodes.js';

const MIN_YEAR = 1900;
const MAX_YEAR = 2200;

/** In UTC, because an instant is stored and returned without its offset. */
function isInSupportedYears(isoText: string): boolean {
  const year = new Date(isoText).getUTCFullYear();
  return year >= MIN_YEAR && year < MAX_YEAR;
}

const YEAR_RANGE_MESSAGE = `Year must be at least ${MIN_YEAR} and below ${MAX_YEAR}`;

/** PostgreSQL rejects NUL in text, and unpaired surrogates in JSON. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && text.isWellFormed();
}

export const storableTextSchema = z
  .string()
  .refine(isStorableText, 'Text must not contain NUL or unpaired surrogates');

export function createTextSchema(maxLength: number, minLength = 1) {
  return storableTextSchema.trim().min(minLength).max(maxLength);
}

export const idSchema = z.uuid();
export const externalIdSchema = createTextSchema(100).describe("The id in the centre's own system");
export const nameSchema = createTextSchema(100);
export const emailSchema = z.string().trim().max(254).check(z.email());

export const phoneSchema = z
  .string()
  .trim()
  .max(40)
  .regex(/^[ ()+-]*(\d[ ()+-]*){7,15}$/, 'Phone number must have 7 to 15 digits');

export const calendarDateSchema = z.iso.date().refine(isInSupportedYears, YEAR_RANGE_MESSAGE);
export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine(isInSupportedYears, YEAR_RANGE_MESSAGE);

export const moneySchema = z
  .string()
  .regex(/^\d{1,8}\.\d{2}$/, 'Amount must be a decimal string with 2 places, such as "15.00"');

export const errorSchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]).meta({ id: 'ErrorCode' }),
    message: z.string(),
    fieldErrors: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
  })
  .meta({ id: 'Error' });

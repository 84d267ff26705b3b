import { z } from 'zod';
import { addCalendarDays } from '../../rules/calendar.js';
import {
  calendarDateSchema,
  externalIdSchema,
  idSchema,
  moneySchema,
  nameSchema,
} from './common.js';
import { pageQuerySchema } from './paging.js';

export const MAX_DATE_RANGE_DAYS = 366;

/** Adds `startDate` and `endDate`, both inclusive and at most a year apart, to `fields`. */
function createDateRangeSchema<Fields extends z.ZodRawShape>(fields: Fields) {
  const rangeSchema = z.object({ startDate: calendarDateSchema, endDate: calendarDateSchema });
  return rangeSchema.extend(fields).refine(
    (value) => {
      const { startDate, endDate } = value as z.output<typeof rangeSchema>;
      return startDate <= endDate && endDate <= addCalendarDays(startDate, MAX_DATE_RANGE_DAYS);
    },
    {
      path: ['endDate'],
      message: `endDate must be 0 to ${MAX_DATE_RANGE_DAYS} days after startDate`,
      when: ({ issues }) => issues.length === 0,
    },
  );
}

export const externalIdParamsSchema = z.object({ externalId: externalIdSchema });

export const termInputSchema = createDateRangeSchema({
  name: nameSchema,
  upfrontOnly: z.boolean().default(false),
});

export type TermInput = z.output<typeof termInputSchema>;

export const staffTermSchema = z
  .object({
    id: idSchema,
    externalId: z.string(),
    name: z.string(),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    upfrontOnly: z.boolean(),
  })
  .meta({ id: 'StaffTerm' });

export type StaffTerm = z.output<typeof staffTermSchema>;

export const classInputSchema = z.object({
  programId: idSchema,
  levelId: idSchema,
  termId: idSchema.nullable().default(null).describe('Null for a class that runs all year'),
  instructor: nameSchema,
  venue: nameSchema,
  weekday: z.int().min(1).max(7).describe('1 is Monday, 7 is Sunday'),
  startTime: z.iso.time({ precision: -1 }).describe("`HH:mm` in the centre's timezone"),
  durationMin: z.int().min(5).max(720),
  capacity: z.int().min(1).max(1000),
  pricePerSession: moneySchema,
});

export type ClassInput = z.output<typeof classInputSchema>;

export const staffClassSchema = classInputSchema
  .extend({ id: idSchema, externalId: z.string(), termId: idSchema.nullable() })
  .meta({ id: 'StaffClass' });

export type StaffClass = z.output<typeof staffClassSchema>;

export const staffSessionQuerySchema = pageQuerySchema.extend({
  classId: idSchema.optional(),
  from: calendarDateSchema.optional().describe('First local date, inclusive'),
  to: calendarDateSchema.optional().describe('Last local date, inclusive'),
});

export type StaffSessionQuery = z.output<typeof staffSessionQuerySchema>;

export const staffSessionSchema = z
  .object({
    id: idSchema,
    classId: idSchema,
    plannedDate: z.iso.date(),
    startsAt: z.iso.datetime(),
    durationMin: z.int(),
    venue: z.string(),
    instructor: z.string(),
    capacity: z.int(),
    availableSpotCount: z.int(),
    makeupSpotCount: z.int(),
    cancelledAt: z.iso.datetime().nullable(),
    cancellationReason: z.string().nullable(),
  })
  .meta({ id: 'StaffSession' });

export type StaffSession = z.output<typeof staffSessionSchema>;

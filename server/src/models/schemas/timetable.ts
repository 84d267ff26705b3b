import { z } from 'zod';
import { addCalendarDays } from '../../rules/calendar.js';
import {
  calendarDateSchema,
  externalIdSchema,
  idSchema,
  instantSchema,
  moneySchema,
  nameSchema,
} from './common.js';
import { nestedPageQuerySchema } from './nestedPaging.js';

export const MAX_DATE_RANGE_DAYS = 366;

export const externalIdParamsSchema = z.object({ externalId: externalIdSchema });

export const holidayInputSchema = z
  .object({
    name: nameSchema,
    startDate: calendarDateSchema,
    endDate: calendarDateSchema.describe('Inclusive'),
  })
  .refine(
    ({ startDate, endDate }) =>
      startDate <= endDate && endDate <= addCalendarDays(startDate, MAX_DATE_RANGE_DAYS),
    {
      path: ['endDate'],
      message: `endDate must be 0 to ${MAX_DATE_RANGE_DAYS} days after startDate`,
      when: ({ issues }) => issues.length === 0,
    },
  );

export type HolidayInput = z.output<typeof holidayInputSchema>;

export const staffHolidaySchema = z
  .object({
    id: idSchema,
    externalId: z.string(),
    name: z.string(),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
  })
  .meta({ id: 'StaffHoliday' });

export type StaffHoliday = z.output<typeof staffHolidaySchema>;

export const termInputSchema = holidayInputSchema.safeExtend({
  upfrontOnly: z.boolean().default(false),
  priorityEndsAt: instantSchema
    .nullish()
    .describe(
      "Until then, spots are held for the previous term's students. Without it, a repeat keeps the stored value; null clears it",
    ),
});

export type TermInput = z.output<typeof termInputSchema>;

export const staffTermSchema = staffHolidaySchema
  .extend({ upfrontOnly: z.boolean(), priorityEndsAt: z.iso.datetime().nullable() })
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

export const staffSessionQuerySchema = nestedPageQuerySchema.extend({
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
    heldSpotCount: z.int().describe('Vacant spots that are kept for particular students'),
    cancelledAt: z.iso.datetime().nullable(),
    cancellationReason: z.string().nullable(),
  })
  .meta({ id: 'StaffSession' });

export type StaffSession = z.output<typeof staffSessionSchema>;

export const sessionChangeSchema = z.object({
  startsAt: instantSchema.optional(),
  venue: nameSchema.nullable().optional().describe("Null restores the class's venue"),
  instructor: nameSchema.nullable().optional().describe("Null restores the class's instructor"),
});

export type SessionChange = z.output<typeof sessionChangeSchema>;

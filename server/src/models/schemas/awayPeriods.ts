import { z } from 'zod';
import { reasonInputSchema } from './absences.js';
import { calendarDateSchema, idSchema } from './common.js';
import { scheduleEntrySchema } from './schedule.js';

export const awayPeriodSchema = z
  .object({
    studentIds: z.array(idSchema).min(1).max(100),
    from: calendarDateSchema.describe('First local date, inclusive'),
    to: calendarDateSchema.describe('Last local date, inclusive'),
  })
  .refine(({ from, to }) => from <= to, { path: ['to'], message: 'to must not be before from' });

export type AwayPeriod = z.output<typeof awayPeriodSchema>;

export const awaySessionSchema = scheduleEntrySchema
  .pick({ attendanceId: true, student: true, programName: true, startsAt: true })
  .extend({
    creditExpiresOn: z.iso.date().nullable().describe('Null when a report now earns no credit'),
  })
  .meta({ id: 'AwaySession' });

export type AwaySession = z.output<typeof awaySessionSchema>;

export const awayReportSchema = reasonInputSchema.extend({
  sessions: z
    .array(z.object({ attendanceId: idSchema, earnsCredit: z.boolean() }))
    .min(1)
    .max(1000)
    .describe('The sessions and outcomes that the member saw in the preview'),
});

export type AwayReport = z.output<typeof awayReportSchema>;

export const awayResultSchema = z
  .object({ absenceCount: z.int(), creditCount: z.int() })
  .meta({ id: 'AwayResult' });

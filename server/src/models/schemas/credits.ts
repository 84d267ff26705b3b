import { z } from 'zod';
import { idSchema } from './common.js';
import { nestedPageQuerySchema } from './nestedPaging.js';
import { activitySchema } from './pathways.js';
import { scheduleEntrySchema } from './schedule.js';
import { siblingHintSchema } from './siblingHints.js';

export const creditParamsSchema = z.object({ creditId: idSchema });

const creditFields = {
  id: idSchema,
  status: z.enum(['available', 'used', 'expired']).meta({ id: 'CreditStatus' }),
  expiresOn: z.iso.date().describe("Valid to the end of this day in the centre's timezone"),
};

export const creditSchema = z
  .object({
    ...creditFields,
    student: scheduleEntrySchema.shape.student,
    programName: z.string(),
    activity: activitySchema,
    levelName: z.string().describe('The level at which the credit can be used now'),
    hasSpotAlert: z.boolean().describe('The holder will be notified when a spot opens'),
    missedSession: z.object({ startsAt: z.iso.datetime(), isCancelled: z.boolean() }),
    makeup: z.object({ attendanceId: idSchema, startsAt: z.iso.datetime() }).nullable(),
  })
  .meta({ id: 'Credit' });

export type Credit = z.output<typeof creditSchema>;

const makeupOptionSchema = z
  .object({
    sessionId: idSchema,
    startsAt: z.iso.datetime(),
    durationMin: z.int(),
    venue: z.string(),
    instructor: z.string(),
    makeupSpotCount: z.int(),
    siblingHint: siblingHintSchema.nullable(),
  })
  .meta({ id: 'MakeupOption' });

export const makeupOptionsSchema = z
  .object({
    credit: creditSchema,
    overdueAmount: z.string().nullable().describe('Set while an overdue balance blocks booking'),
    options: z.array(makeupOptionSchema).describe('Empty unless the credit is available'),
  })
  .meta({ id: 'MakeupOptions' });

export type MakeupOptions = z.output<typeof makeupOptionsSchema>;

export const staffCreditQuerySchema = nestedPageQuerySchema.extend({
  studentId: idSchema.optional(),
});

export type StaffCreditQuery = z.output<typeof staffCreditQuerySchema>;

export const staffCreditSchema = z
  .object({
    ...creditFields,
    studentId: idSchema,
    pathwayId: idSchema,
    sourceSessionId: idSchema,
    usedOnSessionId: idSchema.nullable(),
  })
  .meta({ id: 'StaffCredit' });

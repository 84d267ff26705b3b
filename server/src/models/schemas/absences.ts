import { z } from 'zod';
import { createTextSchema, idSchema } from './common.js';
import { creditSchema } from './credits.js';
import { attendanceStateSchema, scheduleEntrySchema } from './schedule.js';

export const attendanceParamsSchema = z.object({ attendanceId: idSchema });
export const sessionParamsSchema = z.object({ sessionId: idSchema });

export const reasonInputSchema = z.object({
  reason: createTextSchema(500, 0)
    .nullish()
    .transform((reason) => reason || null),
});

const absenceOutcomeSchema = z
  .object({
    cutoffAt: z.iso.datetime().describe('The last instant at which a report earns a credit'),
    creditExpiresOn: z.iso.date().nullable().describe('Null when a report now earns no credit'),
  })
  .meta({ id: 'AbsenceOutcome' });

export const sessionDetailSchema = scheduleEntrySchema
  .extend({
    absenceOutcome: absenceOutcomeSchema
      .nullable()
      .describe('What a report now would do. Null when the member cannot report an absence'),
    canWithdrawAbsence: z.boolean(),
    movableEnrolmentId: idSchema.nullable().describe('Set when the member can move class'),
    absenceReason: z.string().nullable().describe('Null for a relative'),
    credit: creditSchema.nullable().describe('Issued for this session. Null for a relative'),
  })
  .meta({ id: 'SessionDetail' });

export type SessionDetail = z.output<typeof sessionDetailSchema>;

export const sessionCancellationSchema = z
  .object({ issuedCreditCount: z.int() })
  .meta({ id: 'SessionCancellation' });

export const attendanceMarksSchema = z.object({
  marks: z
    .array(z.object({ studentId: idSchema, state: z.enum(['attended', 'no_show']) }))
    .min(1)
    .max(1000)
    .refine(
      (marks) => new Set(marks.map(({ studentId }) => studentId)).size === marks.length,
      'studentId must be unique',
    ),
});

export type AttendanceMark = z.output<typeof attendanceMarksSchema>['marks'][number];

export const markedAttendanceSchema = z
  .object({ studentId: idSchema, state: attendanceStateSchema })
  .meta({ id: 'MarkedAttendance' });

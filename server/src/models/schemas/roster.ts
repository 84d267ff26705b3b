import { z } from 'zod';
import { idSchema } from './common.js';
import { attendanceStateSchema } from './schedule.js';
import { staffSessionSchema } from './timetable.js';

export const rosterSchema = z
  .object({
    session: staffSessionSchema,
    attendees: z.array(
      z.object({
        attendanceId: idSchema,
        enrolmentId: idSchema.nullable().describe('Null for a make-up'),
        state: attendanceStateSchema,
        absenceReason: z.string().nullable(),
        student: z.object({
          id: idSchema,
          accountId: idSchema,
          externalId: z.string().nullable(),
          firstName: z.string(),
          lastName: z.string(),
          birthDate: z.iso.date(),
          medicalNote: z.string().nullable(),
        }),
      }),
    ),
  })
  .meta({ id: 'Roster' });

export type Roster = z.output<typeof rosterSchema>;

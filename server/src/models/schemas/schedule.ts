import { z } from 'zod';
import { attendanceState } from '../tables/enrolments.js';
import { unreadAnnouncementsSchema } from './announcements.js';
import { calendarDateSchema } from './common.js';
import { moveOfferSchema } from './moveOffers.js';
import { activitySchema } from './pathways.js';
import { bookingPromptsSchema } from './waitingLists.js';

export const attendanceStateSchema = z
  .enum(attendanceState.enumValues)
  .meta({ id: 'AttendanceState' });

/** Relatives read this and phones cache it, so it holds no absence reason or credit. */
export const scheduleEntrySchema = z
  .object({
    attendanceId: z.string(),
    sessionId: z.string(),
    student: z.object({ id: z.string(), firstName: z.string(), colorIndex: z.number() }),
    programName: z.string(),
    activity: activitySchema,
    levelName: z.string(),
    startsAt: z.string().meta({ format: 'date-time' }),
    durationMin: z.number(),
    venue: z.string(),
    instructor: z.string(),
    state: attendanceStateSchema,
    isMakeup: z.boolean().describe('Stays true after staff mark attendance'),
    isCancelled: z.boolean(),
    cancellationReason: z.string().nullable(),
  })
  .meta({ id: 'ScheduleEntry' });

export type ScheduleEntry = z.output<typeof scheduleEntrySchema>;

export const scheduleQuerySchema = z.object({
  from: calendarDateSchema.optional().describe('First local date, inclusive. Default: today'),
  to: calendarDateSchema
    .optional()
    .describe('Last local date, inclusive. Default and maximum: 366 days after `from`'),
});

export type ScheduleQuery = z.output<typeof scheduleQuerySchema>;

export const homeSchema = z
  .object({
    nextSessions: z.array(scheduleEntrySchema).describe('The next 5 that have not ended'),
    hasStudents: z.boolean(),
    unreadAnnouncements: unreadAnnouncementsSchema.nullable(),
    bookingPrompts: bookingPromptsSchema,
    moveOffers: z.array(moveOfferSchema).describe('Made after a level-up. Empty for a relative'),
    availableCredits: z
      .object({ count: z.int(), firstExpiresOn: z.iso.date() })
      .nullable()
      .describe('Null if no make-up credit can be used, and for a relative'),
    unreadMessageCount: z.int().describe('0 for a relative'),
    unseenAwardCount: z.int(),
    unseenAwardStudentId: z.string().nullable().describe('The student of the latest unseen award'),
    overdueAmount: z.string().nullable().describe('Null if nothing is overdue, and for a relative'),
  })
  .meta({ id: 'Home' });

export type Home = z.output<typeof homeSchema>;

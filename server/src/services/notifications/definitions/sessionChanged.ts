import { formatInTimeZone } from 'date-fns-tz';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Database } from '../../../models/database.js';
import { centres } from '../../../models/tables/centres.js';
import { attendances } from '../../../models/tables/enrolments.js';
import { programs } from '../../../models/tables/pathways.js';
import { students } from '../../../models/tables/students.js';
import { classOfferings, sessions } from '../../../models/tables/timetable.js';
import type { NotificationDefinition, NotificationDraft } from '../NotificationDefinition.js';
import { listStudentViewers } from '../recipients.js';

const nameListFormat = new Intl.ListFormat('en-GB');

export function formatStart(startsAt: Date | string, timezone: string): string {
  return formatInTimeZone(startsAt, timezone, "EEEE d MMMM 'at' HH:mm");
}

export function listAttendees(db: Database, sessionFilter: SQL | undefined) {
  return db
    .select({
      attendanceId: attendances.id,
      studentId: students.id,
      firstName: students.firstName,
      session: sessions,
      classVenue: classOfferings.venue,
      classInstructor: classOfferings.instructor,
      programName: programs.name,
      timezone: centres.timezone,
    })
    .from(attendances)
    .innerJoin(students, eq(students.id, attendances.studentId))
    .innerJoin(sessions, eq(sessions.id, attendances.sessionId))
    .innerJoin(classOfferings, eq(classOfferings.id, sessions.classId))
    .innerJoin(programs, eq(programs.id, classOfferings.programId))
    .innerJoin(centres, eq(centres.id, classOfferings.centreId))
    .where(and(sessionFilter, isNull(attendances.removedAt)))
    .orderBy(sessions.startsAt, students.firstName);
}

type Attendee = Awaited<ReturnType<typeof listAttendees>>[number];

/** One draft per membership. Siblings share it, and it names only the students it may see. */
export async function createAttendeeDrafts(
  db: Database,
  attendees: Attendee[],
  createText: (attendee: Attendee, studentNames: string) => { title: string; body: string },
): Promise<NotificationDraft[]> {
  const viewers = await listStudentViewers(
    db,
    attendees.map(({ studentId }) => studentId),
  );
  const attendeesByMembershipId = new Map<string, [Attendee, ...Attendee[]]>();
  for (const attendee of attendees) {
    for (const { membershipId } of viewers.filter(
      ({ studentId }) => studentId === attendee.studentId,
    )) {
      const siblings = attendeesByMembershipId.get(membershipId);
      attendeesByMembershipId.set(membershipId, siblings ? [...siblings, attendee] : [attendee]);
    }
  }
  return [...attendeesByMembershipId].map(([membershipId, siblings]) => ({
    membershipId,
    ...createText(siblings[0], nameListFormat.format(siblings.map(({ firstName }) => firstName))),
    target: { type: 'session', attendanceId: siblings[0].attendanceId },
  }));
}

export const sessionCancelled: NotificationDefinition<{ sessionId: string }> = {
  kind: 'sessions',
  changedResource: 'schedule',
  getEventKey: ({ sessionId }) => sessionId,
  async createDrafts(db, { sessionId }) {
    const attendees = await listAttendees(db, eq(sessions.id, sessionId));
    return createAttendeeDrafts(db, attendees, ({ session, programName, timezone }, names) => ({
      title: `${programName} is cancelled for ${names}`,
      body: `The session on ${formatStart(session.startsAt, timezone)} has been cancelled by the centre. ${session.cancellationReason ?? ''}`.trim(),
    }));
  },
};

/** For a change of start time, venue or both. `previousStartsAt` is an ISO instant. */
export const sessionMoved: NotificationDefinition<{ sessionId: string; previousStartsAt: string }> =
  {
    kind: 'sessions',
    changedResource: 'schedule',
    async createDrafts(db, { sessionId, previousStartsAt }) {
      const attendees = (await listAttendees(db, eq(sessions.id, sessionId))).filter(
        ({ session }) => !session.cancelledAt,
      );
      return createAttendeeDrafts(
        db,
        attendees,
        ({ session, classVenue, programName, timezone }, names) => {
          const previousStart = formatStart(previousStartsAt, timezone);
          const start = formatStart(session.startsAt, timezone);
          const newTime = start === previousStart ? '' : `on ${start}, `;
          return {
            title: `${programName} has moved for ${names}`,
            body: `The session on ${previousStart} is now ${newTime}in ${session.venueOverride ?? classVenue}.`,
          };
        },
      );
    },
  };

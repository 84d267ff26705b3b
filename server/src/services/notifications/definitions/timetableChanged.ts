import { eq } from 'drizzle-orm';
import { sessions } from '../../../models/tables/timetable.js';
import { isUpcomingSessionOf } from '../../booking/classQueries.js';
import type { NotificationDefinition } from '../NotificationDefinition.js';
import { createAttendeeDrafts, formatStart, listAttendees } from './sessionChanged.js';

export const instructorChanged: NotificationDefinition<{ sessionId: string; instructor: string }> =
  {
    kind: 'sessions',
    changedResource: 'schedule',
    async createDrafts(db, { sessionId, instructor }) {
      const attendees = await listAttendees(db, eq(sessions.id, sessionId));
      return createAttendeeDrafts(db, attendees, ({ session, programName, timezone }, names) => ({
        title: `A different ${programName} instructor for ${names}`,
        body: `${instructor} will take the session on ${formatStart(session.startsAt, timezone)}.`,
      }));
    },
  };

/** One notification for a change to a whole class, about each student's next session in it. */
export const classChanged: NotificationDefinition<{ classId: string; changedAt: string }> = {
  kind: 'sessions',
  changedResource: 'schedule',
  async createDrafts(db, { classId, changedAt }) {
    const attendees = await listAttendees(db, isUpcomingSessionOf(classId, new Date(changedAt)));
    const nextAttendances = attendees.filter(
      ({ studentId }, index) =>
        attendees.findIndex((other) => other.studentId === studentId) === index,
    );
    return createAttendeeDrafts(db, nextAttendances, (attendee, names) => {
      const { session, programName, timezone, classVenue, classInstructor } = attendee;
      const start = formatStart(session.startsAt, timezone);
      const venue = session.venueOverride ?? classVenue;
      const instructor = session.instructorOverride ?? classInstructor;
      return {
        title: `${programName} has changed for ${names}`,
        body: `The next session is on ${start}, in ${venue} with ${instructor}. Your schedule has the rest.`,
      };
    });
  },
};

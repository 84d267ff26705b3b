import { and, eq, exists, isNull, or, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../models/database.js';
import { memberships } from '../../models/tables/accounts.js';
import { announcements } from '../../models/tables/announcements.js';
import { attendances, enrolments } from '../../models/tables/enrolments.js';
import { sharedStudents, students } from '../../models/tables/students.js';
import { classOfferings, sessions } from '../../models/tables/timetable.js';
import { isConfirmedAttendance } from '../schedule/scheduleEntries.js';

/** Long enough to reach across a summer break to a term that is already booked. */
const BOOKING_WINDOW = sql`interval '60 days'`;
/** A new member also receives the announcements of this period before they joined. */
const NEW_MEMBER_WINDOW = sql`interval '14 days'`;

function hasAddressedBooking(db: Database): SQL {
  const { publishedAt } = announcements;
  return exists(
    db
      .select({ id: attendances.id })
      .from(students)
      .leftJoin(
        sharedStudents,
        and(
          eq(sharedStudents.studentId, students.id),
          eq(sharedStudents.membershipId, memberships.id),
        ),
      )
      .innerJoin(attendances, eq(attendances.studentId, students.id))
      .innerJoin(sessions, eq(sessions.id, attendances.sessionId))
      .innerJoin(classOfferings, eq(classOfferings.id, sessions.classId))
      .leftJoin(enrolments, eq(enrolments.id, attendances.enrolmentId))
      .where(
        and(
          eq(students.accountId, memberships.accountId),
          sql`(${memberships.role} = 'holder' or ${sharedStudents.studentId} is not null)`,
          isConfirmedAttendance(),
          sql`${sessions.startsAt} between ${publishedAt} and ${publishedAt} + ${BOOKING_WINDOW}`,
          or(
            eq(classOfferings.id, announcements.classId),
            eq(classOfferings.programId, announcements.programId),
          ),
        ),
      ),
  );
}

/** The join condition between `announcements` and the `memberships` that they address. */
export function isInAudience(db: Database): SQL | undefined {
  return and(
    eq(memberships.centreId, announcements.centreId),
    sql`${memberships.status} = 'active'`,
    sql`${announcements.publishedAt} >= ${memberships.createdAt} - ${NEW_MEMBER_WINDOW}`,
    or(
      and(isNull(announcements.programId), isNull(announcements.classId)),
      hasAddressedBooking(db),
    ),
  );
}

/** `filter` is a condition on `memberships` and `announcements`. */
export async function listAudienceIds(db: Database, announcementId: string, filter?: SQL) {
  const rows = await db
    .select({ id: memberships.id })
    .from(announcements)
    .innerJoin(memberships, isInAudience(db))
    .where(and(eq(announcements.id, announcementId), filter));
  return rows.map(({ id }) => id);
}

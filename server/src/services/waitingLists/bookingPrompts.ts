import { sql } from 'drizzle-orm';
import type { Database } from '../../models/database.js';
import type { BookingPrompts } from '../../models/schemas/waitingLists.js';
import { students } from '../../models/tables/students.js';
import { classOfferings, terms } from '../../models/tables/timetable.js';
import { waitingListEntries } from '../../models/tables/waitingLists.js';
import { selectRenewalSummaries } from '../renewals/renewalQueries.js';
import { VIEWER_PLACEHOLDERS } from '../schedule/scheduleEntries.js';
import { selectEntries } from './entryQueries.js';

const RENEWAL_PROMPT_DAYS = 42;

/** A field of Home's prepared statement. Its lists are empty for a relative. */
export function selectBookingPrompts(db: Database) {
  const { accountId, role } = VIEWER_PLACEHOLDERS;
  const now = sql.placeholder('now');
  const isOwnStudent = sql`${students.accountId} = ${accountId} and ${role} = 'holder'`;
  const entries = selectEntries(db, isOwnStudent, now).orderBy(
    waitingListEntries.offerExpiresAt,
    waitingListEntries.sequence,
  );

  const isOwnEnrolment = sql`current_enrolment.student_id in (
    select ${students.id} from ${students} where ${isOwnStudent}
  )`;
  const isDue = sql`(${terms.priorityEndsAt} > ${now}
    or ${terms.startDate} - ${sql.placeholder('today')}::date between 0 and ${RENEWAL_PROMPT_DAYS})`;
  const renewals = selectRenewalSummaries(db, isOwnEnrolment, isDue, now).orderBy(
    students.createdAt,
    students.id,
    classOfferings.weekday,
    classOfferings.startTime,
  );
  return sql<BookingPrompts>`json_build_object(
    'waitingListEntries', array${entries}, 'renewals', array${renewals}
  )`;
}

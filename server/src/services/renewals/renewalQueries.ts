import { and, eq, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../models/database.js';
import type { Renewal } from '../../models/schemas/waitingLists.js';
import { formatIsoInstant } from '../../models/sqlFragments.js';
import { levels, programs } from '../../models/tables/pathways.js';
import { students } from '../../models/tables/students.js';
import { classOfferings, sessions, terms } from '../../models/tables/timetable.js';
import { selectRenewals } from '../capacity/renewals.js';
import { CLASS_SUMMARY_FIELDS } from '../waitingLists/classSummary.js';

/** Rows of `{ renewal }`, for classes with a session on sale. `sourceFilter` is that of `selectRenewals`. */
export function selectRenewalSummaries(
  db: Database,
  sourceFilter: SQL,
  filter: SQL | undefined,
  now: Date | Placeholder,
) {
  const renewalJson = sql<Renewal>`json_build_object(
    ${CLASS_SUMMARY_FIELDS},
    'heldUntil', case when ${terms.priorityEndsAt} > ${now} then ${formatIsoInstant(terms.priorityEndsAt)} end
  )`;
  const hasSessionOnSale = sql`exists (
    select from ${sessions}
    where ${sessions.classId} = ${classOfferings.id}
      and ${sessions.startsAt} > ${now}
      and ${sessions.cancelledAt} is null
  )`;
  return db
    .select({ renewal: renewalJson.as('renewal') })
    .from(sql`(${selectRenewals(sourceFilter)}) open_renewal`)
    .innerJoin(students, eq(students.id, sql`open_renewal.student_id`))
    .innerJoin(classOfferings, eq(classOfferings.id, sql`open_renewal.class_id`))
    .innerJoin(programs, eq(programs.id, classOfferings.programId))
    .innerJoin(levels, eq(levels.id, classOfferings.levelId))
    .innerJoin(terms, eq(terms.id, classOfferings.termId))
    .where(and(hasSessionOnSale, filter));
}

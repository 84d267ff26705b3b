import { and, eq, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../models/database.js';
import type { WaitingListEntry } from '../../models/schemas/waitingLists.js';
import { formatIsoInstant } from '../../models/sqlFragments.js';
import { levels, programs } from '../../models/tables/pathways.js';
import { students } from '../../models/tables/students.js';
import { classOfferings, terms } from '../../models/tables/timetable.js';
import { waitingListEntries } from '../../models/tables/waitingLists.js';
import { isOpenEntry } from '../capacity/holds.js';
import { CLASS_SUMMARY_FIELDS } from './classSummary.js';

const ENTRY_JSON = sql<WaitingListEntry>`json_build_object(
  ${CLASS_SUMMARY_FIELDS},
  'id', ${waitingListEntries.id},
  'offerExpiresAt', ${formatIsoInstant(waitingListEntries.offerExpiresAt)},
  'position', case when ${waitingListEntries.offerExpiresAt} is null then (
    select count(*) from ${waitingListEntries} queued
    where queued.class_id = ${waitingListEntries.classId}
      and queued.sequence <= ${waitingListEntries.sequence}
      and queued.offer_expires_at is null
  ) end
)`;

/** Rows of `{ entry }`. `filter` is a condition on `waitingListEntries`, `students` or `classOfferings`. */
export function selectEntries(db: Database, filter: SQL | undefined, now: Date | Placeholder) {
  return db
    .select({ entry: ENTRY_JSON.as('entry') })
    .from(waitingListEntries)
    .innerJoin(students, eq(students.id, waitingListEntries.studentId))
    .innerJoin(classOfferings, eq(classOfferings.id, waitingListEntries.classId))
    .innerJoin(programs, eq(programs.id, classOfferings.programId))
    .innerJoin(levels, eq(levels.id, classOfferings.levelId))
    .innerJoin(terms, eq(terms.id, classOfferings.termId))
    .where(and(isOpenEntry(now), filter));
}

import { and, eq, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { Transaction } from '../../models/database.js';
import { sessions } from '../../models/tables/timetable.js';
import { waitingListEntries } from '../../models/tables/waitingLists.js';

const { studentId, classId, offerExpiresAt } = waitingListEntries;

/** Condition on `waitingListEntries`. An offer ends at its expiry, before its row is deleted. */
export function isOpenEntry(now: Date | Placeholder): SQL {
  return sql`(${offerExpiresAt} is null or ${offerExpiresAt} > ${now})`;
}

/**
 * Rows of `Hold` for the class of the outer query's `sessions` row. A waiting student counts
 * before any offer is made, so the code that frees a spot needs no knowledge of waiting lists.
 */
export function selectClassHolds(now: Date): SQL {
  return sql`
    select
      ${studentId} as "studentId",
      case when ${offerExpiresAt} is null then 'waiting' else 'offer' end as kind,
      ${offerExpiresAt} as "expiresAt"
    from ${waitingListEntries}
    where ${classId} = ${sessions.classId} and ${isOpenEntry(now)}`;
}

/** Call it when an enrolment becomes active. Needs the class lock. */
export async function deleteFulfilledEntry(
  tx: Transaction,
  enrolment: Record<'studentId' | 'classId' | 'type', string>,
): Promise<void> {
  if (enrolment.type === 'upfront') {
    await tx
      .delete(waitingListEntries)
      .where(and(eq(studentId, enrolment.studentId), eq(classId, enrolment.classId)));
  }
}

import { and, eq, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { Transaction } from '../../models/database.js';
import { classOfferings, terms } from '../../models/tables/timetable.js';
import { waitingListEntries } from '../../models/tables/waitingLists.js';
import { isSameSlot, selectRenewals } from './renewals.js';

const { studentId, classId, offerExpiresAt } = waitingListEntries;

/** Condition on `waitingListEntries`. An offer ends at its expiry, before its row is deleted. */
export function isOpenEntry(now: Date | Placeholder): SQL {
  return sql`(${offerExpiresAt} is null or ${offerExpiresAt} > ${now})`;
}

/** A waiting student counts before any offer, so the code that frees a spot need not know of lists. */
function selectWaitingListHolds(now: Date): SQL {
  return sql`
    select
      ${studentId} as "studentId",
      case when ${offerExpiresAt} is null then 'waiting' else 'offer' end as kind,
      ${offerExpiresAt} as "expiresAt"
    from ${waitingListEntries}
    where ${classId} = ${classOfferings.id} and ${isOpenEntry(now)}`;
}

function selectPriorityHolds(now: Date): SQL {
  const priorityEndsAt = sql`(
    select ${terms.priorityEndsAt} from ${terms} where ${terms.id} = ${classOfferings.termId}
  )`;
  return sql`
    select renewal.student_id, 'priority', ${priorityEndsAt}
    from (${selectRenewals(isSameSlot(classOfferings))}) renewal
    where ${priorityEndsAt} > ${now} and renewal.class_id = ${classOfferings.id}`;
}

/** Rows of `Hold` for the outer query's `classOfferings` row: the strongest one of each student. */
export function selectClassHolds(now: Date): SQL {
  return sql`
    select distinct on ("studentId") *
    from (${selectWaitingListHolds(now)} union all ${selectPriorityHolds(now)}) claim
    order by "studentId", array_position(array['offer', 'priority', 'waiting'], kind)`;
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

import { type SQL, sql } from 'drizzle-orm';
import { enrolments } from '../../models/tables/enrolments.js';
import { studentLevels } from '../../models/tables/progress.js';
import { declinedRenewals } from '../../models/tables/renewals.js';
import { classOfferings, terms } from '../../models/tables/timetable.js';

/** Longer than a summer holiday. A class that resumes later than this starts with no students. */
const MAX_TERM_GAP_DAYS = sql.raw('90');

/** A filter of `selectRenewals`, for the classes that `nextClass`, a row or the table, can continue. */
export function isSameSlot(nextClass: Record<'levelId' | 'weekday' | 'startTime', unknown>): SQL {
  return sql`current_class.level_id = ${nextClass.levelId}
    and current_class.weekday = ${nextClass.weekday}
    and current_class.start_time = ${nextClass.startTime}`;
}

/**
 * Rows of `student_id` and `class_id`: an upfront student, and the class that continues theirs in a
 * later term and that they have neither booked nor declined. `filter` narrows `current_enrolment`
 * or `current_class`.
 */
export function selectRenewals(filter: SQL): SQL {
  return sql`
    select distinct current_enrolment.student_id, successor.id as class_id
    from ${enrolments} current_enrolment
    join ${classOfferings} current_class on current_class.id = current_enrolment.class_id
    join ${terms} current_term on current_term.id = current_class.term_id
    join ${studentLevels} student_level
      on student_level.student_id = current_enrolment.student_id
      and student_level.current_level_id = current_class.level_id
    cross join lateral (
      select next_class.id
      from ${classOfferings} next_class
      join ${terms} next_term on next_term.id = next_class.term_id
      where next_class.level_id = current_class.level_id
        and next_class.program_id = current_class.program_id
        and next_class.weekday = current_class.weekday
        and next_class.start_time = current_class.start_time
        and next_term.start_date - current_term.end_date between 1 and ${MAX_TERM_GAP_DAYS}
      order by
        next_term.start_date,
        next_class.instructor <> current_class.instructor,
        next_class.venue <> current_class.venue,
        next_class.id
      limit 1
    ) successor
    where ${filter}
      and current_enrolment.type = 'upfront'
      and current_enrolment.status = 'active'
      and not exists (
        select from ${declinedRenewals} declined
        where declined.student_id = current_enrolment.student_id and declined.class_id = successor.id
      )
      and not exists (
        -- reserved_until is null once an enrolment is confirmed, and stays so if it is cancelled.
        select from ${enrolments} renewed
        where renewed.student_id = current_enrolment.student_id
          and renewed.class_id = successor.id
          and renewed.type = 'upfront'
          and renewed.reserved_until is null
      )`;
}

import { sql } from 'drizzle-orm';
import { STUDENT_SUMMARY_JSON } from '../../models/sqlFragments.js';
import { levels, programs } from '../../models/tables/pathways.js';
import { classOfferings, terms } from '../../models/tables/timetable.js';

/** Arguments of `json_build_object`, so that Home can aggregate rows inside its one statement. */
export const CLASS_SUMMARY_FIELDS = sql`
  'classId', ${classOfferings.id},
  'student', ${STUDENT_SUMMARY_JSON},
  'programName', ${programs.name},
  'levelName', ${levels.name},
  'termName', ${terms.name},
  'weekday', ${classOfferings.weekday},
  'startTime', left(${classOfferings.startTime}::text, 5)`;

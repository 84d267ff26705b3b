import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { levels, programs } from '../../models/tables/pathways.js';
import { students } from '../../models/tables/students.js';
import { classOfferings, terms } from '../../models/tables/timetable.js';

/** Arguments of `json_build_object`, so that Home can aggregate rows inside its one statement. */
export const CLASS_SUMMARY_FIELDS = sql`
  'classId', ${classOfferings.id},
  'student', json_build_object(
    'id', ${students.id}, 'firstName', ${students.firstName}, 'colorIndex', ${students.colorIndex}
  ),
  'programName', ${programs.name},
  'levelName', ${levels.name},
  'termName', ${terms.name},
  'weekday', ${classOfferings.weekday},
  'startTime', left(${classOfferings.startTime}::text, 5)`;

export function formatIsoInstant(instant: SQLWrapper): SQL {
  return sql`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

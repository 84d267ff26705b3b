import { and, eq, exists, gt, notExists, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../models/database.js';
import type { MoveOffer } from '../../models/schemas/moveOffers.js';
import { enrolments } from '../../models/tables/enrolments.js';
import { levels } from '../../models/tables/pathways.js';
import { studentLevels } from '../../models/tables/progress.js';
import { students } from '../../models/tables/students.js';
import { classOfferings } from '../../models/tables/timetable.js';
import { isMovable } from './moveSource.js';

const newLevels = alias(levels, 'new_levels');
const newClasses = alias(classOfferings, 'new_classes');
const newEnrolments = alias(enrolments, 'new_enrolments');

const isClassAtNewLevel = and(
  eq(newClasses.levelId, newLevels.id),
  eq(newClasses.programId, classOfferings.programId),
  eq(newClasses.termId, enrolments.termId),
);

/** A JSON array, for Home's one statement: the enrolments that are below their student's level. */
export function selectMoveOffers(
  db: Database,
  accountId: Placeholder,
  now: Placeholder,
): SQL<MoveOffer[]> {
  const classesAtNewLevel = db
    .select({ id: newClasses.id })
    .from(newClasses)
    .where(isClassAtNewLevel);
  const enrolmentsAtNewLevel = db
    .select({ id: newEnrolments.id })
    .from(newEnrolments)
    .innerJoin(newClasses, eq(newClasses.id, newEnrolments.classId))
    .where(
      and(
        eq(newEnrolments.studentId, students.id),
        sql`${newEnrolments.status} = 'active' and ${newEnrolments.type} = 'upfront'`,
        isClassAtNewLevel,
      ),
    );
  const offer = sql`json_build_object(
    'enrolmentId', ${enrolments.id},
    'firstName', ${students.firstName},
    'levelName', ${newLevels.name}
  )`;

  const offers = db
    .select({ offer: offer.as('offer') })
    .from(students)
    .innerJoin(enrolments, eq(enrolments.studentId, students.id))
    .innerJoin(classOfferings, eq(classOfferings.id, enrolments.classId))
    .innerJoin(levels, eq(levels.id, classOfferings.levelId))
    .innerJoin(
      studentLevels,
      and(eq(studentLevels.studentId, students.id), eq(studentLevels.pathwayId, levels.pathwayId)),
    )
    .innerJoin(newLevels, eq(newLevels.id, studentLevels.currentLevelId))
    .where(
      and(
        eq(students.accountId, accountId),
        gt(newLevels.order, levels.order),
        isMovable(db, now),
        exists(classesAtNewLevel),
        notExists(enrolmentsAtNewLevel),
      ),
    )
    .orderBy(students.createdAt, enrolments.createdAt, enrolments.id);
  return sql<MoveOffer[]>`to_json(array${offers})`;
}

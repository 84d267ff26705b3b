import { and, eq, getTableColumns, gt, isNull, type SQL } from 'drizzle-orm';
import { createNotFoundError } from '../../models/AppError.js';
import type { Database } from '../../models/database.js';
import { levels, pathways, programs } from '../../models/tables/pathways.js';
import { classOfferings, sessions, terms } from '../../models/tables/timetable.js';

/** `filter` is a condition on `classOfferings`. */
export function findClassDetails(db: Database, filter: SQL | undefined) {
  return db
    .select({
      classOffering: classOfferings,
      term: terms,
      program: { ...getTableColumns(programs), pathwayName: pathways.name },
      level: levels,
    })
    .from(classOfferings)
    .innerJoin(programs, eq(programs.id, classOfferings.programId))
    .innerJoin(pathways, eq(pathways.id, programs.pathwayId))
    .innerJoin(levels, eq(levels.id, classOfferings.levelId))
    .leftJoin(terms, eq(terms.id, classOfferings.termId))
    .where(filter)
    .orderBy(terms.startDate, classOfferings.weekday, classOfferings.startTime, classOfferings.id);
}

export type ClassDetails = Awaited<ReturnType<typeof findClassDetails>>[number];

export async function getClassDetails(
  db: Database,
  centreId: string,
  classId: string,
): Promise<ClassDetails> {
  const [details] = await findClassDetails(
    db,
    and(eq(classOfferings.id, classId), eq(classOfferings.centreId, centreId)),
  );
  if (!details) {
    throw createNotFoundError('Class', classId);
  }
  return details;
}

export async function getCentreProgram(db: Database, centreId: string, programId: string) {
  const [program] = await db
    .select()
    .from(programs)
    .where(and(eq(programs.id, programId), eq(programs.centreId, centreId)));
  if (!program) {
    throw createNotFoundError('Program', programId);
  }
  return program;
}

/** Condition on `sessions`: neither started nor cancelled. */
export function isUpcomingSession(now: Date): SQL | undefined {
  return and(gt(sessions.startsAt, now), isNull(sessions.cancelledAt));
}

export function isUpcomingSessionOf(classId: string, now: Date): SQL | undefined {
  return and(eq(sessions.classId, classId), isUpcomingSession(now));
}

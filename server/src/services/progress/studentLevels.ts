import { and, eq, inArray, ne } from 'drizzle-orm';
import { createNotFoundError } from '../../models/AppError.js';
import type { Database, Transaction } from '../../models/database.js';
import { levels, pathways, programs } from '../../models/tables/pathways.js';
import { assessmentRequests, progress, studentLevels } from '../../models/tables/progress.js';

export type Level = typeof levels.$inferSelect;

export async function findCurrentLevel(
  db: Database,
  studentId: string,
  pathwayId: string,
): Promise<Level | null> {
  const [row] = await db
    .select({ level: levels })
    .from(studentLevels)
    .innerJoin(levels, eq(levels.id, studentLevels.currentLevelId))
    .where(and(eq(studentLevels.studentId, studentId), eq(studentLevels.pathwayId, pathwayId)));
  return row?.level ?? null;
}

export async function getCentreLevel(
  db: Database,
  centreId: string,
  levelId: string,
): Promise<Level> {
  const [row] = await db
    .select({ level: levels })
    .from(levels)
    .innerJoin(pathways, eq(pathways.id, levels.pathwayId))
    .where(and(eq(levels.id, levelId), eq(pathways.centreId, centreId)));
  if (!row) {
    throw createNotFoundError('Level', levelId);
  }
  return row.level;
}

/**
 * Makes `level` the student's current level, and closes their open assessment requests in its
 * pathway. Setting the same level again changes nothing. The caller holds the account lock.
 */
export async function setCurrentLevel(
  tx: Transaction,
  studentId: string,
  level: Pick<Level, 'id' | 'pathwayId'>,
  now: Date,
): Promise<void> {
  const changedRows = await tx
    .insert(studentLevels)
    .values({ studentId, pathwayId: level.pathwayId, currentLevelId: level.id, updatedAt: now })
    .onConflictDoUpdate({
      target: [studentLevels.studentId, studentLevels.pathwayId],
      set: { currentLevelId: level.id, updatedAt: now },
      setWhere: ne(studentLevels.currentLevelId, level.id),
    })
    .returning({ studentId: studentLevels.studentId });
  if (changedRows.length > 0) {
    // A student who is moved back to a completed level repeats it.
    await tx
      .update(progress)
      .set({ completedAt: null })
      .where(and(eq(progress.studentId, studentId), eq(progress.levelId, level.id)));
  }

  const pathwayProgramIds = tx
    .select({ id: programs.id })
    .from(programs)
    .where(eq(programs.pathwayId, level.pathwayId));
  await tx
    .update(assessmentRequests)
    .set({ status: 'done', resultLevelId: level.id })
    .where(
      and(
        eq(assessmentRequests.studentId, studentId),
        ne(assessmentRequests.status, 'done'),
        inArray(assessmentRequests.programId, pathwayProgramIds),
      ),
    );
}

import { and, eq, gt } from 'drizzle-orm';
import { AppError } from '../../models/AppError.js';
import type { Transaction } from '../../models/database.js';
import { levels } from '../../models/tables/pathways.js';
import { progress } from '../../models/tables/progress.js';
import { getLocalDate } from '../../rules/calendar.js';
import type { StaffActor } from '../actors.js';
import type { Context } from '../context.js';
import { emitStudentDataChanged } from '../notifications/emitStudentDataChanged.js';
import { lockCentreStudent } from '../students/studentAccess.js';
import { findProgressRecord } from './progressRecords.js';
import { getCentreLevel, findCurrentLevel, type Level, setCurrentLevel } from './studentLevels.js';

async function promoteToNextLevel(tx: Transaction, studentId: string, level: Level, now: Date) {
  const [nextLevel] = await tx
    .select()
    .from(levels)
    .where(and(eq(levels.pathwayId, level.pathwayId), gt(levels.order, level.order)))
    .orderBy(levels.order)
    .limit(1);
  if (nextLevel) {
    await setCurrentLevel(tx, studentId, nextLevel, now);
  }
}

/** The request names the level, so that a retry cannot promote the student twice. */
export async function completeLevel(
  context: Context,
  staff: StaffActor,
  { studentId, levelId }: { studentId: string; levelId: string },
): Promise<void> {
  const level = await getCentreLevel(context.db, staff.centre.id, levelId);
  await context.db.transaction(async (tx) => {
    await lockCentreStudent(tx, staff, studentId);
    const currentLevel = await findCurrentLevel(tx, studentId, level.pathwayId);
    const record = await findProgressRecord(tx, studentId, level.id);
    if (record?.completedAt && currentLevel && currentLevel.order >= level.order) {
      return;
    }
    if (currentLevel?.id !== level.id) {
      throw new AppError(
        'level_mismatch',
        `Level ${levelId} is not the current level of student ${studentId}`,
      );
    }

    const now = context.clock.now();
    const completion = { completedAt: getLocalDate(now, staff.centre.timezone), updatedAt: now };
    await tx
      .insert(progress)
      .values({ studentId, levelId, skillsDone: [], ...completion })
      .onConflictDoUpdate({ target: [progress.studentId, progress.levelId], set: completion });
    await promoteToNextLevel(tx, studentId, level, now);
  });
  await emitStudentDataChanged(context, [studentId], 'progress');
}

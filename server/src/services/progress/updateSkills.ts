import { and, eq, inArray } from 'drizzle-orm';
import { AppError, createNotFoundError } from '../../models/AppError.js';
import type { Transaction } from '../../models/database.js';
import type { SkillUpdate } from '../../models/schemas/progress.js';
import { skills } from '../../models/tables/pathways.js';
import { progress } from '../../models/tables/progress.js';
import type { StaffActor } from '../actors.js';
import type { Context } from '../context.js';
import { emitStudentDataChanged } from '../notifications/emitStudentDataChanged.js';
import { lockCentreStudent } from '../students/studentAccess.js';
import { findProgressRecord } from './progressRecords.js';
import { getCentreLevel, findCurrentLevel } from './studentLevels.js';

type SkillUpdateInput = SkillUpdate & { studentId: string; levelId: string };

async function assertLevelHasSkills(tx: Transaction, { levelId, skillIds }: SkillUpdateInput) {
  const levelSkills = await tx
    .select({ id: skills.id })
    .from(skills)
    .where(and(eq(skills.levelId, levelId), inArray(skills.id, skillIds)));
  const unknownSkillId = skillIds.find((id) => !levelSkills.some((skill) => skill.id === id));
  if (unknownSkillId) {
    throw createNotFoundError(`In level ${levelId}, skill`, unknownSkillId);
  }
}

async function saveSkillTicks(tx: Transaction, input: SkillUpdateInput, updatedAt: Date) {
  const { studentId, levelId, skillIds, isDone } = input;
  const previousIds = (await findProgressRecord(tx, studentId, levelId))?.skillsDone ?? [];
  const skillsDone = isDone
    ? [...new Set([...previousIds, ...skillIds])]
    : previousIds.filter((id) => !skillIds.includes(id));
  if (skillsDone.length === previousIds.length) {
    return;
  }
  await tx
    .insert(progress)
    .values({ studentId, levelId, skillsDone, updatedAt })
    .onConflictDoUpdate({
      target: [progress.studentId, progress.levelId],
      set: { skillsDone, updatedAt },
    });
}

/** Ticks or unticks `skillIds`, and leaves the level's other skills as they are. */
export async function updateSkills(context: Context, staff: StaffActor, input: SkillUpdateInput) {
  const { pathwayId } = await getCentreLevel(context.db, staff.centre.id, input.levelId);
  await context.db.transaction(async (tx) => {
    await lockCentreStudent(tx, staff, input.studentId);
    if (!(await findCurrentLevel(tx, input.studentId, pathwayId))) {
      throw new AppError(
        'level_mismatch',
        `Student ${input.studentId} has no level in pathway ${pathwayId}`,
      );
    }
    await assertLevelHasSkills(tx, input);
    await saveSkillTicks(tx, input, context.clock.now());
  });
  await emitStudentDataChanged(context, [input.studentId], 'progress');
}

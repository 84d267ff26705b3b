import type { StaffActor } from '../actors.js';
import type { Context } from '../context.js';
import { emitStudentDataChanged } from '../notifications/emitStudentDataChanged.js';
import { lockCentreStudent } from '../students/studentAccess.js';
import { getCentreLevel, type Level, setCurrentLevel } from './studentLevels.js';

export async function setStudentLevel(
  context: Context,
  staff: StaffActor,
  { studentId, levelId }: { studentId: string; levelId: string },
): Promise<Level> {
  const level = await getCentreLevel(context.db, staff.centre.id, levelId);
  await context.db.transaction(async (tx) => {
    await lockCentreStudent(tx, staff, studentId);
    await setCurrentLevel(tx, studentId, level, context.clock.now());
  });
  await emitStudentDataChanged(context, [studentId], 'progress');
  return level;
}

import { and, eq } from 'drizzle-orm';
import type { Database } from '../../models/database.js';
import { progress } from '../../models/tables/progress.js';

/** Undefined until staff first tick a skill of the level or complete it. */
export async function findProgressRecord(db: Database, studentId: string, levelId: string) {
  const [record] = await db
    .select()
    .from(progress)
    .where(and(eq(progress.studentId, studentId), eq(progress.levelId, levelId)));
  return record;
}

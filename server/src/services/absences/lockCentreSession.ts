import { and, eq } from 'drizzle-orm';
import { createNotFoundError } from '../../models/AppError.js';
import type { Transaction } from '../../models/database.js';
import { levels } from '../../models/tables/pathways.js';
import { classOfferings, sessions } from '../../models/tables/timetable.js';
import { lockClasses } from '../capacity/locks.js';

async function getCentreSession(tx: Transaction, centreId: string, sessionId: string) {
  const [row] = await tx
    .select({ session: sessions, pathwayId: levels.pathwayId })
    .from(sessions)
    .innerJoin(classOfferings, eq(classOfferings.id, sessions.classId))
    .innerJoin(levels, eq(levels.id, classOfferings.levelId))
    .where(and(eq(sessions.id, sessionId), eq(classOfferings.centreId, centreId)));
  if (!row) {
    throw createNotFoundError('Session', sessionId);
  }
  return { ...row.session, pathwayId: row.pathwayId };
}

/** Locks the session's class, and returns the session as it is under that lock. */
export async function lockCentreSession(tx: Transaction, centreId: string, sessionId: string) {
  const { classId } = await getCentreSession(tx, centreId, sessionId);
  await lockClasses(tx, [classId]);
  return getCentreSession(tx, centreId, sessionId);
}

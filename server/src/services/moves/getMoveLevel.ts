import type { Database } from '../../models/database.js';
import { findCurrentLevel, type Level } from '../progress/studentLevels.js';

/** The level that a member can move to. A student whom staff enrolled may have none of their own. */
export async function getMoveLevel(db: Database, studentId: string, classLevel: Level) {
  return (await findCurrentLevel(db, studentId, classLevel.pathwayId)) ?? classLevel;
}

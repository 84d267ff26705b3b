import { and, eq } from 'drizzle-orm';
import { createNotFoundError } from '../../models/AppError.js';
import type { Database } from '../../models/database.js';
import type { Centre } from '../../models/schemas/centres.js';
import type { StaffSession } from '../../models/schemas/timetable.js';
import { classOfferings, sessions } from '../../models/tables/timetable.js';
import { listSessionOccupancy } from '../capacity/occupancy.js';
import { toStaffSession } from './listSessions.js';

export async function getStaffSession(
  db: Database,
  centre: Centre,
  sessionId: string,
  now: Date,
): Promise<StaffSession> {
  const filter = and(eq(sessions.id, sessionId), eq(classOfferings.centreId, centre.id));
  const [occupancy] = await listSessionOccupancy(db, filter, now);
  if (!occupancy) {
    throw createNotFoundError('Session', sessionId);
  }
  return toStaffSession(occupancy);
}

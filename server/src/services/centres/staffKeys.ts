import { and, eq, sql } from 'drizzle-orm';
import { createNotFoundError } from '../../models/AppError.js';
import { staffKeys } from '../../models/tables/centres.js';
import type { DataContext } from '../context.js';

export function listStaffKeys({ db }: DataContext, centreId: string) {
  const { id, label, createdAt, revokedAt } = staffKeys;
  return db
    .select({ id, label, createdAt, revokedAt })
    .from(staffKeys)
    .where(eq(staffKeys.centreId, centreId))
    .orderBy(createdAt);
}

/** Repeating it keeps the first `revokedAt`. */
export async function revokeStaffKey(
  { db, clock }: DataContext,
  centreId: string,
  keyId: string,
): Promise<void> {
  const rows = await db
    .update(staffKeys)
    .set({ revokedAt: sql`coalesce(${staffKeys.revokedAt}, ${clock.now()})` })
    .where(and(eq(staffKeys.id, keyId), eq(staffKeys.centreId, centreId)))
    .returning({ id: staffKeys.id });
  if (rows.length === 0) {
    throw createNotFoundError('Staff key', keyId);
  }
}

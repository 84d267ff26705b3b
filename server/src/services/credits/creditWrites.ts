import { and, inArray, isNull } from 'drizzle-orm';
import type { Transaction } from '../../models/database.js';
import { makeupCredits } from '../../models/tables/enrolments.js';

interface CreditSource {
  attendanceId: string;
  studentId: string;
  pathwayId: string;
  expiresOn: string;
}

/** Returns the number issued. The unique index skips an attendance that already has a credit. */
export async function issueCredits(tx: Transaction, sources: CreditSource[], now: Date) {
  if (sources.length === 0) {
    return 0;
  }
  const issuedCredits = await tx
    .insert(makeupCredits)
    .values(
      sources.map(({ attendanceId, studentId, pathwayId, expiresOn }) => ({
        sourceAttendanceId: attendanceId,
        studentId,
        pathwayId,
        expiresOn,
        createdAt: now,
      })),
    )
    .onConflictDoNothing()
    .returning({ id: makeupCredits.id });
  return issuedCredits.length;
}

export async function voidUnusedCredits(tx: Transaction, sourceAttendanceIds: string[], now: Date) {
  await tx
    .update(makeupCredits)
    .set({ voidedAt: now })
    .where(
      and(
        inArray(makeupCredits.sourceAttendanceId, sourceAttendanceIds),
        isNull(makeupCredits.voidedAt),
        isNull(makeupCredits.usedOnSessionId),
      ),
    );
}

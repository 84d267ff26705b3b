import { and, desc, eq } from 'drizzle-orm';
import { createNotFoundError } from '../../models/AppError.js';
import { awards, awardViews } from '../../models/tables/awards.js';
import { students } from '../../models/tables/students.js';
import type { MemberActor } from '../actors.js';
import type { Context } from '../context.js';
import { isStudentVisibleTo } from '../students/studentAccess.js';
import { isAwardSeenBy } from './isAwardSeenBy.js';

/** Every visible student's awards, newest first. */
export async function listAwards({ db }: Context, member: MemberActor) {
  const rows = await db
    .select({ award: awards, student: students, seen: isAwardSeenBy(member) })
    .from(awards)
    .innerJoin(students, eq(students.id, awards.studentId))
    .where(isStudentVisibleTo(member))
    .orderBy(desc(awards.awardedAt), awards.id);
  return rows.map(({ award, student, seen }) => ({
    ...award,
    awardedAt: award.awardedAt.toISOString(),
    student,
    seen,
  }));
}

export async function markAwardSeen(context: Context, member: MemberActor, awardId: string) {
  await context.db.transaction(async (tx) => {
    // The lock keeps a concurrent deletion of the student from failing the insert.
    const [award] = await tx
      .select({ id: awards.id })
      .from(awards)
      .innerJoin(students, eq(students.id, awards.studentId))
      .where(and(eq(awards.id, awardId), isStudentVisibleTo(member)))
      .for('key share', { of: awards });
    if (!award) {
      throw createNotFoundError('Award', awardId);
    }
    await tx.insert(awardViews).values({ awardId, userId: member.userId }).onConflictDoNothing();
  });
  context.realtime.emitToMemberships([member.membershipId], 'data:changed', { resource: 'awards' });
}

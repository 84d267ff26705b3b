import { and, eq, ne } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../../models/database.js';
import { assessmentRequests } from '../../models/tables/progress.js';
import type { MemberActor } from '../actors.js';
import { getCentreProgram } from '../booking/classQueries.js';
import { lockAccount } from '../capacity/locks.js';
import type { Context } from '../context.js';
import { getVisibleStudent } from '../students/studentAccess.js';
import { toAssessment } from './toAssessment.js';
import { findCurrentLevel } from './studentLevels.js';

interface LevelCheckInput {
  studentId: string;
  programId: string;
}

async function ensureOpenAssessment(tx: Transaction, input: LevelCheckInput, now: Date) {
  await tx
    .insert(assessmentRequests)
    .values({ ...input, status: 'requested', createdAt: now })
    .onConflictDoNothing();
  const openRequests = await tx
    .select()
    .from(assessmentRequests)
    .where(
      and(
        eq(assessmentRequests.studentId, input.studentId),
        eq(assessmentRequests.programId, input.programId),
        ne(assessmentRequests.status, 'done'),
      ),
    );
  return toAssessment(getOnlyRow(openRequests));
}

/** The student's level in the program's pathway or, without one, the open assessment request. */
export function checkLevel(context: Context, holder: MemberActor, input: LevelCheckInput) {
  return context.db.transaction(async (tx) => {
    await lockAccount(tx, holder.accountId);
    await getVisibleStudent(tx, holder, input.studentId);
    const { pathwayId } = await getCentreProgram(tx, holder.centre.id, input.programId);
    const level = await findCurrentLevel(tx, input.studentId, pathwayId);
    const assessment = level ? null : await ensureOpenAssessment(tx, input, context.clock.now());
    return { level, assessment };
  });
}

import { and, eq, ne } from 'drizzle-orm';
import { createNotFoundError } from '../../models/AppError.js';
import { getOnlyRow, type Transaction } from '../../models/database.js';
import { programs } from '../../models/tables/pathways.js';
import { assessmentRequests } from '../../models/tables/progress.js';
import type { MemberActor } from '../actors.js';
import { lockAccount } from '../capacity/locks.js';
import type { Context } from '../context.js';
import { getVisibleStudent } from '../students/studentAccess.js';
import { formatAssessment } from './formatAssessment.js';
import { getCurrentLevel } from './studentLevels.js';

interface LevelCheckInput {
  studentId: string;
  programId: string;
}

async function getProgramPathwayId(tx: Transaction, centreId: string, programId: string) {
  const [program] = await tx
    .select({ pathwayId: programs.pathwayId })
    .from(programs)
    .where(and(eq(programs.id, programId), eq(programs.centreId, centreId)));
  if (!program) {
    throw createNotFoundError('Program', programId);
  }
  return program.pathwayId;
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
  return formatAssessment(getOnlyRow(openRequests));
}

/** The student's level in the program's pathway or, without one, the open assessment request. */
export function checkLevel(context: Context, holder: MemberActor, input: LevelCheckInput) {
  return context.db.transaction(async (tx) => {
    await lockAccount(tx, holder.accountId);
    await getVisibleStudent(tx, holder, input.studentId);
    const pathwayId = await getProgramPathwayId(tx, holder.centre.id, input.programId);
    const level = await getCurrentLevel(tx, input.studentId, pathwayId);
    const assessment = level ? null : await ensureOpenAssessment(tx, input, context.clock.now());
    return { level, assessment };
  });
}

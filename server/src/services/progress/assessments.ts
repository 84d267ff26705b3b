import { and, eq, type SQL } from 'drizzle-orm';
import { AppError, createNotFoundError } from '../../models/AppError.js';
import type { Database, Transaction } from '../../models/database.js';
import { createNestedPage, isAfterNestedCursor } from '../../models/schemas/nestedPaging.js';
import type { AssessmentQuery, AssessmentSchedule } from '../../models/schemas/progress.js';
import { programs } from '../../models/tables/pathways.js';
import { assessmentRequests } from '../../models/tables/progress.js';
import { students } from '../../models/tables/students.js';
import type { StaffActor } from '../actors.js';
import { isCentreAccount } from '../billing/centreAccounts.js';
import type { Context } from '../context.js';
import { emitStudentDataChanged } from '../notifications/emitStudentDataChanged.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import { lockCentreStudent } from '../students/studentAccess.js';
import { toAssessment } from './toAssessment.js';
import { getCentreLevel, setCurrentLevel } from './studentLevels.js';

async function selectAssessments(
  db: Database,
  staff: StaffActor,
  condition: SQL | undefined,
  limit: number,
) {
  const rows = await db
    .select({ request: assessmentRequests, student: students, program: programs })
    .from(assessmentRequests)
    .innerJoin(students, eq(students.id, assessmentRequests.studentId))
    .innerJoin(programs, eq(programs.id, assessmentRequests.programId))
    .where(and(isCentreAccount(students.accountId, staff), condition))
    .orderBy(students.accountId, assessmentRequests.id)
    .limit(limit);
  return rows.map(({ request, student, program }) => ({
    ...toAssessment(request),
    student,
    programName: program.name,
    pathwayId: program.pathwayId,
  }));
}

async function getAssessment(db: Database, staff: StaffActor, assessmentId: string) {
  const [assessment] = await selectAssessments(
    db,
    staff,
    eq(assessmentRequests.id, assessmentId),
    1,
  );
  if (!assessment) {
    throw createNotFoundError('Assessment', assessmentId);
  }
  return assessment;
}

async function lockAssessment(tx: Transaction, staff: StaffActor, assessmentId: string) {
  const { studentId } = await getAssessment(tx, staff, assessmentId);
  await lockCentreStudent(tx, staff, studentId);
  return getAssessment(tx, staff, assessmentId);
}

function assertAssessmentOpen({ id, status }: { id: string; status: string }): void {
  if (status === 'done') {
    throw new AppError('assessment_done', `Assessment ${id} already has a result`);
  }
}

export async function listAssessments({ db }: Context, staff: StaffActor, query: AssessmentQuery) {
  const condition = and(
    query.status && eq(assessmentRequests.status, query.status),
    query.studentId ? eq(assessmentRequests.studentId, query.studentId) : undefined,
    isAfterNestedCursor(students.accountId, assessmentRequests.id, query.cursor),
  );
  const rows = await selectAssessments(db, staff, condition, query.limit + 1);
  return createNestedPage(rows, query, (row) => row.student.accountId);
}

/** Repeating the same time and venue notifies nobody. */
export async function scheduleAssessment(
  context: Context,
  staff: StaffActor,
  { assessmentId, scheduledAt, venue }: AssessmentSchedule & { assessmentId: string },
) {
  const assessment = await context.db.transaction(async (tx) => {
    const request = await lockAssessment(tx, staff, assessmentId);
    assertAssessmentOpen(request);
    if (request.scheduledAt === new Date(scheduledAt).toISOString() && request.venue === venue) {
      return request;
    }
    await tx
      .update(assessmentRequests)
      .set({ status: 'scheduled', scheduledAt: new Date(scheduledAt), venue })
      .where(eq(assessmentRequests.id, assessmentId));
    await enqueueNotification(context, tx, 'assessment_scheduled', { assessmentId });
    return getAssessment(tx, staff, assessmentId);
  });
  await emitStudentDataChanged(context, [assessment.studentId], 'progress');
  return assessment;
}

/** Repeating a result changes nothing, even after the student has moved to another level. */
export async function completeAssessment(
  context: Context,
  staff: StaffActor,
  { assessmentId, levelId }: { assessmentId: string; levelId: string },
) {
  const level = await getCentreLevel(context.db, staff.centre.id, levelId);
  const assessment = await context.db.transaction(async (tx) => {
    const request = await lockAssessment(tx, staff, assessmentId);
    if (request.resultLevelId === level.id) {
      return request;
    }
    assertAssessmentOpen(request);
    if (level.pathwayId !== request.pathwayId) {
      throw new AppError(
        'level_mismatch',
        `Level ${levelId} is not in pathway ${request.pathwayId}`,
      );
    }
    await setCurrentLevel(tx, request.studentId, level, context.clock.now());
    return getAssessment(tx, staff, assessmentId);
  });
  await emitStudentDataChanged(context, [assessment.studentId], 'progress');
  return assessment;
}

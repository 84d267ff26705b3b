import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { createNotFoundError } from '../../models/AppError.js';
import type { Database } from '../../models/database.js';
import { createNestedPage, isAfterNestedCursor } from '../../models/schemas/nestedPaging.js';
import type { EnrolmentInput, EnrolmentQuery } from '../../models/schemas/staffBilling.js';
import { invoices } from '../../models/tables/billing.js';
import { enrolments } from '../../models/tables/enrolments.js';
import { students } from '../../models/tables/students.js';
import type { StaffActor } from '../actors.js';
import { isCentreAccount } from '../billing/centreAccounts.js';
import { lockAccount, lockClasses } from '../capacity/locks.js';
import type { Context } from '../context.js';
import { lockCentreStudent } from '../students/studentAccess.js';
import { cancelEnrolment } from './cancelEnrolment.js';
import { enrolStudent } from './enrolStudent.js';

async function findEnrolments(db: Database, staff: StaffActor, filter: SQL | undefined, limit = 1) {
  const rows = await db
    .select({
      ...getTableColumns(enrolments),
      accountId: students.accountId,
      invoiceId: invoices.id,
    })
    .from(enrolments)
    .innerJoin(students, eq(students.id, enrolments.studentId))
    .leftJoin(invoices, eq(invoices.enrolmentId, enrolments.id))
    .where(and(isCentreAccount(students.accountId, staff), filter))
    .orderBy(students.accountId, enrolments.id)
    .limit(limit);
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export async function getCentreEnrolment(db: Database, staff: StaffActor, enrolmentId: string) {
  const [enrolment] = await findEnrolments(db, staff, eq(enrolments.id, enrolmentId));
  if (!enrolment) {
    throw createNotFoundError('Enrolment', enrolmentId);
  }
  return enrolment;
}

export async function listEnrolments({ db }: Context, staff: StaffActor, query: EnrolmentQuery) {
  const filter = and(
    query.studentId ? eq(enrolments.studentId, query.studentId) : undefined,
    query.classId ? eq(enrolments.classId, query.classId) : undefined,
    query.status && eq(enrolments.status, query.status),
    isAfterNestedCursor(students.accountId, enrolments.id, query.cursor),
  );
  const rows = await findEnrolments(db, staff, filter, query.limit + 1);
  return createNestedPage(rows, query, (row) => row.accountId);
}

export function createEnrolment({ db, clock }: Context, staff: StaffActor, input: EnrolmentInput) {
  return db.transaction(async (tx) => {
    const { accountId } = await lockCentreStudent(tx, staff, input.studentId);
    await lockClasses(tx, [input.classId]);
    const enrolmentId = await enrolStudent(tx, staff.centre, { ...input, accountId }, clock.now());
    return getCentreEnrolment(tx, staff, enrolmentId);
  });
}

export function cancelCentreEnrolment(
  { db, clock }: Context,
  staff: StaffActor,
  enrolmentId: string,
) {
  return db.transaction(async (tx) => {
    const { accountId } = await getCentreEnrolment(tx, staff, enrolmentId);
    await lockAccount(tx, accountId);
    const { classId } = await getCentreEnrolment(tx, staff, enrolmentId);
    await lockClasses(tx, [classId]);
    return cancelEnrolment(tx, enrolmentId, clock.now());
  });
}

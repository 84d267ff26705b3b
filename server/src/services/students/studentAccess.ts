import { and, eq, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { createNotFoundError } from '../../models/AppError.js';
import type { Database, Transaction } from '../../models/database.js';
import { accounts } from '../../models/tables/accounts.js';
import { sharedStudents, students } from '../../models/tables/students.js';
import type { MemberActor, StaffActor } from '../actors.js';
import { lockAccount } from '../capacity/locks.js';

type StudentViewer = Record<'accountId' | 'membershipId' | 'role', string | Placeholder>;

/** Condition on `students`: the whole account for a holder, the shared students for a relative. */
export function isStudentVisibleTo({ accountId, membershipId, role }: StudentViewer): SQL {
  return sql`(${students.accountId} = ${accountId} and (${role} = 'holder' or exists (
    select from ${sharedStudents}
    where ${sharedStudents.membershipId} = ${membershipId} and ${sharedStudents.studentId} = ${students.id}
  )))`;
}

export async function getVisibleStudent(db: Database, member: MemberActor, studentId: string) {
  const [student] = await db
    .select()
    .from(students)
    .where(and(eq(students.id, studentId), isStudentVisibleTo(member)));
  if (!student) {
    throw createNotFoundError('Student', studentId);
  }
  return student;
}

export async function getCentreStudent(db: Database, staff: StaffActor, studentId: string) {
  const [row] = await db
    .select({ student: students })
    .from(students)
    .innerJoin(accounts, eq(accounts.id, students.accountId))
    .where(and(eq(students.id, studentId), eq(accounts.centreId, staff.centre.id)));
  if (!row) {
    throw createNotFoundError('Student', studentId);
  }
  return row.student;
}

/** Locks the student's account, and returns the student as they are under that lock. */
export async function lockCentreStudent(tx: Transaction, staff: StaffActor, studentId: string) {
  const { accountId } = await getCentreStudent(tx, staff, studentId);
  await lockAccount(tx, accountId);
  // The transaction that held the lock before may have deleted the student.
  return getCentreStudent(tx, staff, studentId);
}

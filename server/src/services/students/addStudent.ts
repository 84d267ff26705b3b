import { eq } from 'drizzle-orm';
import { AppError } from '../../models/AppError.js';
import { getOnlyRow, type Transaction } from '../../models/database.js';
import type { NewStudent } from '../../models/schemas/students.js';
import { students } from '../../models/tables/students.js';
import { chooseColorIndex, MAX_STUDENTS_PER_ACCOUNT } from '../../rules/students.js';
import type { MemberActor } from '../actors.js';
import { runIdempotently } from '../billing/idempotency.js';
import { lockAccount } from '../capacity/locks.js';
import type { Context } from '../context.js';
import { assertBirthDateNotInFuture } from './assertBirthDateNotInFuture.js';
import { getVisibleStudent } from './studentAccess.js';

type StudentDetails = Omit<NewStudent, 'idempotencyKey'>;

function assertAccountAccepts(
  existingStudents: { isAccountHolder: boolean }[],
  details: StudentDetails,
) {
  if (existingStudents.length >= MAX_STUDENTS_PER_ACCOUNT) {
    throw new AppError(
      'student_limit_reached',
      `An account holds at most ${MAX_STUDENTS_PER_ACCOUNT} students`,
    );
  }
  if (details.isAccountHolder && existingStudents.some((student) => student.isAccountHolder)) {
    throw new AppError('holder_already_student', 'Another student has isAccountHolder set');
  }
}

async function insertStudent(
  tx: Transaction,
  accountId: string,
  details: StudentDetails,
  now: Date,
) {
  const existingStudents = await tx
    .select({ colorIndex: students.colorIndex, isAccountHolder: students.isAccountHolder })
    .from(students)
    .where(eq(students.accountId, accountId));
  assertAccountAccepts(existingStudents, details);

  const rows = await tx
    .insert(students)
    .values({
      ...details,
      accountId,
      colorIndex: chooseColorIndex(existingStudents.map((student) => student.colorIndex)),
      createdAt: now,
    })
    .returning({ id: students.id });
  return getOnlyRow(rows).id;
}

export async function addStudent({ db, clock }: Context, holder: MemberActor, input: NewStudent) {
  const { idempotencyKey, ...details } = input;
  assertBirthDateNotInFuture(details.birthDate, clock.now(), holder.centre.timezone);

  return db.transaction(async (tx) => {
    await lockAccount(tx, holder.accountId);
    const createStudent = () => insertStudent(tx, holder.accountId, details, clock.now());
    // Older app versions send no key.
    const studentId = idempotencyKey
      ? await runIdempotently(tx, holder.accountId, { ...details, idempotencyKey }, createStudent)
      : await createStudent();
    return getVisibleStudent(tx, holder, studentId);
  });
}

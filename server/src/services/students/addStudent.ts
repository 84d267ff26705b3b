import { eq } from 'drizzle-orm';
import { AppError } from '../../models/AppError.js';
import { getOnlyRow } from '../../models/database.js';
import type { NewStudent } from '../../models/schemas/students.js';
import { students } from '../../models/tables/students.js';
import { chooseColorIndex, MAX_STUDENTS_PER_ACCOUNT } from '../../rules/students.js';
import type { MemberActor } from '../actors.js';
import { lockAccount } from '../capacity/locks.js';
import type { Context } from '../context.js';
import { assertBirthDateNotInFuture } from './assertBirthDateNotInFuture.js';

function assertAccountAccepts(existingStudents: { isAccountHolder: boolean }[], input: NewStudent) {
  if (existingStudents.length >= MAX_STUDENTS_PER_ACCOUNT) {
    throw new AppError(
      'student_limit_reached',
      `An account holds at most ${MAX_STUDENTS_PER_ACCOUNT} students`,
    );
  }
  if (input.isAccountHolder && existingStudents.some((student) => student.isAccountHolder)) {
    throw new AppError('holder_already_student', 'Another student has isAccountHolder set');
  }
}

export async function addStudent({ db, clock }: Context, holder: MemberActor, input: NewStudent) {
  assertBirthDateNotInFuture(input.birthDate, clock.now(), holder.centre.timezone);

  return db.transaction(async (tx) => {
    await lockAccount(tx, holder.accountId);
    const existingStudents = await tx
      .select({ colorIndex: students.colorIndex, isAccountHolder: students.isAccountHolder })
      .from(students)
      .where(eq(students.accountId, holder.accountId));
    assertAccountAccepts(existingStudents, input);

    const rows = await tx
      .insert(students)
      .values({
        ...input,
        accountId: holder.accountId,
        colorIndex: chooseColorIndex(existingStudents.map((student) => student.colorIndex)),
        createdAt: clock.now(),
      })
      .returning();
    return getOnlyRow(rows);
  });
}

import { and, eq } from 'drizzle-orm';
import { createNotFoundError } from '../../models/AppError.js';
import type { StudentInput } from '../../models/schemas/students.js';
import { students } from '../../models/tables/students.js';
import type { MemberActor } from '../actors.js';
import type { Context } from '../context.js';
import { assertBirthDateNotInFuture } from './assertBirthDateNotInFuture.js';

export async function updateStudent(
  { db, clock }: Context,
  holder: MemberActor,
  { studentId, ...input }: StudentInput & { studentId: string },
) {
  assertBirthDateNotInFuture(input.birthDate, clock.now(), holder.centre.timezone);

  const [student] = await db
    .update(students)
    .set(input)
    .where(and(eq(students.id, studentId), eq(students.accountId, holder.accountId)))
    .returning();
  if (!student) {
    throw createNotFoundError('Student', studentId);
  }
  return student;
}

import { eq } from 'drizzle-orm';
import type { Transaction } from '../../models/database.js';
import type { AccountInput } from '../../models/schemas/accounts.js';
import type { StudentInput } from '../../models/schemas/students.js';
import { importedValues } from '../../models/tables/imports.js';
import { type StudentFieldHashes, students } from '../../models/tables/students.js';
import { createHistory, recordValue, saveHistories } from '../imports/importHistory.js';
import { getPreviousHashes, hashStudentFields, type StoredStudent } from './staffFieldHashes.js';

type StaffStudentInput = AccountInput['students'][number];

export type StudentValues = StaffStudentInput & { staffFieldHashes: StudentFieldHashes };

export function toStudentValues(input: StaffStudentInput): StudentValues {
  return { ...input, staffFieldHashes: hashStudentFields(input) };
}

function mergeStudent(stored: StoredStudent, input: StaffStudentInput): StudentValues {
  const previousHashes = getPreviousHashes(stored, input);
  const hashes = hashStudentFields(input);
  if (input.medicalNote === null) {
    hashes.medicalNote = previousHashes.medicalNote;
  }
  const selectValue = <Field extends keyof StudentInput>(field: Field) =>
    hashes[field] === previousHashes[field] ? stored[field] : input[field];

  return {
    externalId: input.externalId,
    firstName: selectValue('firstName'),
    lastName: selectValue('lastName'),
    birthDate: selectValue('birthDate'),
    // Without a previous hash a stored note may be the family's, so it is never replaced.
    medicalNote: previousHashes.medicalNote
      ? selectValue('medicalNote')
      : (stored.medicalNote ?? input.medicalNote),
    staffFieldHashes: hashes,
  };
}

/**
 * Takes from `inputs` only the fields that differ from what staff last sent, and leaves out a student
 * whom the family has deleted, so that the family's edits stay. Needs the account lock.
 */
export async function mergeStudentInputs(
  tx: Transaction,
  accountId: string,
  inputs: StaffStudentInput[],
): Promise<StudentValues[]> {
  // Locked, because the holder edits a student without the account lock.
  const storedStudents = await tx
    .select()
    .from(students)
    .where(eq(students.accountId, accountId))
    .for('no key update');
  const history = createHistory(
    await tx.select().from(importedValues).where(eq(importedValues.accountId, accountId)),
  );

  const values: StudentValues[] = [];
  for (const input of inputs) {
    const isNewId = recordValue(history, 'student', input.externalId);
    const stored = storedStudents.find(({ externalId }) => externalId === input.externalId);
    if (stored) {
      values.push(mergeStudent(stored, input));
    } else if (isNewId) {
      values.push(toStudentValues(input));
    }
  }
  await saveHistories(tx, new Map([[accountId, history]]));
  return values;
}

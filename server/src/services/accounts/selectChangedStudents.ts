import { eq } from 'drizzle-orm';
import type { Transaction } from '../../models/database.js';
import { hashJson } from '../../models/hashJson.js';
import type { AccountInput } from '../../models/schemas/accounts.js';
import { importedValues } from '../../models/tables/imports.js';
import { students } from '../../models/tables/students.js';
import { recordValue, saveHistories } from '../imports/importHistory.js';

type StaffStudentInput = AccountInput['students'][number];

export function hashStudentInput(input: StaffStudentInput): string {
  const values = [input.firstName, input.lastName, input.birthDate, input.medicalNote];
  return hashJson(values);
}

/**
 * Leaves out a student whom staff last sent with the same details, or whom the family has deleted,
 * so that a repeated request does not undo the family's edits. Needs the account lock.
 */
export async function selectChangedStudents(
  tx: Transaction,
  accountId: string,
  inputs: StaffStudentInput[],
): Promise<StaffStudentInput[]> {
  const storedStudents = await tx.select().from(students).where(eq(students.accountId, accountId));
  const earlierValues = await tx
    .select()
    .from(importedValues)
    .where(eq(importedValues.accountId, accountId));
  const history = {
    earlierHashes: new Set(earlierValues.map(({ valueHash }) => valueHash)),
    newHashes: new Set<string>(),
  };
  const changedInputs = inputs.filter((input) => {
    const isNewId = recordValue(history, 'student', input.externalId);
    const stored = storedStudents.find(({ externalId }) => externalId === input.externalId);
    return stored ? stored.staffInputHash !== hashStudentInput(input) : isNewId;
  });
  await saveHistories(tx, new Map([[accountId, history]]));
  return changedInputs;
}

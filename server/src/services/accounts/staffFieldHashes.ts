import { hashJson } from '../../models/hashJson.js';
import type { StudentInput } from '../../models/schemas/students.js';
import type { StudentFieldHashes, students } from '../../models/tables/students.js';

export type StoredStudent = typeof students.$inferSelect;

export function hashStudentFields(input: StudentInput): StudentFieldHashes {
  return {
    firstName: hashJson(input.firstName),
    lastName: hashJson(input.lastName),
    birthDate: hashJson(input.birthDate),
    medicalNote: hashJson(input.medicalNote),
  };
}

/**
 * Finds the details behind `staffInputHash`. Each is the stored one unless the family has edited
 * it, and the one in `input` unless staff have. Returns undefined when both have edited one field.
 */
function recoverPreviousInput(
  stored: StoredStudent,
  input: StudentInput,
): StudentInput | undefined {
  for (const firstName of [stored.firstName, input.firstName]) {
    for (const lastName of [stored.lastName, input.lastName]) {
      for (const birthDate of [stored.birthDate, input.birthDate]) {
        for (const medicalNote of [stored.medicalNote, input.medicalNote, null]) {
          if (hashJson([firstName, lastName, birthDate, medicalNote]) === stored.staffInputHash) {
            return { firstName, lastName, birthDate, medicalNote };
          }
        }
      }
    }
  }
  return undefined;
}

/** The hashes of the details that staff last sent. */
export function getPreviousHashes(stored: StoredStudent, input: StudentInput): StudentFieldHashes {
  if (stored.staffFieldHashes) {
    return stored.staffFieldHashes;
  }
  const previousInput = recoverPreviousInput(stored, input);
  return previousInput ? hashStudentFields(previousInput) : {};
}

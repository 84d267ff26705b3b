import type { Transaction } from '../../models/database.js';
import type { StaffActor } from '../actors.js';
import { lockAccount } from '../capacity/locks.js';
import { getCentreStudent } from '../students/studentAccess.js';

/** Serialises changes to a student's progress with bookings, level checks and deletion. */
export async function lockCentreStudent(
  tx: Transaction,
  staff: StaffActor,
  studentId: string,
): Promise<void> {
  const { accountId } = await getCentreStudent(tx, staff, studentId);
  await lockAccount(tx, accountId);
  // The previous holder of the lock may have deleted the student.
  await getCentreStudent(tx, staff, studentId);
}

import { eq } from 'drizzle-orm';
import { enrolments } from '../../models/tables/enrolments.js';
import { students } from '../../models/tables/students.js';
import { lockAccount } from '../capacity/locks.js';
import { isExpiredReservation, releaseReservations } from '../capacity/reservations.js';
import type { Context } from '../context.js';

/** Spots are free from the moment of expiry. This job only updates the stored status. */
export async function expireReservations({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  const expired = await db
    .select({ enrolmentId: enrolments.id, accountId: students.accountId })
    .from(enrolments)
    .innerJoin(students, eq(students.id, enrolments.studentId))
    .where(isExpiredReservation(now));

  for (const { enrolmentId, accountId } of expired) {
    await db.transaction(async (tx) => {
      await lockAccount(tx, accountId);
      await releaseReservations(tx, eq(enrolments.id, enrolmentId), now);
    });
  }
}

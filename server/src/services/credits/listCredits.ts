import { eq } from 'drizzle-orm';
import { makeupCredits } from '../../models/tables/enrolments.js';
import { students } from '../../models/tables/students.js';
import { getLocalDate } from '../../rules/calendar.js';
import type { MemberActor } from '../actors.js';
import type { Context } from '../context.js';
import { selectCreditRows, toCredit } from './creditRows.js';

export async function listCredits({ db, clock }: Context, holder: MemberActor) {
  const today = getLocalDate(clock.now(), holder.centre.timezone);
  const rows = await selectCreditRows(db, eq(students.accountId, holder.accountId)).orderBy(
    makeupCredits.expiresOn,
    makeupCredits.createdAt,
    makeupCredits.id,
  );
  return rows.map((row) => toCredit(row, today));
}

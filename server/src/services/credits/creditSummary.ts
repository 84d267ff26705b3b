import { and, eq, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../models/database.js';
import type { Home } from '../../models/schemas/schedule.js';
import { attendances, enrolments, makeupCredits } from '../../models/tables/enrolments.js';
import { students } from '../../models/tables/students.js';
import { getCreditStatus } from '../../rules/absences.js';
import { isCreditInEffect } from './creditRows.js';

type CreditFacts = Parameters<typeof getCreditStatus>[0];

/** A JSON array, for Home's one statement: the account's credits, earliest expiry first. */
export function selectCreditFacts(db: Database, accountId: Placeholder): SQL<CreditFacts[]> {
  const facts = sql`json_build_object(
    'usedOnSessionId', ${makeupCredits.usedOnSessionId},
    'expiresOn', ${makeupCredits.expiresOn}
  )`;
  const credits = db
    .select({ facts: facts.as('facts') })
    .from(students)
    .innerJoin(makeupCredits, eq(makeupCredits.studentId, students.id))
    .innerJoin(attendances, eq(attendances.id, makeupCredits.sourceAttendanceId))
    .leftJoin(enrolments, eq(enrolments.id, attendances.enrolmentId))
    .where(and(eq(students.accountId, accountId), isCreditInEffect))
    .orderBy(makeupCredits.expiresOn);
  return sql<CreditFacts[]>`to_json(array${credits})`;
}

/** `credits` must be in expiry order. */
export function summarizeAvailableCredits(
  credits: CreditFacts[],
  today: string,
): Home['availableCredits'] {
  const available = credits.filter((credit) => getCreditStatus(credit, today) === 'available');
  const [first] = available;
  return first ? { count: available.length, firstExpiresOn: first.expiresOn } : null;
}

import { formatInTimeZone } from 'date-fns-tz';
import { and, eq, isNull } from 'drizzle-orm';
import type { Database } from '../../../models/database.js';
import { makeupCredits } from '../../../models/tables/enrolments.js';
import { sessions } from '../../../models/tables/timetable.js';
import { type CreditRow, selectCreditRows } from '../../credits/creditRows.js';
import type { NotificationDefinition, NotificationDraft } from '../NotificationDefinition.js';
import { listAccountHolders } from '../recipients.js';
import { formatStart } from './sessionChanged.js';

/** Returns no drafts once the credit is used or voided. */
async function createCreditDrafts(
  db: Database,
  creditId: string,
  createText: (row: CreditRow) => { title: string; body: string },
): Promise<NotificationDraft[]> {
  const [row] = await selectCreditRows(
    db,
    and(eq(makeupCredits.id, creditId), isNull(makeupCredits.usedOnSessionId)),
  );
  if (!row) {
    return [];
  }
  const holders = await listAccountHolders(db, row.accountId);
  return holders.map(({ membershipId }) => ({
    membershipId,
    ...createText(row),
    target: { type: 'credit', creditId },
  }));
}

interface SpotOpenedPayload {
  creditId: string;
  studentId: string;
  sessionId: string;
  foundAt: string;
}

export const makeupSpotOpened: NotificationDefinition<SpotOpenedPayload> = {
  kind: 'makeups',
  changedResource: 'credits',
  // One spot notifies once, however many of the student's credits have an alert.
  getEventKey: ({ studentId, sessionId, foundAt }) => `${studentId}:${sessionId}:${foundAt}`,
  async createDrafts(db, { creditId, sessionId }) {
    const [session] = await db
      .select({ startsAt: sessions.startsAt })
      .from(sessions)
      .where(eq(sessions.id, sessionId));
    if (!session) {
      return [];
    }
    return createCreditDrafts(db, creditId, ({ student, program, level, timezone }) => ({
      title: `A make-up spot has opened for ${student.firstName}`,
      body: `${program.name}, ${level.name}, on ${formatStart(session.startsAt, timezone)}. It goes to the first family to book.`,
    }));
  },
};

export const creditExpiring: NotificationDefinition<{ creditId: string }> = {
  kind: 'makeups',
  getEventKey: ({ creditId }) => creditId,
  createDrafts: (db, { creditId }) =>
    createCreditDrafts(db, creditId, ({ student, program, credit }) => {
      const expiryDate = formatInTimeZone(`${credit.expiresOn}T00:00:00Z`, 'UTC', 'EEEE d MMMM');
      return {
        title: `${student.firstName}’s make-up credit runs out soon`,
        body: `Use it for any ${program.name} lesson with space, up to ${expiryDate}.`,
      };
    }),
};

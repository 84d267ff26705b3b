import { and, desc, eq, isNull, not, sql } from 'drizzle-orm';
import { type Database, definePreparedQuery, getOnlyRow } from '../../models/database.js';
import type { Home, ScheduleEntry } from '../../models/schemas/schedule.js';
import { SESSION_ENDS_AT } from '../../models/sqlFragments.js';
import { accounts } from '../../models/tables/accounts.js';
import { awards } from '../../models/tables/awards.js';
import { messages } from '../../models/tables/messages.js';
import { students } from '../../models/tables/students.js';
import { getLocalDate } from '../../rules/calendar.js';
import type { MemberActor } from '../actors.js';
import { selectUnreadAnnouncements } from '../announcements/memberAnnouncements.js';
import { isAwardSeenBy } from '../awards/isAwardSeenBy.js';
import { getOverdueAmount, selectAccountBalance } from '../billing/accountBalance.js';
import type { Context } from '../context.js';
import { selectCreditFacts, summarizeAvailableCredits } from '../credits/creditSummary.js';
import { selectMoveOffers } from '../moves/selectMoveOffers.js';
import { isStudentVisibleTo } from '../students/studentAccess.js';
import { selectBookingPrompts } from '../waitingLists/bookingPrompts.js';
import { selectScheduleEntries, VIEWER_PLACEHOLDERS } from './scheduleEntries.js';

const NEXT_SESSION_COUNT = 5;

const { accountId } = VIEWER_PLACEHOLDERS;

function selectNextSessions(db: Database) {
  const hasNotEnded = sql`${SESSION_ENDS_AT} > ${sql.placeholder('now')}`;
  const entries = selectScheduleEntries(db, VIEWER_PLACEHOLDERS, hasNotEnded);
  return sql<ScheduleEntry[]>`to_json(array${entries.limit(NEXT_SESSION_COUNT)})`;
}

/** One student id per award that the user has not seen, latest first. */
function selectUnseenAwardStudentIds(db: Database) {
  const isSeen = isAwardSeenBy({ ...VIEWER_PLACEHOLDERS, userId: sql.placeholder('userId') });
  const studentIds = db
    .select({ studentId: awards.studentId })
    .from(students)
    .innerJoin(awards, eq(awards.studentId, students.id))
    .where(and(isStudentVisibleTo(VIEWER_PLACEHOLDERS), not(isSeen)))
    .orderBy(desc(awards.awardedAt));
  return sql<string[]>`to_json(array${studentIds})`;
}

export const getHomeQuery = definePreparedQuery((db) =>
  db
    .select({
      nextSessions: selectNextSessions(db),
      unreadAnnouncements: selectUnreadAnnouncements(db),
      bookingPrompts: selectBookingPrompts(db),
      unseenAwardStudentIds: selectUnseenAwardStudentIds(db),
      moveOffers: selectMoveOffers(db, accountId, sql.placeholder('now')),
      credits: selectCreditFacts(db, accountId),
      studentCount: db.$count(students, isStudentVisibleTo(VIEWER_PLACEHOLDERS)),
      unreadMessageCount: db.$count(
        messages,
        and(
          eq(messages.accountId, accountId),
          sql`${messages.senderType} = 'staff'`,
          isNull(messages.readAt),
        ),
      ),
      balance: selectAccountBalance(accountId, sql.placeholder('today')),
    })
    .from(accounts)
    .where(eq(accounts.id, accountId))
    .prepare('home'),
);

export async function getHome({ db, clock }: Context, member: MemberActor): Promise<Home> {
  const now = clock.now();
  const today = getLocalDate(now, member.centre.timezone);
  const row = getOnlyRow(await getHomeQuery(db).execute({ ...member, now, today }));
  const isHolder = member.role === 'holder';
  return {
    nextSessions: row.nextSessions,
    unreadAnnouncements: row.unreadAnnouncements,
    bookingPrompts: row.bookingPrompts,
    hasStudents: row.studentCount > 0,
    moveOffers: isHolder ? row.moveOffers : [],
    availableCredits: isHolder ? summarizeAvailableCredits(row.credits, today) : null,
    unseenAwardCount: row.unseenAwardStudentIds.length,
    unseenAwardStudentId: row.unseenAwardStudentIds[0] ?? null,
    unreadMessageCount: isHolder ? row.unreadMessageCount : 0,
    overdueAmount: isHolder ? getOverdueAmount(row.balance) : null,
  };
}

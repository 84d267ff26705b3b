import { format, setISODay } from 'date-fns';
import { formatInTimeZone } from 'date-fns-tz';
import { and, eq, ne } from 'drizzle-orm';
import type { Database } from '../../../models/database.js';
import type { StudentClass } from '../../../models/schemas/waitingLists.js';
import { centres } from '../../../models/tables/centres.js';
import { enrolments } from '../../../models/tables/enrolments.js';
import { levels, programs } from '../../../models/tables/pathways.js';
import { students } from '../../../models/tables/students.js';
import { classOfferings } from '../../../models/tables/timetable.js';
import { waitingListEntries } from '../../../models/tables/waitingLists.js';
import { formatTimeOfDay } from '../../../rules/calendar.js';
import type { NotificationDefinition, NotificationDraft } from '../NotificationDefinition.js';
import { listAccountHolders } from '../recipients.js';

type OfferDetails = Record<'name' | 'className' | 'timezone', string>;

async function createHolderDrafts(
  db: Database,
  { studentId, classId }: StudentClass,
  createText: (details: OfferDetails) => Pick<NotificationDraft, 'title' | 'body'>,
): Promise<NotificationDraft[]> {
  const [row] = await db
    .select({
      student: students,
      classOffering: classOfferings,
      programName: programs.name,
      levelName: levels.name,
      timezone: centres.timezone,
    })
    .from(classOfferings)
    .innerJoin(programs, eq(programs.id, classOfferings.programId))
    .innerJoin(levels, eq(levels.id, classOfferings.levelId))
    .innerJoin(centres, eq(centres.id, classOfferings.centreId))
    .innerJoin(students, eq(students.id, studentId))
    .where(eq(classOfferings.id, classId));
  if (!row) {
    return [];
  }
  const { student, classOffering, programName, levelName, timezone } = row;
  const weekdayName = format(setISODay(0, classOffering.weekday), 'EEEE');
  const className = `${programName} · ${levelName} on ${weekdayName}s at ${formatTimeOfDay(classOffering.startTime)}`;
  const text = createText({ name: student.firstName, className, timezone });
  const holders = await listAccountHolders(db, student.accountId);
  return holders.map((holder) => ({ ...holder, ...text, target: { type: 'waiting_lists' } }));
}

export const spotOffered: NotificationDefinition<{ entryId: string }> = {
  kind: 'waiting_lists',
  changedResource: 'schedule',
  getEventKey: ({ entryId }) => entryId,
  async createDrafts(db, { entryId }) {
    const [entry] = await db
      .select()
      .from(waitingListEntries)
      .where(eq(waitingListEntries.id, entryId));
    if (!entry?.offerExpiresAt) {
      return [];
    }
    const { offerExpiresAt } = entry;
    return createHolderDrafts(db, entry, ({ name, className, timezone }) => {
      const deadline = formatInTimeZone(offerExpiresAt, timezone, "HH:mm 'on' EEEE d MMMM");
      return {
        title: `A spot has opened for ${name}`,
        body: `We’re holding a spot in ${className} until ${deadline}. You won’t be charged unless you book it.`,
      };
    });
  },
};

export const spotOfferExpired: NotificationDefinition<StudentClass> = {
  kind: 'waiting_lists',
  changedResource: 'schedule',
  async createDrafts(db, payload) {
    // An offer can expire while its payment is in progress.
    const bookingCount = await db.$count(
      enrolments,
      and(
        eq(enrolments.studentId, payload.studentId),
        eq(enrolments.classId, payload.classId),
        eq(enrolments.type, 'upfront'),
        ne(enrolments.status, 'cancelled'),
      ),
    );
    if (bookingCount > 0) {
      return [];
    }
    return createHolderDrafts(db, payload, ({ name, className }) => ({
      title: `The spot for ${name} is no longer held`,
      body: `The offer for ${className} has run out, so ${name} has left the waiting list. You haven’t been charged, and you’re welcome to join again.`,
    }));
  },
};

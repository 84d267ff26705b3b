import { and, eq } from 'drizzle-orm';
import type { Database } from '../../models/database.js';
import type { BookableClasses, BookingOption } from '../../models/schemas/booking.js';
import { classOfferings } from '../../models/tables/timetable.js';
import { type BookingType, countBookableSpots, getBookingTypes } from '../../rules/bookingTypes.js';
import { formatTimeOfDay } from '../../rules/calendar.js';
import { multiplyAmount } from '../../rules/money.js';
import {
  type BookedSession,
  findScheduleConflict,
  omitMakeupSessions,
} from '../../rules/scheduleConflicts.js';
import { findSiblingHint, type SiblingSessions } from '../../rules/siblingHints.js';
import { countHolds } from '../../rules/spots.js';
import type { MemberActor } from '../actors.js';
import { listSessionOccupancy, type SessionOccupancy } from '../capacity/occupancy.js';
import { listBookedSessions } from '../capacity/scheduleConflicts.js';
import { getCheckout } from '../cards/savedCards.js';
import type { Context } from '../context.js';
import { findCurrentLevel } from '../progress/studentLevels.js';
import { listSiblingSessions } from '../siblings/listSiblingSessions.js';
import { getVisibleStudent } from '../students/studentAccess.js';
import {
  type ClassDetails,
  findClassDetails,
  getCentreProgram,
  isUpcomingSession,
} from './classQueries.js';

interface FamilySessions {
  studentId: string;
  bookedSessions: BookedSession[];
  siblings: SiblingSessions[];
}

export async function getFamilySessions(
  db: Database,
  studentId: string,
  now: Date,
  movedFromEnrolmentId?: string,
): Promise<FamilySessions> {
  return {
    studentId,
    bookedSessions: await listBookedSessions(db, studentId, now, movedFromEnrolmentId),
    siblings: await listSiblingSessions(db, studentId, now),
  };
}

/** Returns no option for an empty `onSale`, which is a class that has finished. */
export function createOptions(
  type: BookingType,
  { classOffering, term }: ClassDetails,
  onSale: SessionOccupancy[],
  { studentId, bookedSessions, siblings }: FamilySessions,
): BookingOption[] {
  const coveredSessions = omitMakeupSessions(bookedSessions, onSale);
  const first = coveredSessions.at(0)?.session;
  const last = coveredSessions.at(-1)?.session;
  if (!first || !last) {
    return [];
  }
  const singleSession = type === 'single' ? first : undefined;
  const option = {
    type,
    classId: classOffering.id,
    sessionId: singleSession?.id ?? null,
    termName: term?.name ?? null,
    weekday: classOffering.weekday,
    startTime: formatTimeOfDay(classOffering.startTime),
    durationMin: classOffering.durationMin,
    venue: singleSession?.venueOverride ?? classOffering.venue,
    instructor: singleSession?.instructorOverride ?? classOffering.instructor,
    firstStartsAt: first.startsAt.toISOString(),
    lastStartsAt: last.startsAt.toISOString(),
    sessionCount: coveredSessions.length,
    pricePerSession: classOffering.pricePerSession,
    amount: multiplyAmount(classOffering.pricePerSession, coveredSessions.length),
    siblingHint: findSiblingHint(siblings, coveredSessions),
    availableSpotCount: countBookableSpots(type, coveredSessions, studentId),
    waitingCount: Math.max(...coveredSessions.map(({ holds }) => countHolds(holds, 'waiting'))),
    conflict: findScheduleConflict(bookedSessions, coveredSessions),
  };
  return [option];
}

interface OptionQuery extends Record<'studentId' | 'programId' | 'levelId', string> {
  /** For a class move, which stays in the term of the enrolment that it ends. */
  movedFrom?: { id: string; termId: string | null };
}

/** Includes the options that are full. */
export async function listOptions(
  db: Database,
  { studentId, programId, levelId, movedFrom }: OptionQuery,
  now: Date,
): Promise<BookingOption[]> {
  const isAtLevel = and(
    eq(classOfferings.programId, programId),
    eq(classOfferings.levelId, levelId),
    movedFrom?.termId ? eq(classOfferings.termId, movedFrom.termId) : undefined,
  );
  const classes = await findClassDetails(db, isAtLevel);
  const occupancy = await listSessionOccupancy(db, and(isAtLevel, isUpcomingSession(now)), now);
  const familySessions = await getFamilySessions(db, studentId, now, movedFrom?.id);

  return classes.flatMap((details) => {
    const upcomingSessions = occupancy.filter(
      ({ session }) => session.classId === details.classOffering.id,
    );
    return getBookingTypes(details.term).flatMap((type) =>
      type === 'upfront'
        ? createOptions(type, details, upcomingSessions, familySessions)
        : upcomingSessions.flatMap((session) =>
            createOptions(type, details, [session], familySessions),
          ),
    );
  });
}

export async function listBookableClasses(
  context: Context,
  member: MemberActor,
  { studentId, programId }: { studentId: string; programId: string },
): Promise<BookableClasses> {
  const { db, clock } = context;
  await getVisibleStudent(db, member, studentId);
  const program = await getCentreProgram(db, member.centre.id, programId);

  const level = await findCurrentLevel(db, studentId, program.pathwayId);
  const options = level
    ? await listOptions(db, { studentId, programId, levelId: level.id }, clock.now())
    : [];
  const available = options.filter((option) => option.availableSpotCount > 0);
  return {
    level: level ?? null,
    bookingTypes: [...new Set(options.map((option) => option.type))].sort(),
    upfrontOptions: available.filter((option) => option.type === 'upfront'),
    singleOptions: available
      .filter((option) => option.type === 'single')
      .sort((first, second) => first.firstStartsAt.localeCompare(second.firstStartsAt)),
    fullOptions: options.filter(
      ({ type, availableSpotCount, conflict }) =>
        type === 'upfront' && availableSpotCount === 0 && conflict !== 'already_booked',
    ),
    checkout: await getCheckout(context, member),
  };
}

import { formatInTimeZone } from 'date-fns-tz';
import { and, eq } from 'drizzle-orm';
import { AppError, createNotFoundError } from '../../models/AppError.js';
import type { Database, Transaction } from '../../models/database.js';
import type { BookingTarget } from '../../models/schemas/booking.js';
import type { Centre } from '../../models/schemas/centres.js';
import { sessions } from '../../models/tables/timetable.js';
import { type BookingType, countBookableSpots, getBookingTypes } from '../../rules/bookingTypes.js';
import { getLocalDate } from '../../rules/calendar.js';
import { multiplyAmount } from '../../rules/money.js';
import { omitMakeupSessions } from '../../rules/scheduleConflicts.js';
import { listSessionOccupancy, type SessionOccupancy } from '../capacity/occupancy.js';
import { releaseExpiredReservations } from '../capacity/reservations.js';
import { assertNoScheduleConflict, listBookedSessions } from '../capacity/scheduleConflicts.js';
import { findCurrentLevel } from '../progress/studentLevels.js';
import { type ClassDetails, getClassDetails, isUpcomingSessionOf } from './classQueries.js';

/** A booking that has passed its checks, valid for as long as the locks are held. */
export interface Quote extends ClassDetails {
  studentId: string;
  type: BookingType;
  sessionIds: string[];
  amount: string;
  description: string;
  /** The local date of the first session. */
  firstDate: string;
}

interface QuoteTarget extends BookingTarget {
  /** The enrolment that a class move ends, whose sessions are therefore no conflict. */
  movedFromEnrolmentId?: string | null;
}

async function listSessionsOnSale(
  tx: Transaction,
  { classId, sessionId }: BookingTarget,
  now: Date,
): Promise<SessionOccupancy[]> {
  if (!sessionId) {
    return listSessionOccupancy(tx, isUpcomingSessionOf(classId, now), now);
  }
  const isThisSession = and(eq(sessions.classId, classId), eq(sessions.id, sessionId));
  const [row] = await listSessionOccupancy(tx, isThisSession, now);
  if (!row) {
    throw createNotFoundError('Session', sessionId);
  }
  if (row.session.cancelledAt) {
    throw new AppError('session_cancelled', `Session ${sessionId} is cancelled`);
  }
  return row.session.startsAt > now ? [row] : [];
}

export function assertBookingType({ classOffering, term }: ClassDetails, type: BookingType): void {
  if (!getBookingTypes(term).includes(type)) {
    throw new AppError(
      'booking_type_unavailable',
      `Class ${classOffering.id} takes no ${type} bookings`,
    );
  }
}

export async function assertAtLevel(
  db: Database,
  { studentId, level }: Pick<Quote, 'studentId' | 'level'>,
): Promise<void> {
  const currentLevel = await findCurrentLevel(db, studentId, level.pathwayId);
  if (currentLevel?.id !== level.id) {
    throw new AppError('level_mismatch', `Student ${studentId} is not at level ${level.id}`);
  }
}

/** Checks booking type, duplicates and overlap, and counts spots. Same locks as `quoteBooking`. */
export async function checkBookingTarget(
  tx: Transaction,
  centreId: string,
  target: QuoteTarget,
  now: Date,
) {
  const details = await getClassDetails(tx, centreId, target.classId);
  const type: BookingType = target.sessionId ? 'single' : 'upfront';
  assertBookingType(details, type);

  const { studentId, movedFromEnrolmentId } = target;
  const onSale = await listSessionsOnSale(tx, target, now);
  const bookedSessions = await listBookedSessions(tx, studentId, now, movedFromEnrolmentId);
  const coveredSessions = omitMakeupSessions(bookedSessions, onSale);
  const firstStartsAt = coveredSessions.at(0)?.session.startsAt;
  if (!firstStartsAt) {
    throw new AppError('booking_closed', 'Every session of the booking has already started');
  }
  assertNoScheduleConflict(bookedSessions, coveredSessions);
  const spotCount = countBookableSpots(type, coveredSessions, studentId);
  return { ...details, type, coveredSessions, firstStartsAt, spotCount };
}

/** Checks booking type, duplicates, overlap and spots. Needs the account lock and the class lock. */
export async function quoteBooking(
  tx: Transaction,
  centre: Pick<Centre, 'id' | 'timezone'>,
  target: QuoteTarget,
  now: Date,
): Promise<Quote> {
  const { studentId, classId } = target;
  const checkedTarget = await checkBookingTarget(tx, centre.id, target, now);
  const { type, coveredSessions, firstStartsAt, spotCount, ...details } = checkedTarget;
  const { classOffering, program, level, term } = details;
  if (spotCount === 0) {
    throw new AppError('class_full', `Class ${classId} has no spot left`);
  }
  await releaseExpiredReservations(tx, studentId, now);

  const period =
    term && type === 'upfront'
      ? term.name
      : formatInTimeZone(firstStartsAt, centre.timezone, 'd MMMM yyyy');
  return {
    ...details,
    studentId,
    type,
    sessionIds: coveredSessions.map(({ session }) => session.id),
    amount: multiplyAmount(classOffering.pricePerSession, coveredSessions.length),
    description: `${program.name} · ${level.name}, ${period}`,
    firstDate: getLocalDate(firstStartsAt, centre.timezone),
  };
}

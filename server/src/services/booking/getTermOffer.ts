import { AppError } from '../../models/AppError.js';
import type { TermOffer } from '../../models/schemas/booking.js';
import type { StudentClass } from '../../models/schemas/waitingLists.js';
import type { MemberActor } from '../actors.js';
import { listSessionOccupancy } from '../capacity/occupancy.js';
import { getCheckout } from '../cards/savedCards.js';
import type { Context } from '../context.js';
import { hasEnrolmentMovableTo } from '../moves/moveSource.js';
import { getVisibleStudent } from '../students/studentAccess.js';
import { getClassDetails, isUpcomingSessionOf } from './classQueries.js';
import { createOptions, getFamilySessions } from './listBookableClasses.js';
import { assertAtLevel, assertBookingType } from './quoteBooking.js';

/** Everything that the confirmation step shows, for an upfront booking that starts from Home. */
export async function getTermOffer(
  context: Context,
  holder: MemberActor,
  { studentId, classId }: StudentClass,
): Promise<TermOffer> {
  const { db, clock } = context;
  const now = clock.now();
  const student = await getVisibleStudent(db, holder, studentId);
  const details = await getClassDetails(db, holder.centre.id, classId);
  const { classOffering, program, level } = details;
  assertBookingType(details, 'upfront');
  await assertAtLevel(db, { studentId, level });

  const upcomingSessions = await listSessionOccupancy(db, isUpcomingSessionOf(classId, now), now);
  const familySessions = await getFamilySessions(db, studentId, now);
  const [option] = createOptions('upfront', details, upcomingSessions, familySessions);
  if (!option) {
    throw new AppError('booking_closed', `Class ${classId} has no session on sale`);
  }
  const heldUntil = upcomingSessions
    .flatMap(({ holds }) => holds)
    .find((hold) => hold.studentId === studentId)?.expiresAt;
  return {
    student,
    program,
    levelName: level.name,
    option,
    checkout: await getCheckout(context, holder),
    heldUntil: heldUntil ? new Date(heldUntil).toISOString() : null,
    canMoveInstead: await hasEnrolmentMovableTo(db, studentId, classOffering, now),
  };
}

import { eq } from 'drizzle-orm';
import { AppError } from '../../models/AppError.js';
import type { Transaction } from '../../models/database.js';
import type { Booking } from '../../models/schemas/booking.js';
import type { MoveInput } from '../../models/schemas/moves.js';
import { payments } from '../../models/tables/billing.js';
import { isPositiveAmount } from '../../rules/money.js';
import type { MemberActor } from '../actors.js';
import { assertNotOverdue } from '../billing/accountBalance.js';
import { runIdempotently } from '../billing/idempotency.js';
import { getClassDetails } from '../booking/classQueries.js';
import { getBooking } from '../booking/createBooking.js';
import { lockAccount, lockClasses } from '../capacity/locks.js';
import type { Context } from '../context.js';
import { assertExpectedAmount, insertPendingPayment } from '../payments/insertPendingPayment.js';
import { verifyPayment } from '../payments/verifyPayment.js';
import { isStudentVisibleTo } from '../students/studentAccess.js';
import { getMoveLevel } from './getMoveLevel.js';
import { getStudentEnrolment, type StudentEnrolment } from './moveSource.js';
import { completeMove, reserveMove } from './moveWrites.js';
import { type MoveQuote, quoteMove } from './quoteMove.js';

type MoveRequest = MoveInput & { enrolmentId: string };

async function assertClassOffered(
  tx: Transaction,
  { centre }: MemberActor,
  enrolment: StudentEnrolment,
  { classOffering }: MoveQuote,
): Promise<void> {
  const current = await getClassDetails(tx, centre.id, enrolment.classId);
  if (classOffering.programId !== current.program.id || classOffering.termId !== enrolment.termId) {
    throw new AppError(
      'booking_type_unavailable',
      `Class ${classOffering.id} is not in the program and term of enrolment ${enrolment.id}`,
    );
  }
  const level = await getMoveLevel(tx, enrolment.studentId, current.level);
  if (classOffering.levelId !== level.id) {
    throw new AppError('level_mismatch', `Class ${classOffering.id} is not at level ${level.id}`);
  }
}

async function insertMove(
  tx: Transaction,
  { clock, paymentGateway }: Context,
  holder: MemberActor,
  { enrolmentId, classId, expectedDifference, useSavedCard }: MoveRequest,
): Promise<string> {
  const enrolment = await getStudentEnrolment(tx, enrolmentId, isStudentVisibleTo(holder));
  await assertNotOverdue(tx, holder, clock.now());

  await lockClasses(tx, [enrolment.classId, classId]);
  const now = clock.now();
  const quote = await quoteMove(tx, holder.centre, enrolment, classId, now);
  await assertClassOffered(tx, holder, enrolment, quote);
  assertExpectedAmount(quote.price.difference, expectedDifference);

  const { amount, description } = quote;
  if (!paymentGateway || !isPositiveAmount(amount)) {
    return completeMove(tx, holder.accountId, quote, now);
  }
  const forEnrolmentId = await reserveMove(tx, quote, now);
  await insertPendingPayment(
    tx,
    holder,
    { purpose: 'booking', forEnrolmentId, amount, description, useSavedCard },
    now,
  );
  return forEnrolmentId;
}

export async function moveEnrolment(
  context: Context,
  holder: MemberActor,
  request: MoveRequest,
): Promise<Booking> {
  const newEnrolmentId = await context.db.transaction(async (tx) => {
    await lockAccount(tx, holder.accountId);
    return runIdempotently(tx, holder.accountId, request, () =>
      insertMove(tx, context, holder, request),
    );
  });
  await verifyPayment(context, eq(payments.forEnrolmentId, newEnrolmentId));
  return getBooking(context, holder, newEnrolmentId);
}

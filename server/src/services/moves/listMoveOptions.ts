import type { MoveOptions } from '../../models/schemas/moves.js';
import { formatTimeOfDay } from '../../rules/calendar.js';
import { calculateMovePrice } from '../../rules/movePrice.js';
import type { MemberActor } from '../actors.js';
import { getAccountBalance, getOverdueAmount } from '../billing/accountBalance.js';
import { getClassDetails } from '../booking/classQueries.js';
import { listOptions } from '../booking/listBookableClasses.js';
import { getCheckout } from '../cards/savedCards.js';
import type { Context } from '../context.js';
import { isStudentVisibleTo } from '../students/studentAccess.js';
import { getMoveLevel } from './getMoveLevel.js';
import { getMoveSource, getStudentEnrolment } from './moveSource.js';
import { findPendingMovePaymentId } from './quoteMove.js';

export async function listMoveOptions(
  context: Context,
  holder: MemberActor,
  enrolmentId: string,
): Promise<MoveOptions> {
  const { db, clock } = context;
  const now = clock.now();
  const enrolment = await getStudentEnrolment(db, enrolmentId, isStudentVisibleTo(holder));
  const { student, classId, termId } = enrolment;
  const source = await getMoveSource(db, enrolmentId, now);
  const { classOffering, program, level } = await getClassDetails(db, holder.centre.id, classId);
  const newLevel = await getMoveLevel(db, student.id, level);
  const options = await listOptions(
    db,
    {
      studentId: student.id,
      programId: program.id,
      levelId: newLevel.id,
      movedFrom: { id: enrolmentId, termId },
    },
    now,
  );
  const balance = await getAccountBalance(db, holder, now);

  return {
    student,
    programName: program.name,
    levelName: newLevel.name,
    currentClass: {
      ...classOffering,
      startTime: formatTimeOfDay(classOffering.startTime),
      levelName: level.name,
      lastStartsAt: source.lastStartsAt?.toISOString() ?? null,
      unusedSessionCount: source.unusedCount,
      unusedAmount: source.unusedAmount,
      voidedCreditCount: source.unusedCreditCount,
    },
    options: options
      .filter((option) => option.type === 'upfront' && option.classId !== classId)
      .filter((option) => option.availableSpotCount > 0)
      .map((option) => ({ ...option, price: calculateMovePrice(option.amount, source) })),
    checkout: await getCheckout(context, holder),
    overdueAmount: getOverdueAmount(balance),
    pendingPaymentId: await findPendingMovePaymentId(db, enrolmentId, now),
  };
}

import { subHours } from 'date-fns';
import type { Centre } from '../models/schemas/centres.js';
import type { Credit } from '../models/schemas/credits.js';
import type { attendanceState } from '../models/tables/enrolments.js';
import { addCalendarDays, getLocalDate } from './calendar.js';

export type AbsencePolicy = Pick<Centre, 'timezone' | 'absenceCutoffHours' | 'makeupWindowDays'>;

interface AttendanceFacts {
  state: (typeof attendanceState.enumValues)[number];
  startsAt: Date;
  cancelledAt: Date | null;
  /** `expiresOn` of the credit that booked this attendance. Null unless it is a make-up. */
  spentCreditExpiresOn: string | null;
}

/** The last instant that earns a credit. The cutoff is elapsed time, so clock changes shift it. */
export function calculateAbsenceCutoff(startsAt: Date, policy: AbsencePolicy): Date {
  return subHours(startsAt, policy.absenceCutoffHours);
}

export function calculateCreditExpiry(startsAt: Date, policy: AbsencePolicy): string {
  return addCalendarDays(getLocalDate(startsAt, policy.timezone), policy.makeupWindowDays);
}

/** `expiresOn` of the credit that a report at `now` earns, or null when it earns none. */
export function calculateEarnedCreditExpiry(
  { startsAt, spentCreditExpiresOn }: AttendanceFacts,
  policy: AbsencePolicy,
  now: Date,
): string | null {
  if (now > calculateAbsenceCutoff(startsAt, policy)) {
    return null;
  }
  return spentCreditExpiresOn ?? calculateCreditExpiry(startsAt, policy);
}

/** Why the absence state of an attendance is final, or null while it can change. */
export function findAbsenceRefusal({ state, cancelledAt }: AttendanceFacts) {
  if (cancelledAt) {
    return 'session_cancelled';
  }
  return state === 'attended' || state === 'no_show' ? 'attendance_marked' : null;
}

export function canReportAbsence(attendance: AttendanceFacts): boolean {
  return attendance.state !== 'absent_notified' && findAbsenceRefusal(attendance) === null;
}

interface WithdrawalFacts {
  startsAt: Date;
  isCreditUsed: boolean;
  makeupSpotCount: number;
}

export function findWithdrawalRefusal(facts: WithdrawalFacts, now: Date) {
  if (now >= facts.startsAt) {
    return 'session_started';
  }
  if (facts.isCreditUsed) {
    return 'credit_used';
  }
  return facts.makeupSpotCount === 0 ? 'spot_reassigned' : null;
}

export function getCreditStatus(
  credit: { usedOnSessionId: string | null; expiresOn: string },
  today: string,
): Credit['status'] {
  if (credit.usedOnSessionId) {
    return 'used';
  }
  return credit.expiresOn < today ? 'expired' : 'available';
}

import type { ErrorCode } from '../../models/errorCodes.js';
import type { ClassDetails } from '../booking/classQueries.js';
import type { ImportedStudent } from './importAccount.js';
import type { ImportReport } from './ImportReport.js';
import { MEMBERS_FORMAT } from './membersFormat.js';
import type { Row } from './rows.js';

/** The use case's own messages hold database ids, which the file's author has never seen. */
const CAUSES_BY_ERROR_CODE: Partial<Record<ErrorCode, string>> = {
  class_full: 'is full',
  booking_closed: 'has no session left in its term, so the student was not enrolled',
  booking_type_unavailable: 'has no term, so members book it one session at a time',
  already_booked: 'has a session that the student has already booked',
  session_overlap: "overlaps another of the student's classes",
};

export type ListedEnrolment = Row<ClassDetails> & { student: ImportedStudent };

/** Reports the enrolment as added, or with `refusal` why it was not. */
export function reportEnrolment(
  report: ImportReport,
  { rowNumber, classOffering, student }: ListedEnrolment,
  refusal?: ErrorCode,
): void {
  const classCode = classOffering.externalId;
  if (!refusal) {
    const subject = `${student.input.firstName} in ${classCode}`;
    report.changes.push({ rowNumber, kind: 'Enrolments added', subject });
    return;
  }
  // A finished class leaves no lesson to lose, so it does not fail the import.
  const messages = refusal === 'booking_closed' ? report.warnings : report.errors;
  messages.push({
    rowNumber,
    column: MEMBERS_FORMAT.headers.classCodes,
    message: `${classCode} ${CAUSES_BY_ERROR_CODE[refusal] ?? `was refused with ${refusal}`}`,
  });
}

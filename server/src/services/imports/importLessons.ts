import { and, eq } from 'drizzle-orm';
import type { ErrorCode } from '../../models/errorCodes.js';
import { enrolments } from '../../models/tables/enrolments.js';
import type { ClassDetails } from '../booking/classQueries.js';
import { enrolStudent } from '../booking/enrolStudent.js';
import { getCurrentLevel, type Level, setCurrentLevel } from '../progress/studentLevels.js';
import { toNameKey } from './cells.js';
import type { ImportedStudent } from './importAccount.js';
import { type MembersImport, toLevelKey } from './memberLookups.js';
import { MEMBERS_FORMAT } from './membersFormat.js';
import type { Row } from './rows.js';
import { catchRefusal } from './runImport.js';

/** The use case's own messages hold database ids, which the file's author has never seen. */
const CAUSES_BY_ERROR_CODE: Partial<Record<ErrorCode, string>> = {
  class_full: 'is full',
  booking_closed: 'has no session left in its term, so the student was not enrolled',
  booking_type_unavailable: 'has no term, so members book it one session at a time',
  already_booked: 'has a session that the student has already booked',
  session_overlap: "overlaps another of the student's classes",
};

function resolveClasses(
  { classesByCode, reader }: MembersImport,
  { rows }: ImportedStudent,
): Row<ClassDetails>[] {
  const classesById = new Map<string, Row<ClassDetails>>();
  for (const row of rows) {
    for (const code of row.classCodes ?? []) {
      const details = classesByCode.get(toNameKey(code));
      if (details) {
        classesById.set(details.classOffering.id, { ...details, rowNumber: row.rowNumber });
      } else {
        reader.addError(
          row,
          'classCodes',
          `No class has the code "${code}". Import the timetable first`,
        );
      }
    }
  }
  return [...classesById.values()];
}

function resolveLevels({ levelsByKey, reader }: MembersImport, { rows }: ImportedStudent) {
  const levelsByPathwayId = new Map<string, Row<Level>>();
  for (const row of rows) {
    for (const name of row.levels ?? []) {
      const [level, otherMatch] = levelsByKey.get(toLevelKey(name)) ?? [];
      const listedLevel = level && levelsByPathwayId.get(level.pathwayId);
      if (!level) {
        reader.addError(row, 'levels', `The timetable has no level "${name}"`);
      } else if (otherMatch) {
        reader.addError(
          row,
          'levels',
          `Several programs have a level "${name}". Write it as "Program: ${name}"`,
        );
      } else if (listedLevel && listedLevel.id !== level.id) {
        reader.addError(
          row,
          'levels',
          `"${name}" and "${listedLevel.name}" are levels of the same program`,
        );
      } else {
        levelsByPathwayId.set(level.pathwayId, { ...level, rowNumber: row.rowNumber });
      }
    }
  }
  return levelsByPathwayId;
}

/** A student with no level in a class's pathway, stored or listed, takes the class's level. */
async function importLevels(
  step: MembersImport,
  student: ImportedStudent,
  classes: Row<ClassDetails>[],
) {
  const listedLevels = resolveLevels(step, student);
  const classLevels = classes.map(
    ({ level, rowNumber }) => [level.pathwayId, { ...level, rowNumber }] as const,
  );
  for (const [pathwayId, level] of new Map([...classLevels, ...listedLevels])) {
    const stored = student.isNew ? null : await getCurrentLevel(step.tx, student.id, pathwayId);
    if (!stored || (listedLevels.has(pathwayId) && stored.id !== level.id)) {
      await setCurrentLevel(step.tx, student.id, level, step.now);
      const subject = `${student.input.firstName} at ${level.name}${stored ? `, from ${stored.name}` : ''}`;
      step.report.changes.push({ rowNumber: level.rowNumber, kind: 'Levels set', subject });
    }
  }
}

async function listEnrolledClassIds({ tx }: MembersImport, studentId: string): Promise<string[]> {
  const rows = await tx
    .select({ classId: enrolments.classId })
    .from(enrolments)
    .where(
      and(
        eq(enrolments.studentId, studentId),
        eq(enrolments.type, 'upfront'),
        eq(enrolments.status, 'active'),
      ),
    );
  return rows.map(({ classId }) => classId);
}

async function importEnrolment(
  { tx, centre, now, report }: MembersImport,
  student: ImportedStudent,
  { rowNumber, classOffering }: Row<ClassDetails>,
): Promise<void> {
  const { id: classId, externalId: classCode } = classOffering;
  const request = {
    accountId: student.accountId,
    studentId: student.id,
    classId,
    isInvoiced: false,
  };
  const enrolmentId = await catchRefusal(
    enrolStudent(tx, centre, request, now),
    ({ code, message }) => {
      // A finished class leaves no lesson to lose, so it does not fail the import.
      const messages = code === 'booking_closed' ? report.warnings : report.errors;
      messages.push({
        rowNumber,
        column: MEMBERS_FORMAT.headers.classCodes,
        message: `${classCode} ${CAUSES_BY_ERROR_CODE[code] ?? message}`,
      });
    },
  );
  if (enrolmentId) {
    report.changes.push({
      rowNumber,
      kind: 'Enrolments added',
      subject: `${student.input.firstName} in ${classCode}`,
    });
  }
}

/** Sets the student's levels, and enrols them for the rest of each class's term without an invoice. */
export async function importLessons(step: MembersImport, student: ImportedStudent): Promise<void> {
  const classes = resolveClasses(step, student);
  await importLevels(step, student, classes);

  const enrolledClassIds = student.isNew ? [] : await listEnrolledClassIds(step, student.id);
  for (const details of classes) {
    if (!enrolledClassIds.includes(details.classOffering.id)) {
      await importEnrolment(step, student, details);
    }
  }
}

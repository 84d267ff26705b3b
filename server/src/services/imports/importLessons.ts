import type { ClassDetails } from '../booking/classQueries.js';
import { enrolStudent } from '../booking/enrolStudent.js';
import { type Level, setCurrentLevel } from '../progress/studentLevels.js';
import { toNameKey } from './cells.js';
import type { ImportedStudent } from './importAccount.js';
import { recordValue, warnOfKeptChange } from './importHistory.js';
import { type FamilyImport, type MembersImport, toLevelKey } from './memberLookups.js';
import { type ListedEnrolment, reportEnrolment } from './reportEnrolment.js';
import type { Row } from './rows.js';
import { catchRefusal } from './runImport.js';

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
  step: FamilyImport,
  student: ImportedStudent,
  classes: Row<ClassDetails>[],
) {
  const { tx, now, report, history, isOverwrite, newLessons } = step;
  const { id: studentId, input } = student;
  const storedLevels = step.stored.levelsByStudentId.get(studentId);
  const listedLevels = resolveLevels(step, student);
  const classLevels = classes.map(
    ({ level, rowNumber }) => [level.pathwayId, { ...level, rowNumber }] as const,
  );
  for (const [pathwayId, level] of new Map([...classLevels, ...listedLevels])) {
    const isListed = listedLevels.has(pathwayId);
    const isNewValue = isListed && recordValue(history, 'level', studentId, level.id);
    const stored = storedLevels?.find((row) => row.pathwayId === pathwayId);
    if (stored && (!isListed || stored.id === level.id)) {
      continue;
    }
    // A lower level can come from a file that is older than a promotion, yet was never imported.
    if (stored && !isOverwrite && (!isNewValue || level.order < stored.order)) {
      warnOfKeptChange(report, level.rowNumber, `${input.firstName} is now at ${stored.name}`);
      continue;
    }
    if (student.isNew) {
      newLessons.levels.push({ studentId, pathwayId, currentLevelId: level.id, updatedAt: now });
    } else {
      await setCurrentLevel(tx, studentId, level, now);
    }
    const subject = `${input.firstName} at ${level.name}${stored ? `, from ${stored.name}` : ''}`;
    report.changes.push({ rowNumber: level.rowNumber, kind: 'Levels set', subject });
  }
}

async function enrolStoredStudent(
  { tx, centre, now, report }: MembersImport,
  entry: ListedEnrolment,
): Promise<void> {
  const { accountId, id: studentId } = entry.student;
  const request = { accountId, studentId, classId: entry.classOffering.id, isInvoiced: false };
  const enrolmentId = await catchRefusal(enrolStudent(tx, centre, request, now), ({ code }) =>
    reportEnrolment(report, entry, code),
  );
  if (enrolmentId) {
    reportEnrolment(report, entry);
  }
}

/**
 * Sets the student's levels, and enrols them for the rest of each class's term without an invoice.
 * For a new student, both are only added to `step.newLessons`.
 */
export async function importLessons(step: FamilyImport, student: ImportedStudent): Promise<void> {
  const classes = resolveClasses(step, student);
  await importLevels(step, student, classes);

  const entries = classes.map((details) => ({ ...details, student }));
  if (student.isNew) {
    step.newLessons.enrolments.push(...entries);
    return;
  }
  const storedEnrolments = step.stored.enrolmentsByStudentId.get(student.id) ?? [];
  for (const entry of entries) {
    const { id, externalId } = entry.classOffering;
    const inClass = storedEnrolments.filter(({ classId }) => classId === id);
    if (inClass.some(({ status }) => status === 'active')) {
      continue;
    }
    if (inClass.length > 0 && !step.isOverwrite) {
      const change = `${student.input.firstName} has left ${externalId}`;
      warnOfKeptChange(step.report, entry.rowNumber, change);
    } else {
      await enrolStoredStudent(step, entry);
    }
  }
}

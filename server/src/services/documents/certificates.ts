import { and, eq } from 'drizzle-orm';
import { AppError, createNotFoundError } from '../../models/AppError.js';
import { awards } from '../../models/tables/awards.js';
import { students } from '../../models/tables/students.js';
import { isPrintable } from '../../pdf/fonts.js';
import { renderAwardCertificate, renderLevelCertificate } from '../../pdf/renderCertificate.js';
import { getLocalDate } from '../../rules/calendar.js';
import type { MemberActor } from '../actors.js';
import type { Context } from '../context.js';
import { listProgress } from '../progress/readProgress.js';
import { getVisibleStudent, isStudentVisibleTo } from '../students/studentAccess.js';

/** A certificate without its student's name is worthless, so it is refused instead. */
function getPrintableName({ id, firstName, lastName }: typeof students.$inferSelect): string {
  const name = `${firstName} ${lastName}`;
  if (!isPrintable(name)) {
    throw new AppError('name_not_printable', `No font covers the name of student ${id}`);
  }
  return name;
}

export async function getLevelCertificate(
  context: Context,
  member: MemberActor,
  { studentId, levelId }: { studentId: string; levelId: string },
) {
  const student = await getVisibleStudent(context.db, member, studentId);
  const pathway = (await listProgress(context, member))
    .find((progress) => progress.student.id === student.id)
    ?.pathways.find(({ levels }) => levels.some(({ id }) => id === levelId));
  const level = pathway?.levels.find(({ id }) => id === levelId);
  if (!pathway || !level?.completedAt) {
    throw createNotFoundError('Completed level', levelId);
  }
  const content = await renderLevelCertificate({
    centreName: member.centre.name,
    studentName: getPrintableName(student),
    pathwayName: pathway.name,
    levelName: level.name,
    skillNames: level.skills.map(({ name }) => name),
    date: level.completedAt,
  });
  return { content, fileName: 'certificate.pdf' };
}

export async function getAwardCertificate({ db }: Context, member: MemberActor, awardId: string) {
  const [row] = await db
    .select({ award: awards, student: students })
    .from(awards)
    .innerJoin(students, eq(students.id, awards.studentId))
    .where(and(eq(awards.id, awardId), isStudentVisibleTo(member)));
  if (!row) {
    throw createNotFoundError('Award', awardId);
  }
  const content = await renderAwardCertificate({
    ...row.award,
    centreName: member.centre.name,
    studentName: getPrintableName(row.student),
    date: getLocalDate(row.award.awardedAt, member.centre.timezone),
  });
  return { content, fileName: 'certificate.pdf' };
}

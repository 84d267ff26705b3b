import { randomUUID } from 'node:crypto';
import type { StaffPathway } from '../../src/models/schemas/pathways.js';
import type { StudentProgress } from '../../src/models/schemas/progress.js';
import type { StaffSession } from '../../src/models/schemas/timetable.js';
import type { ApiClient } from '../createApiClient.js';
import { findByName } from './findByName.js';
import {
  describeHolder,
  findAccount,
  findStudent,
  getFullName,
  listAccounts,
  listAllPages,
} from './lookups.js';

// Each action returns the text to print.

const STAFF_NAME = 'Priya Nair';

export async function listFamilies(staff: ApiClient) {
  const lines = (await listAccounts(staff)).map((account) => {
    const studentNames = account.students.map(({ firstName }) => firstName).join(', ');
    return `${describeHolder(account)}: ${studentNames || 'no students'}`;
  });
  return lines.sort().join('\n');
}

export async function grantAward(
  staff: ApiClient,
  studentName: string,
  kind: string,
  note: string,
) {
  const student = await findStudent(staff, studentName);
  const award = { externalId: randomUUID(), kind, note, awardedBy: STAFF_NAME };
  await staff.post(`/students/${student.id}/awards`, award);
  return `Granted ${getFullName(student)} an award for ${kind}.`;
}

export async function sendReply(staff: ApiClient, holderName: string, body: string) {
  const account = await findAccount(staff, holderName);
  const reply = { clientId: randomUUID(), senderName: STAFF_NAME, body };
  const { sequence } = await staff.post<{ sequence: number }>(
    `/threads/${account.id}/messages`,
    reply,
  );
  await staff.post(`/threads/${account.id}/read`, { sequence });
  return `Replied to ${describeHolder(account)}.`;
}

async function findNextSession(staff: ApiClient, studentId: string, date: string | undefined) {
  const enrolments = await listAllPages<{ classId: string }>(staff, '/enrolments', { studentId });
  const sessionsByClass = await Promise.all(
    [...new Set(enrolments.map(({ classId }) => classId))].map((classId) =>
      listAllPages<StaffSession>(staff, '/sessions', {
        classId,
        ...(date && { from: date, to: date }),
      }),
    ),
  );
  const futureSessions = sessionsByClass
    .flat()
    .filter(({ startsAt, cancelledAt }) => !cancelledAt && new Date(startsAt) > new Date())
    .sort((first, second) => first.startsAt.localeCompare(second.startsAt));

  // A single booking covers one session of its class, so the roster decides.
  for (const session of futureSessions) {
    const { attendees } = await staff.get<{ attendees: { student: { id: string } }[] }>(
      `/sessions/${session.id}/roster`,
    );
    if (attendees.some(({ student }) => student.id === studentId)) {
      return session;
    }
  }
  throw new Error(`The student is enrolled in no future session${date ? ` on ${date}` : ''}`);
}

export async function cancelSession(
  staff: ApiClient,
  studentName: string,
  { date, reason }: { date?: string; reason?: string },
) {
  const student = await findStudent(staff, studentName);
  const session = await findNextSession(staff, student.id, date);
  const { issuedCreditCount } = await staff.post<{ issuedCreditCount: number }>(
    `/sessions/${session.id}/cancel`,
    { reason },
  );
  return `Cancelled ${session.plannedDate} in ${session.venue}. Credits issued: ${issuedCreditCount}.`;
}

export async function tickSkill(staff: ApiClient, studentName: string, skillName: string) {
  const student = await findStudent(staff, studentName);
  const { pathways } = await staff.get<StudentProgress>(`/students/${student.id}/progress`);
  const currentSkills = pathways
    .flatMap(({ levels }) => levels.filter(({ state }) => state === 'current'))
    .flatMap((level) => level.skills.map((skill) => ({ ...skill, levelId: level.id })));
  const skill = findByName('current skill', currentSkills, ({ name }) => name, skillName);
  await staff.patch(`/students/${student.id}/levels/${skill.levelId}/skills`, {
    skillIds: [skill.id],
  });
  return `Ticked "${skill.name}" for ${getFullName(student)}.`;
}

export async function completeAssessment(staff: ApiClient, studentName: string, levelName: string) {
  const student = await findStudent(staff, studentName);
  const assessments = await listAllPages<{ id: string; status: string; pathwayId: string }>(
    staff,
    '/assessments',
    { studentId: student.id },
  );
  const openAssessments = assessments.filter(({ status }) => status !== 'done');
  if (openAssessments.length === 0) {
    throw new Error(
      `${getFullName(student)} has no open assessment: choose a program in Book class first`,
    );
  }

  const pathways = await listAllPages<StaffPathway>(staff, '/pathways');
  const levels = openAssessments.flatMap(({ id: assessmentId, pathwayId }) =>
    pathways
      .filter(({ id }) => id === pathwayId)
      .flatMap((pathway) => pathway.levels.map((level) => ({ ...level, assessmentId }))),
  );
  const level = findByName('level', levels, ({ name }) => name, levelName);
  await staff.put(`/assessments/${level.assessmentId}/result`, { levelId: level.id });
  return `Assessed ${getFullName(student)} at ${level.name}.`;
}

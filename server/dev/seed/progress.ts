import { randomUUID } from 'node:crypto';
import type { NewAward } from '../../src/models/schemas/awards.js';
import type { Seeder } from './createSeeder.js';
import type { Student } from './members.js';

interface Level {
  id: string;
  skills: { id: string }[];
}

/** Sets the student's level, and ticks its first `doneSkillCount` skills. */
export async function setLevel(
  { staff }: Seeder,
  student: Student,
  level: Level,
  doneSkillCount = 0,
) {
  await staff.put(`/students/${student.id}/level`, { levelId: level.id });
  if (doneSkillCount > 0) {
    const skillIds = level.skills.slice(0, doneSkillCount).map(({ id }) => id);
    await staff.patch(`/students/${student.id}/levels/${level.id}/skills`, { skillIds });
  }
}

export async function completeLevel(seeder: Seeder, student: Student, level: Level) {
  await setLevel(seeder, student, level, level.skills.length);
  await seeder.staff.put(`/students/${student.id}/levels/${level.id}/completion`);
}

type AwardDetails = Pick<NewAward, 'kind' | 'note' | 'awardedBy'>;

export function grantUnseenAward({ staff }: Seeder, student: Student, award: AwardDetails) {
  const body = { ...award, externalId: randomUUID() };
  return staff.post<{ id: string }>(`/students/${student.id}/awards`, body);
}

export async function grantSeenAward(seeder: Seeder, student: Student, award: AwardDetails) {
  const { id } = await grantUnseenAward(seeder, student, award);
  await student.holder.api.put(`/awards/${id}/seen`);
}

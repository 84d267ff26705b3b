import { MEMBERSHIP_HEADER } from '../../src/middleware/authenticateRequest.js';
import type { AuthResponse } from '../../src/models/schemas/auth.js';
import { signAccessToken, verifyAccessToken } from '../../src/services/auth/accessTokens.js';
import { createApiClient } from '../createApiClient.js';
import type { Seeder } from './createSeeder.js';
import { getRequired } from './publishTimetable.js';
import { TEST_PASSWORD } from './testLogins.js';

export function buildNewUser(firstName: string, lastName: string) {
  const email = `${firstName.toLowerCase()}@example.com`;
  return { firstName, lastName, email, phone: '07700 900123', password: TEST_PASSWORD };
}

/** The clock jumps by weeks, so each request is sent with a newly signed access token. */
export async function createMember(seeder: Seeder, { tokens, profile }: AuthResponse) {
  const { context } = seeder.stack;
  const user = await verifyAccessToken(context, tokens.accessToken);
  const membershipId = getRequired(profile.memberships[0], 'membership').id;
  const api = createApiClient(`${seeder.apiUrl}/v1`, async () => ({
    Authorization: `Bearer ${await signAccessToken(context, user)}`,
    [MEMBERSHIP_HEADER]: membershipId,
  }));
  return { ...profile.user, membershipId, api };
}

export type Member = Awaited<ReturnType<typeof createMember>>;

export async function registerHolder(seeder: Seeder, firstName: string, lastName: string) {
  const response = await seeder.publicApi.post<AuthResponse>('/v1/auth/register', {
    ...buildNewUser(firstName, lastName),
    centreId: seeder.centre.id,
  });
  return createMember(seeder, response);
}

interface StudentOptions {
  firstName: string;
  age: number;
  medicalNote?: string;
}

export async function addStudent(
  seeder: Seeder,
  holder: Member,
  { age, ...details }: StudentOptions,
) {
  const { id } = await holder.api.post<{ id: string }>('/students', {
    ...details,
    lastName: holder.lastName,
    birthDate: seeder.getDate(-(age * 365 + 140)),
    isAccountHolder: details.firstName === holder.firstName,
  });
  return { id, holder };
}

export type Student = Awaited<ReturnType<typeof addStudent>>;

export function setLevel({ staff }: Seeder, student: Student, level: { id: string }) {
  return staff.put(`/students/${student.id}/level`, { levelId: level.id });
}

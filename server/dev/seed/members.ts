import { runOnce } from 'graphile-worker';
import { createWorkerOptions } from '../../src/jobs/worker.js';
import { MEMBERSHIP_HEADER } from '../../src/middleware/authenticateRequest.js';
import type { AuthResponse } from '../../src/models/schemas/auth.js';
import { signAccessToken } from '../../src/services/auth/accessTokens.js';
import { authenticateMember } from '../../src/services/auth/authenticate.js';
import { confirmEmail } from '../../src/services/auth/confirmEmail.js';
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
  const membershipId = getRequired(profile.memberships[0], 'membership').id;
  const actor = await authenticateMember(context, tokens.accessToken, membershipId);
  const api = createApiClient(`${seeder.apiUrl}/v1`, () => ({
    Authorization: `Bearer ${signAccessToken(context, actor)}`,
    [MEMBERSHIP_HEADER]: membershipId,
  }));
  return { ...profile.user, actor, api };
}

export type Member = Awaited<ReturnType<typeof createMember>>;

/** Sends the queued emails, and returns the token in the newest link to `email`. */
export async function readEmailedToken({ stack }: Seeder, email: string): Promise<string> {
  const { taskList, ...workerOptions } = createWorkerOptions(stack.context);
  await runOnce({ ...workerOptions, taskList: { send_email: taskList?.send_email } });
  const link = getRequired(
    stack.emails.find(({ to }) => to === email)?.links[0],
    `link to ${email}`,
  );
  return getRequired(new URL(link).searchParams.get('token'), `token in ${link}`);
}

export async function registerUnconfirmedHolder(
  seeder: Seeder,
  firstName: string,
  lastName: string,
) {
  const response = await seeder.publicApi.post<AuthResponse>('/v1/auth/register', {
    ...buildNewUser(firstName, lastName),
    centreId: seeder.centre.id,
  });
  return createMember(seeder, response);
}

export async function registerHolder(seeder: Seeder, firstName: string, lastName: string) {
  const holder = await registerUnconfirmedHolder(seeder, firstName, lastName);
  await confirmEmail(seeder.stack.context, await readEmailedToken(seeder, holder.email));
  return holder;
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

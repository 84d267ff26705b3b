import { randomUUID } from 'node:crypto';
import type { EndpointBody, EndpointResponse } from '../../src/services/apiTypes';
import type { TestCentre } from './centres';
import { createHttpClient } from './createHttpClient';

/** A signed-in user and a client for their first membership, from any sign-in response. */
export function createTestUser(
  apiUrl: string,
  { tokens, profile }: EndpointResponse<'POST /v1/auth/sign-in'>,
) {
  const [membership] = profile.memberships;
  if (!membership) {
    throw new Error(`User ${profile.user.email} has no membership`);
  }
  const api = createHttpClient(apiUrl, {
    Authorization: `Bearer ${tokens.accessToken}`,
    'X-Membership-Id': membership.id,
  });
  return { tokens, profile, membership, email: profile.user.email, api };
}

export type TestUser = ReturnType<typeof createTestUser>;

export function buildNewUser(firstName = 'Anna') {
  return {
    firstName,
    lastName: 'Clarke',
    phone: '07700 900123',
    email: `${randomUUID()}@example.com`,
    password: 'correct horse battery',
  };
}

/** Anna Clarke, an account holder with no students. */
export async function registerHolder({ id, urls }: TestCentre): Promise<TestUser> {
  const response = await createHttpClient(urls.apiUrl).request('POST /v1/auth/register', {
    body: { ...buildNewUser(), centreId: id },
  });
  return createTestUser(urls.apiUrl, response);
}

/** Mia Clarke, with no level. */
export function addStudent(
  holder: TestUser,
  overrides: Partial<EndpointBody<'POST /v1/students'>> = {},
) {
  return holder.api.request('POST /v1/students', {
    body: { firstName: 'Mia', lastName: 'Clarke', birthDate: '2017-03-02', ...overrides },
  });
}

export async function setLevel(centre: TestCentre, studentId: string, levelId: string) {
  await centre.staff.request('PUT /v1/staff/students/{studentId}/level', {
    path: { studentId },
    body: { levelId },
  });
}

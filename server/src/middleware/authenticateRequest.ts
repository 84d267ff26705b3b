import type { Request } from 'express';
import type { MemberActor, StaffActor, UserActor } from '../services/actors.js';
import {
  assertHolder,
  authenticateMember,
  authenticateStaff,
  authenticateUser,
} from '../services/auth/authenticate.js';
import type { Context } from '../services/context.js';

export const MEMBERSHIP_HEADER = 'X-Membership-Id';

export interface ActorByAccess {
  public: undefined;
  user: UserActor;
  /** A holder or a relative. */
  member: MemberActor;
  holder: MemberActor;
  staff: StaffActor;
}

export type Access = keyof ActorByAccess;

export function getBearerToken(request: Request): string {
  return request.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1] ?? '';
}

type Authenticators = {
  [A in Access]: (context: Context, request: Request) => Promise<ActorByAccess[A]>;
};

const authenticators: Authenticators = {
  public: () => Promise.resolve(undefined),
  user: (context, request) => authenticateUser(context, getBearerToken(request)),
  member: (context, request) =>
    authenticateMember(context, getBearerToken(request), request.get(MEMBERSHIP_HEADER)),
  holder: async (context, request) => {
    const member = await authenticators.member(context, request);
    assertHolder(member);
    return member;
  },
  staff: (context, request) => authenticateStaff(context, getBearerToken(request)),
};

export function authenticateRequest<A extends Access>(
  context: Context,
  request: Request,
  access: A,
): Promise<ActorByAccess[A]> {
  return authenticators[access](context, request);
}

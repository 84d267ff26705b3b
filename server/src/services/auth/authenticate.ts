import { and, eq, isNull, sql } from 'drizzle-orm';
import { AppError } from '../../models/AppError.js';
import { definePreparedQuery } from '../../models/database.js';
import { idSchema } from '../../models/schemas/common.js';
import { parseInput } from '../../models/schemas/parseInput.js';
import { centres, staffKeys } from '../../models/tables/centres.js';
import type { MemberActor, StaffActor, UserActor } from '../actors.js';
import type { Context } from '../context.js';
import { verifyAccessToken } from './accessTokens.js';
import { getAuthSessionLoader } from './authSessionLoader.js';
import { hashSecretToken } from './secretTokens.js';

async function loadAuthSessionRows({ db }: Context, authSessionId: string) {
  const rows = await getAuthSessionLoader(db).load(authSessionId);
  if (rows.length === 0) {
    throw new AppError('unauthenticated', `Auth session ${authSessionId} has ended`);
  }
  return rows;
}

export async function authenticateUser(context: Context, accessToken: string): Promise<UserActor> {
  const user = verifyAccessToken(context, accessToken);
  await loadAuthSessionRows(context, user.authSessionId);
  return user;
}

export async function authenticateMember(
  context: Context,
  accessToken: string,
  unparsedMembershipId: unknown,
): Promise<MemberActor> {
  const user = verifyAccessToken(context, accessToken);
  const membershipId = parseInput(idSchema, unparsedMembershipId, 'membership id').toLowerCase();
  const rows = await loadAuthSessionRows(context, user.authSessionId);
  const { membership, centre } = rows.find((row) => row.membership?.id === membershipId) ?? {};
  if (!membership || !centre) {
    throw new AppError(
      'membership_inactive',
      `Membership ${membershipId} is not active for this user`,
    );
  }
  return { ...user, membershipId, accountId: membership.accountId, role: membership.role, centre };
}

export function assertHolder(member: MemberActor): void {
  if (member.role !== 'holder') {
    throw new AppError('holder_required', `Membership ${member.membershipId} is read-only`);
  }
}

const getStaffQuery = definePreparedQuery((db) =>
  db
    .select({ staffKeyId: staffKeys.id, centre: centres })
    .from(staffKeys)
    .innerJoin(centres, eq(centres.id, staffKeys.centreId))
    .where(and(eq(staffKeys.keyHash, sql.placeholder('keyHash')), isNull(staffKeys.revokedAt)))
    .prepare('staff_key'),
);

export async function authenticateStaff({ db }: Context, staffKey: string): Promise<StaffActor> {
  const [staff] = await getStaffQuery(db).execute({ keyHash: hashSecretToken(staffKey) });
  if (!staff) {
    throw new AppError('unauthenticated', 'Staff key is missing, unknown or revoked');
  }
  return staff;
}

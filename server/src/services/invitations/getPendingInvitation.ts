import { eq } from 'drizzle-orm';
import { AppError } from '../../models/AppError.js';
import type { Database } from '../../models/database.js';
import type { ErrorCode } from '../../models/errorCodes.js';
import { memberships } from '../../models/tables/accounts.js';
import { invitations, invitees } from '../../models/tables/invitations.js';
import { hashSecretToken } from '../auth/secretTokens.js';

const ERROR_CODE_BY_STATUS = {
  accepted: 'invitation_used',
  replaced: 'invitation_replaced',
  revoked: 'invitation_revoked',
} satisfies Record<string, ErrorCode>;

/** Throws the error that explains why `token` cannot be used. */
export async function getPendingInvitation(db: Database, token: string, now: Date) {
  const [row] = await db
    .select({ invitation: invitations, membership: memberships, invitee: invitees })
    .from(invitations)
    .innerJoin(memberships, eq(memberships.id, invitations.membershipId))
    .leftJoin(invitees, eq(invitees.membershipId, memberships.id))
    .where(eq(invitations.tokenHash, hashSecretToken(token)));

  if (row && row.invitation.status !== 'pending') {
    const { id, status } = row.invitation;
    throw new AppError(ERROR_CODE_BY_STATUS[status], `Invitation ${id} has status ${status}`);
  }
  if (!row?.invitee) {
    throw new AppError('link_invalid', 'The invitation token is unknown');
  }
  if (row.invitation.expiresAt <= now) {
    throw new AppError('invitation_expired', `Invitation ${row.invitation.id} has expired`);
  }
  return { membership: row.membership, invitee: row.invitee };
}

export type PendingInvitation = Awaited<ReturnType<typeof getPendingInvitation>>;

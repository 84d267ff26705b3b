import { addHours } from 'date-fns';
import { and, eq, inArray } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../../models/database.js';
import { memberships } from '../../models/tables/accounts.js';
import { calendarSubscriptions } from '../../models/tables/calendarSubscriptions.js';
import { invitations, invitees } from '../../models/tables/invitations.js';
import { sharedStudents } from '../../models/tables/students.js';
import { generateSecretToken } from '../auth/secretTokens.js';
import type { LinkContext } from '../context.js';

// Every function here expects the caller to hold the account lock.

const INVITATION_LIFETIME_HOURS = 168;

type NewMembership = Pick<
  typeof memberships.$inferInsert,
  'centreId' | 'accountId' | 'role' | 'createdAt'
>;
type Invitee = Omit<typeof invitees.$inferInsert, 'membershipId'>;

export async function createInvitedMembership(
  tx: Transaction,
  membership: NewMembership,
  invitee: Invitee,
): Promise<string> {
  const { id } = getOnlyRow(
    await tx
      .insert(memberships)
      .values({ ...membership, status: 'invited' })
      .returning(),
  );
  await tx.insert(invitees).values({ ...invitee, membershipId: id });
  return id;
}

export async function endInvitations(
  tx: Transaction,
  membershipIds: string[],
  status: 'accepted' | 'replaced' | 'revoked',
): Promise<void> {
  await tx
    .update(invitations)
    .set({ status })
    .where(
      and(inArray(invitations.membershipId, membershipIds), eq(invitations.status, 'pending')),
    );
}

/** Voids the membership's earlier link and returns the URL of a new one. */
export async function issueInvitationLink(
  { clock, config }: LinkContext,
  tx: Transaction,
  membershipId: string,
): Promise<string> {
  const { token, tokenHash } = generateSecretToken();
  const createdAt = clock.now();
  await endInvitations(tx, [membershipId], 'replaced');
  await tx.insert(invitations).values({
    membershipId,
    tokenHash,
    status: 'pending',
    createdAt,
    expiresAt: addHours(createdAt, INVITATION_LIFETIME_HOURS),
  });
  return `${config.PUBLIC_URL}/invitation?token=${token}`;
}

/** After the commit, pass the same ids to `realtime.disconnectMemberships`. */
export async function revokeMemberships(tx: Transaction, membershipIds: string[]): Promise<void> {
  await endInvitations(tx, membershipIds, 'revoked');
  await tx.delete(invitees).where(inArray(invitees.membershipId, membershipIds));
  await tx.delete(sharedStudents).where(inArray(sharedStudents.membershipId, membershipIds));
  // Without its user, the row holds nothing personal and outlives that user's deletion.
  await tx
    .update(memberships)
    .set({ status: 'revoked', userId: null })
    .where(inArray(memberships.id, membershipIds));
  await tx
    .delete(calendarSubscriptions)
    .where(inArray(calendarSubscriptions.membershipId, membershipIds));
}

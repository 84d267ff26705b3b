import { and, eq, ne, sql } from 'drizzle-orm';
import { createNotFoundError } from '../../models/AppError.js';
import type { Database } from '../../models/database.js';
import type { Relative } from '../../models/schemas/relatives.js';
import { memberships } from '../../models/tables/accounts.js';
import { invitations, invitees } from '../../models/tables/invitations.js';
import { sharedStudents } from '../../models/tables/students.js';
import { users } from '../../models/tables/users.js';

function getRelativeStatus(invitationExpiresAt: Date | null, now: Date): Relative['status'] {
  if (!invitationExpiresAt) {
    return 'active';
  }
  return invitationExpiresAt > now ? 'invited' : 'expired';
}

/** A relative's id is the id of their membership. */
export async function listRelatives(
  db: Database,
  accountId: string,
  now: Date,
): Promise<Relative[]> {
  const rows = await db
    .select({
      id: memberships.id,
      email: sql<string>`coalesce(${users.email}, ${invitees.email})`,
      name: sql<string | null>`${users.firstName} || ' ' || ${users.lastName}`,
      expiresAt: invitations.expiresAt,
      studentIds: sql<string[]>`array(
        select ${sharedStudents.studentId} from ${sharedStudents}
        where ${sharedStudents.membershipId} = ${memberships.id}
      )`,
    })
    .from(memberships)
    .leftJoin(users, eq(users.id, memberships.userId))
    .leftJoin(invitees, eq(invitees.membershipId, memberships.id))
    .leftJoin(
      invitations,
      and(eq(invitations.membershipId, memberships.id), eq(invitations.status, 'pending')),
    )
    .where(
      and(
        eq(memberships.accountId, accountId),
        eq(memberships.role, 'relative'),
        ne(memberships.status, 'revoked'),
      ),
    )
    .orderBy(memberships.createdAt, memberships.id);

  return rows.map(({ expiresAt, ...relative }) => ({
    ...relative,
    status: getRelativeStatus(expiresAt, now),
    invitationExpiresAt: expiresAt?.toISOString() ?? null,
  }));
}

export async function getRelative(
  db: Database,
  accountId: string,
  relativeId: string,
  now: Date,
): Promise<Relative> {
  const relative = (await listRelatives(db, accountId, now)).find(({ id }) => id === relativeId);
  if (!relative) {
    throw createNotFoundError('Relative', relativeId);
  }
  return relative;
}

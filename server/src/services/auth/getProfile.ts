import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../models/database.js';
import type { Profile } from '../../models/schemas/auth.js';
import { accounts, memberships } from '../../models/tables/accounts.js';
import { centres } from '../../models/tables/centres.js';
import { users } from '../../models/tables/users.js';
import { getUser } from './users.js';

function listActiveMemberships(db: Database, userId: string) {
  return db
    .select({
      id: memberships.id,
      role: memberships.role,
      holderName: sql<string>`concat_ws(' ', ${users.firstName}, ${users.lastName})`,
      centre: centres,
    })
    .from(memberships)
    .innerJoin(centres, eq(centres.id, memberships.centreId))
    .innerJoin(accounts, eq(accounts.id, memberships.accountId))
    .leftJoin(users, eq(users.id, accounts.holderUserId))
    .where(and(eq(memberships.userId, userId), eq(memberships.status, 'active')))
    .orderBy(centres.name, memberships.role, memberships.createdAt, memberships.id);
}

export async function getProfile(db: Database, userId: string): Promise<Profile> {
  const { id, email, emailConfirmedAt, pendingEmail, firstName, lastName, phone } = await getUser(
    db,
    userId,
  );
  return {
    user: {
      id,
      email,
      isEmailConfirmed: emailConfirmedAt !== null,
      pendingEmail,
      firstName,
      lastName,
      phone,
    },
    memberships: await listActiveMemberships(db, userId),
  };
}

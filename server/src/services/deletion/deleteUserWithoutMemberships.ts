import { eq } from 'drizzle-orm';
import type { Transaction } from '../../models/database.js';
import { memberships } from '../../models/tables/accounts.js';
import { users } from '../../models/tables/users.js';

/** Returns false while the user has a membership. Tokens and settings go with them, by cascade. */
export async function deleteUserWithoutMemberships(
  tx: Transaction,
  userId: string,
): Promise<boolean> {
  // This lock conflicts with inserting a membership for the user, so the count cannot go stale.
  await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('update');
  if ((await tx.$count(memberships, eq(memberships.userId, userId))) > 0) {
    return false;
  }
  await tx.delete(users).where(eq(users.id, userId));
  return true;
}

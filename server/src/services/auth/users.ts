import { eq } from 'drizzle-orm';
import { AppError } from '../../models/AppError.js';
import type { Database, Transaction } from '../../models/database.js';
import { users } from '../../models/tables/users.js';

export type User = typeof users.$inferSelect;

/** Addresses that differ only in case or surrounding spaces identify one user. */
export function toAuthId(email: string): string {
  return email.trim().toLowerCase();
}

export async function findUserByEmail(db: Database, email: string): Promise<User | undefined> {
  const [user] = await db
    .select()
    .from(users)
    .where(eq(users.authId, toAuthId(email)));
  return user;
}

function requireUser([user]: User[], userId: string): User {
  if (!user) {
    throw new AppError('unauthenticated', `User ${userId} has been deleted`);
  }
  return user;
}

export async function getUser(db: Database, userId: string): Promise<User> {
  return requireUser(await db.select().from(users).where(eq(users.id, userId)), userId);
}

/** Serializes changes to one user's credentials. Take it before locking tokens or auth sessions. */
export async function lockUser(tx: Transaction, userId: string): Promise<User> {
  const rows = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
  return requireUser(rows, userId);
}

export function createEmailTakenError(): AppError {
  return new AppError('email_taken', 'A user with this email already exists');
}

/** Takes a hash, so that the caller can compute it before opening its transaction. */
export async function createUser(
  tx: Transaction,
  values: Omit<typeof users.$inferInsert, 'id' | 'authId'>,
): Promise<User> {
  const [user] = await tx
    .insert(users)
    .values({ ...values, authId: toAuthId(values.email) })
    .onConflictDoNothing({ target: users.authId })
    .returning();
  if (!user) {
    throw createEmailTakenError();
  }
  return user;
}

import { AppError } from '../../models/AppError.js';
import type { UserActor } from '../actors.js';
import type { Context } from '../context.js';
import { deleteUserWithoutMemberships } from './deleteUserWithoutMemberships.js';

/** For a user whose last membership was revoked, and who therefore has no account to leave. */
export async function deleteLogin({ db }: Context, { userId }: UserActor): Promise<void> {
  const isDeleted = await db.transaction((tx) => deleteUserWithoutMemberships(tx, userId));
  if (!isDeleted) {
    throw new AppError('user_has_memberships', `User ${userId} has an active membership`);
  }
}

import { eq } from 'drizzle-orm';
import type { PersonalDetails, Profile } from '../../models/schemas/auth.js';
import { users } from '../../models/tables/users.js';
import type { UserActor } from '../actors.js';
import type { Context } from '../context.js';
import { getProfile } from './getProfile.js';

export async function updatePersonalDetails(
  { db }: Context,
  { userId }: UserActor,
  details: PersonalDetails,
): Promise<Profile> {
  await db.update(users).set(details).where(eq(users.id, userId));
  return getProfile(db, userId);
}

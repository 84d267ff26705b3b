import type { Schema } from '../services/apiTypes';
import type { KeyValueStorage } from '../services/deviceInterfaces';
import { createPersistedStore } from './createPersistedStore';

/** `forced` means that the server rejected the tokens. */
export type SignOutReason = 'voluntary' | 'forced';

export interface SessionState {
  /** The centre chosen on the connect screen. It outlives a sign-out. */
  centre: Schema<'Centre'> | null;
  profile: Schema<'Profile'> | null;
  /** The membership opened last. It is missing from `profile` once access to it has ended. */
  membershipId: string | null;
  /** Set in the update that clears `profile`, and null again after the next sign-in. */
  signOutReason: SignOutReason | null;
}

export function createSessionStore(storage: KeyValueStorage) {
  return createPersistedStore<SessionState>(storage, 'session', {
    centre: null,
    profile: null,
    membershipId: null,
    signOutReason: null,
  });
}

export type SessionStore = ReturnType<typeof createSessionStore>;

export function selectMembership({ profile, membershipId }: SessionState) {
  return profile?.memberships.find((membership) => membership.id === membershipId);
}

export function findHolderMembership(profile: Schema<'Profile'> | null, centreId: string) {
  return profile?.memberships.find(
    ({ role, centre }) => role === 'holder' && centre.id === centreId,
  );
}

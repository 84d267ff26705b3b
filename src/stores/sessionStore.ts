import type { Schema } from '../services/apiTypes';
import type { KeyValueStorage } from '../services/deviceInterfaces';
import { createPersistedStore } from './createPersistedStore';

export interface SessionState {
  /** The centre chosen on the connect screen. It outlives a sign-out. */
  centre: Schema<'Centre'> | null;
  profile: Schema<'Profile'> | null;
  membershipId: string | null;
}

export function createSessionStore(storage: KeyValueStorage) {
  return createPersistedStore<SessionState>(storage, 'session', {
    centre: null,
    profile: null,
    membershipId: null,
  });
}

export type SessionStore = ReturnType<typeof createSessionStore>;

export function selectMembership({ profile, membershipId }: SessionState) {
  return profile?.memberships.find((membership) => membership.id === membershipId);
}

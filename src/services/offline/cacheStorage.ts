import type { OutboxEntry } from '../../stores/outboxStore';
import type { SessionState, SessionStore } from '../../stores/sessionStore';
import type { DeviceAdapters, KeyValueStorage } from '../deviceInterfaces';
import type { Outbox } from '../messages/createOutbox';

export const getCacheKey = (membershipId: string) => `query-cache:${membershipId}`;

function hasMembership({ profile }: SessionState, membershipId: string): boolean {
  return profile?.memberships.some(({ id }) => id === membershipId) ?? false;
}

/** Ignores writes once the membership has ended, since a throttled save can follow the clearing. */
export function createCacheStorage(
  storage: KeyValueStorage,
  sessionStore: SessionStore,
  membershipId: string,
): KeyValueStorage {
  return {
    getItem: (key) => storage.getItem(key),
    removeItem: (key) => storage.removeItem(key),
    async setItem(key, value) {
      if (hasMembership(sessionStore.getState(), membershipId)) {
        await storage.setItem(key, value);
      }
    },
  };
}

/** For recovery from a crash: stored data that a screen cannot render would crash it again. */
export function discardActiveCache({
  sessionStore,
  storage,
  crashReporter,
}: DeviceAdapters & { sessionStore: SessionStore }): void {
  const { membershipId } = sessionStore.getState();
  if (membershipId) {
    storage
      .removeItem(getCacheKey(membershipId))
      .catch((error: unknown) => crashReporter.reportError(error));
  }
}

/** After a forced sign-out no entry is obsolete: they wait for their user's next sign-in. */
function isEntryObsolete(entry: OutboxEntry, session: SessionState, previous: SessionState) {
  if (session.profile) {
    return entry.userId === session.profile.user.id && !hasMembership(session, entry.membershipId);
  }
  return session.signOutReason === 'voluntary' && entry.userId === previous.profile?.user.id;
}

/** Deletes what the phone holds for a membership when a sign-out or a revocation ends it. */
export function clearDataOfEndedMemberships(
  sessionStore: SessionStore,
  outbox: Outbox,
  { storage, imageStorage, shareSheet, crashReporter }: DeviceAdapters,
): void {
  sessionStore.subscribe((session, previous) => {
    outbox.removeEntries((entry) => isEntryObsolete(entry, session, previous));

    const endedMemberships =
      previous.profile?.memberships.filter(({ id }) => !hasMembership(session, id)) ?? [];
    if (endedMemberships.length > 0) {
      Promise.all([
        ...endedMemberships.map(({ id }) => storage.removeItem(getCacheKey(id))),
        imageStorage.clearDownloads(),
        shareSheet.deleteFiles(),
      ]).catch((error: unknown) => crashReporter.reportError(error));
    }
  });
}

import { buildOutboxEntry } from '../../../test/fixtures/messages';
import { buildMembership } from '../../../test/fixtures/session';
import { createTestServices } from '../../../test/support/createTestServices';
import type { Session } from '../createSession';
import { getCacheKey } from './cacheStorage';

const { id: membershipId } = buildMembership();
const otherMembership = buildMembership({ id: 'membership-other' });

const transitions = {
  'a sign-out': (session: Session) => session.endSession('voluntary'),
  'a forced sign-out': (session: Session) => session.endSession('forced'),
  'a revocation': (session: Session) => session.removeMembership(membershipId),
  'a switch of centre': (session: Session) => session.switchMembership(otherMembership),
};

it.each([
  ['a sign-out', { hasCache: false, hasDownloads: false, hasOutbox: false }],
  ['a forced sign-out', { hasCache: false, hasDownloads: false, hasOutbox: true }],
  ['a revocation', { hasCache: false, hasDownloads: false, hasOutbox: false }],
  ['a switch of centre', { hasCache: true, hasDownloads: true, hasOutbox: true }],
] as const)('%s leaves %j', async (transitionName, expectedState) => {
  const { session, storage, imageStorage, outboxStore } = createTestServices();
  await storage.setItem(getCacheKey(membershipId), '{}');
  outboxStore.setState({ entries: [buildOutboxEntry()] });

  transitions[transitionName](session);

  expect({
    hasCache: storage.items.has(getCacheKey(membershipId)),
    hasDownloads: imageStorage.clearDownloads.mock.calls.length === 0,
    hasOutbox: outboxStore.getState().entries.length > 0,
  }).toEqual(expectedState);
});

it("keeps another user's outbox entries on a sign-out", () => {
  const { session, outboxStore } = createTestServices();
  const entries = [buildOutboxEntry({ userId: 'user-ben', membershipId: 'membership-ben' })];
  outboxStore.setState({ entries });

  session.endSession('voluntary');

  expect(outboxStore.getState().entries).toEqual(entries);
});

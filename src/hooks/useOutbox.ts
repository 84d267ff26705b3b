import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useMembership } from '../providers/MembershipContext';
import { useServices } from '../providers/ServicesContext';
import type { MessageDraft } from '../services/messages/createOutbox';
import type { OutboxEntry } from '../stores/outboxStore';

export function useOutboxEntries(): OutboxEntry[] {
  const { membership } = useMembership();
  return useStore(
    useServices().outboxStore,
    useShallow(({ entries }) => entries.filter((entry) => entry.membershipId === membership.id)),
  );
}

/** Across all of the user's memberships, since signing out deletes them all. */
export function useUnsentMessageCount(): number {
  const { outboxStore, sessionStore } = useServices();
  const userId = useStore(sessionStore, ({ profile }) => profile?.user.id);
  return useStore(
    outboxStore,
    ({ entries }) => entries.filter((entry) => entry.userId === userId).length,
  );
}

export function useQueueMessage() {
  const { outbox } = useServices();
  const { user, membership } = useMembership();
  return (draft: MessageDraft) =>
    outbox.addEntry({ userId: user.id, membershipId: membership.id }, draft);
}

import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useMembership } from '../providers/MembershipContext';
import { useServices } from '../providers/ServicesContext';
import type { Schema } from '../services/apiTypes';
import { startOutboxSender } from '../services/messages/startOutboxSender';
import { applyReadEvent, hasGap, mergeMessages } from '../services/messages/thread';
import { queryKeys } from './queryKeys';
import { useInvalidate } from './useInvalidate';
import { useSocketEvent } from './useSocketEvent';
import { useReloadThread } from './useThread';

type Thread = Schema<'Message'>[];

/** Sends the outbox, and applies message events to the thread and to Home's unread count. */
export function useThreadSync(): void {
  const services = useServices();
  const membershipId = useMembership().membership.id;
  const queryClient = useQueryClient();
  const isRestoring = useIsRestoring();
  const invalidate = useInvalidate();
  const reloadThread = useReloadThread();

  const addMessage = useCallback(
    (message: Schema<'Message'>) => {
      const previousThread = queryClient.getQueryData<Thread>(queryKeys.messages);
      const thread = mergeMessages(previousThread ?? [], [message]);
      queryClient.setQueryData(queryKeys.messages, thread);
      if (!previousThread?.length || hasGap(thread)) {
        void reloadThread();
      }
    },
    [queryClient, reloadThread],
  );

  useEffect(
    () => (isRestoring ? undefined : startOutboxSender(services, membershipId, addMessage)),
    [services, membershipId, addMessage, isRestoring],
  );

  useSocketEvent('message:new', (message) => {
    addMessage(message);
    if (message.senderType === 'staff') {
      void invalidate('home');
    }
  });

  useSocketEvent('message:read', (event) => {
    queryClient.setQueryData<Thread>(
      queryKeys.messages,
      (thread) => thread && applyReadEvent(thread, event),
    );
    if (event.senderType === 'staff') {
      void invalidate('home');
    }
  });
}

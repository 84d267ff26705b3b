import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useMembership } from '../providers/MembershipContext';
import { useServices } from '../providers/ServicesContext';
import { hasErrorCode } from '../services/ApiError';
import type { Schema } from '../services/apiTypes';
import { MESSAGE_PAGE_SIZE, mergeMessages, mergeNewestPage } from '../services/messages/thread';
import { queryKeys } from './queryKeys';
import { useIsInForeground } from './useIsInForeground';
import { useSocketEvent } from './useSocketEvent';

type Thread = Schema<'Message'>[];

/** Each fetch reads the newest page and merges it into the messages already loaded. */
export function useThread() {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.messages,
    queryFn: async ({ client }): Promise<Thread> => {
      const page = await api.request('GET /v1/messages', { query: { limit: MESSAGE_PAGE_SIZE } });
      return mergeNewestPage(client.getQueryData(queryKeys.messages) ?? [], page.items);
    },
    enabled: useMembership().isHolder,
    // Missed messages must arrive unasked. `useAutomaticRefetch` does that for an unreachable server.
    retry: (_failureCount, error) => !hasErrorCode(error, 'unreachable', 'session_changed'),
  });
}

/** Unlike `refetch`, also restarts a first load that is in flight or waiting to retry. */
export function useReloadThread() {
  const queryClient = useQueryClient();
  return useCallback(async () => {
    await queryClient.cancelQueries({ queryKey: queryKeys.messages });
    await queryClient.invalidateQueries({ queryKey: queryKeys.messages });
  }, [queryClient]);
}

export function useLoadOlderMessages() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (before: number) =>
      api.request('GET /v1/messages', { query: { before, limit: MESSAGE_PAGE_SIZE } }),
    onSuccess: ({ items }, before) => {
      // A refetch may have dropped the message that this page joins up with.
      queryClient.setQueryData<Thread>(queryKeys.messages, (thread) =>
        thread?.[0]?.sequence === before ? mergeMessages(thread, items) : undefined,
      );
    },
  });
}

/** Tells the server that the centre's messages were read, while the thread is on screen. */
export function useMarkThreadRead(thread: Thread = []): void {
  const { socket } = useServices();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const newestReply = thread.filter(({ senderType }) => senderType === 'staff').pop();
  const sequence =
    isFocused && isInForeground && !newestReply?.readAt ? newestReply?.sequence : undefined;

  // A mark that fails is sent again at the next connection or focus.
  const markRead = useCallback(() => {
    if (sequence) {
      void Promise.allSettled([socket.request('message:read', { sequence })]);
    }
  }, [socket, sequence]);
  useEffect(markRead, [markRead]);
  useSocketEvent('connect', markRead);
}

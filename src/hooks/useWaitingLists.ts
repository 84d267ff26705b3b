import { useMutation } from '@tanstack/react-query';
import { useServices } from '../providers/ServicesContext';
import type { EndpointBody, Schema } from '../services/apiTypes';
import { useHome } from './useHome';
import { useInvalidate } from './useInvalidate';
import { useNow } from './useNow';

/** The entries arrive with Home, whose cached copy can hold an offer that has since expired. */
export function useWaitingListEntries(): Schema<'WaitingListEntry'>[] {
  const now = useNow();
  const entries = useHome({ refetchOnMount: false }).data?.bookingPrompts.waitingListEntries ?? [];
  return entries.filter(({ offerExpiresAt }) => !offerExpiresAt || new Date(offerExpiresAt) > now);
}

export function useWaitingListEntry(studentId: string, classId: string) {
  return useWaitingListEntries().find(
    (entry) => entry.student.id === studentId && entry.classId === classId,
  );
}

export function useJoinWaitingList() {
  const { api } = useServices();
  const invalidate = useInvalidate();
  return useMutation({
    mutationFn: (body: EndpointBody<'POST /v1/waiting-list-entries'>) =>
      api.request('POST /v1/waiting-list-entries', { body }),
    onSettled: () => void invalidate('home', 'booking'),
  });
}

export function useLeaveWaitingList() {
  const { api } = useServices();
  const invalidate = useInvalidate();
  return useMutation({
    mutationFn: (entryId: string) =>
      api.request('DELETE /v1/waiting-list-entries/{entryId}', { path: { entryId } }),
    onSettled: () => void invalidate('home', 'booking'),
  });
}

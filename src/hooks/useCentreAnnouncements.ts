import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../providers/ServicesContext';
import type { Schema } from '../services/apiTypes';
import { queryKeys } from './queryKeys';
import { useInvalidate } from './useInvalidate';
import { useIsOnline } from './useIsOnline';

export function useCentreAnnouncements() {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.announcements,
    queryFn: () => api.request('GET /v1/announcements'),
  });
}

/** Marks the announcement as read once it is on screen and the app is online. */
export function useMarkAnnouncementRead(announcement: Schema<'Announcement'> | undefined): void {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const invalidate = useInvalidate();
  const isOnline = useIsOnline();
  const { mutate } = useMutation({
    mutationFn: (announcementId: string) =>
      api.request('PUT /v1/announcements/{announcementId}/read', { path: { announcementId } }),
    onSuccess: (_response, announcementId) => {
      queryClient.setQueryData<Schema<'Announcement'>[]>(queryKeys.announcements, (items) =>
        items?.map((item) => (item.id === announcementId ? { ...item, isRead: true } : item)),
      );
      void invalidate('home');
    },
  });

  const unreadId = announcement?.isRead ? undefined : announcement?.id;
  useEffect(() => {
    if (unreadId && isOnline) {
      mutate(unreadId);
    }
  }, [unreadId, isOnline, mutate]);
}

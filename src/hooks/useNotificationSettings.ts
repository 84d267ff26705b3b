import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../providers/ServicesContext';
import type { Schema } from '../services/apiTypes';
import { queryKeys } from './queryKeys';

type Setting = Schema<'NotificationSetting'>;

const queryKey = queryKeys.notificationSettings;

export function useNotificationSettings() {
  const { api } = useServices();
  return useQuery({ queryKey, queryFn: () => api.request('GET /v1/notification-settings') });
}

/** The switch moves at once, and moves back if the save fails. */
export function useUpdateNotificationSetting(onError: (error: Error) => void) {
  const { api } = useServices();
  const queryClient = useQueryClient();

  function replaceCachedSetting(setting: Setting) {
    queryClient.setQueryData<Setting[]>(queryKey, (settings) =>
      settings?.map((cached) =>
        cached.kind === setting.kind && cached.channel === setting.channel ? setting : cached,
      ),
    );
  }

  return useMutation({
    // One scope sends the requests in order, so the server stores a switch's latest value.
    scope: { id: queryKey[0] },
    mutationFn: (body: Setting) => api.request('PATCH /v1/notification-settings', { body }),
    onMutate: async (setting) => {
      await queryClient.cancelQueries({ queryKey });
      replaceCachedSetting(setting);
    },
    onError: (error, setting) => {
      replaceCachedSetting({ ...setting, isEnabled: !setting.isEnabled });
      void queryClient.invalidateQueries({ queryKey });
      onError(error);
    },
  });
}

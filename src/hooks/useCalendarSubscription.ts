import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../providers/ServicesContext';
import type { Schema } from '../services/apiTypes';
import { queryKeys } from './queryKeys';

type Subscription = Schema<'CalendarSubscription'>;
type CalendarAction = 'enable' | 'replace' | 'disable';

const queryKey = queryKeys.calendarSubscription;

export function useCalendarSubscription() {
  const { api } = useServices();
  return useQuery({ queryKey, queryFn: () => api.request('GET /v1/calendar-subscription') });
}

export function useChangeCalendarSubscription() {
  const { api } = useServices();
  const queryClient = useQueryClient();

  async function sendAction(action: CalendarAction): Promise<Subscription> {
    switch (action) {
      case 'enable':
        return api.request('PUT /v1/calendar-subscription');
      case 'replace':
        return api.request('POST /v1/calendar-subscription/replace');
      case 'disable':
        await api.request('DELETE /v1/calendar-subscription');
        return { isEnabled: false, url: null };
    }
  }

  return useMutation({
    mutationFn: sendAction,
    onSuccess: async (subscription) => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, subscription);
    },
  });
}

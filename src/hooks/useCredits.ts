import { useMutation, useQuery } from '@tanstack/react-query';
import { useMembership } from '../providers/MembershipContext';
import { useServices } from '../providers/ServicesContext';
import { isConflict } from '../services/ApiError';
import type { Schema } from '../services/apiTypes';
import { queryKeys } from './queryKeys';
import { useInvalidate } from './useInvalidate';

/** Never loads for a relative, from whom credits are withheld. */
export function useCredits() {
  const { api } = useServices();
  const { isHolder } = useMembership();
  return useQuery({
    queryKey: queryKeys.credits,
    queryFn: () => api.request('GET /v1/credits'),
    enabled: isHolder,
  });
}

/** Keyed under `booking`, since it changes with spots and the overdue block as a class list does. */
export function useMakeupOptions(creditId: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: [...queryKeys.booking, 'makeupOptions', creditId],
    queryFn: () => api.request('GET /v1/credits/{creditId}/makeup-options', { path: { creditId } }),
    gcTime: 0,
  });
}

export function useBookMakeup(creditId: string) {
  const { api } = useServices();
  const invalidate = useInvalidate();
  return useMutation({
    mutationFn: ({ sessionId }: Schema<'MakeupOption'>) =>
      api.request('POST /v1/credits/{creditId}/makeup', {
        path: { creditId },
        body: { sessionId },
      }),
    onSuccess: () => void invalidate('credits', 'schedule', 'home'),
    onError: (error) => isConflict(error) && invalidate('booking', 'credits', 'home'),
  });
}

export function useSetSpotAlert(creditId: string) {
  const { api } = useServices();
  const invalidate = useInvalidate();
  const input = { path: { creditId } };
  return useMutation({
    mutationFn: (isEnabled: boolean) =>
      isEnabled
        ? api.request('PUT /v1/credits/{creditId}/spot-alert', input)
        : api.request('DELETE /v1/credits/{creditId}/spot-alert', input),
    onSuccess: () => invalidate('booking', 'credits'),
    onError: (error) => isConflict(error) && invalidate('booking', 'credits', 'home'),
  });
}

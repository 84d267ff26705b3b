import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../providers/ServicesContext';
import type { Schema } from '../services/apiTypes';
import { queryKeys } from './queryKeys';
import { useInvalidate } from './useInvalidate';

/** Every student's awards, newest first. */
export function useAwards() {
  const { api } = useServices();
  return useQuery({ queryKey: queryKeys.awards, queryFn: () => api.request('GET /v1/awards') });
}

export function useMarkAwardSeen() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const invalidate = useInvalidate();
  return useMutation({
    mutationFn: (awardId: string) =>
      api.request('PUT /v1/awards/{awardId}/seen', { path: { awardId } }),
    onSuccess: (_response, awardId) => {
      queryClient.setQueryData<Schema<'Award'>[]>(queryKeys.awards, (awards) =>
        awards?.map((award) => (award.id === awardId ? { ...award, seen: true } : award)),
      );
      void invalidate('home');
    },
  });
}

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMembership } from '../providers/MembershipContext';
import { useServices } from '../providers/ServicesContext';
import { queryKeys } from './queryKeys';

export function useDeletionStatus() {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.deletion,
    queryFn: () => api.request('GET /v1/deletion-request'),
  });
}

function useDeletionMutation(
  endpoint: 'POST /v1/deletion-request' | 'DELETE /v1/deletion-request',
) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.request(endpoint),
    onSuccess: (status) => queryClient.setQueryData(queryKeys.deletion, status),
  });
}

export const useRequestDeletion = () => useDeletionMutation('POST /v1/deletion-request');
export const useWithdrawDeletion = () => useDeletionMutation('DELETE /v1/deletion-request');

export function useLeaveAccount(isLastMembership: boolean) {
  const { api, session } = useServices();
  const { membership } = useMembership();
  return useMutation({
    mutationFn: () => api.request('DELETE /v1/membership'),
    onSuccess: () =>
      isLastMembership ? session.endSession('voluntary') : session.removeMembership(membership.id),
  });
}

export function useDeleteLogin() {
  const { api, session } = useServices();
  return useMutation({
    mutationFn: () => api.request('DELETE /v1/profile'),
    onSuccess: () => session.endSession('voluntary'),
  });
}

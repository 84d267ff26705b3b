import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '../providers/ServicesContext';
import type { EndpointBody } from '../services/apiTypes';
import { queryKeys } from './queryKeys';

export function useInvitation(token: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: [...queryKeys.invitation, token],
    queryFn: () => api.request('POST /v1/invitations/preview', { body: { token } }),
    gcTime: 0,
  });
}

export function useAcceptInvitation(token: string) {
  const { api, session } = useServices();
  return useMutation({
    mutationFn: (credentials: Omit<EndpointBody<'POST /v1/invitations/accept'>, 'token'>) =>
      api.request('POST /v1/invitations/accept', { body: { ...credentials, token } }),
    onSuccess: ({ membershipId, ...authResponse }) =>
      session.startSession(authResponse, membershipId),
  });
}

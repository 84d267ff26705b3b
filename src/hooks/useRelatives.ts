import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '../providers/ServicesContext';
import type { EndpointBody } from '../services/apiTypes';
import { queryKeys } from './queryKeys';
import { useInvalidate } from './useInvalidate';

export function useRelatives() {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.relatives,
    queryFn: () => api.request('GET /v1/relatives'),
  });
}

/** Reloads after a refusal too, since a 409 means that the list has changed. */
function useReloadRelatives() {
  const invalidate = useInvalidate();
  return () => invalidate('relatives');
}

export function useInviteRelative() {
  const { api } = useServices();
  return useMutation({
    mutationFn: (body: EndpointBody<'POST /v1/relatives'>) =>
      api.request('POST /v1/relatives', { body }),
    onSettled: useReloadRelatives(),
  });
}

export function useResendInvitation(relativeId: string) {
  const { api } = useServices();
  return useMutation({
    mutationFn: () =>
      api.request('POST /v1/relatives/{relativeId}/invitation', { path: { relativeId } }),
    onSettled: useReloadRelatives(),
  });
}

export function useShareStudents(relativeId: string) {
  const { api } = useServices();
  return useMutation({
    mutationFn: (studentIds: string[]) =>
      api.request('PUT /v1/relatives/{relativeId}/students', {
        path: { relativeId },
        body: { studentIds },
      }),
    onSettled: useReloadRelatives(),
  });
}

export function useRevokeRelative(relativeId: string) {
  const { api } = useServices();
  const reloadRelatives = useReloadRelatives();
  return useMutation({
    mutationFn: () => api.request('DELETE /v1/relatives/{relativeId}', { path: { relativeId } }),
    // Not awaited: the screen must close before its relative leaves the list.
    onSettled: () => void reloadRelatives(),
  });
}

import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '../providers/ServicesContext';
import type { EndpointBody } from '../services/apiTypes';
import { queryKeys } from './queryKeys';
import { useInvalidate } from './useInvalidate';
import { useIdempotencyKey } from './usePayments';

type MoveBody = Omit<EndpointBody<'POST /v1/enrolments/{enrolmentId}/move'>, 'idempotencyKey'>;

export function useMoveOptions(enrolmentId: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: [...queryKeys.booking, 'moveOptions', enrolmentId],
    queryFn: () =>
      api.request('GET /v1/enrolments/{enrolmentId}/move-options', { path: { enrolmentId } }),
    // Spots and prices from an earlier visit would be wrong.
    gcTime: 0,
  });
}

export function useMoveEnrolment(enrolmentId: string) {
  const { api } = useServices();
  const invalidate = useInvalidate();
  const idempotencyKey = useIdempotencyKey();
  return useMutation({
    mutationFn: (body: MoveBody) =>
      api.request('POST /v1/enrolments/{enrolmentId}/move', {
        path: { enrolmentId },
        body: { ...body, idempotencyKey },
      }),
    onSettled: () => void invalidate('booking', 'billing', 'home', 'schedule', 'credits'),
  });
}

import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '../providers/ServicesContext';
import type { EndpointBody } from '../services/apiTypes';
import { queryKeys } from './queryKeys';
import { useInvalidate } from './useInvalidate';
import { useIdempotencyKey } from './usePayments';

export function usePrograms() {
  const { api } = useServices();
  return useQuery({
    queryKey: [...queryKeys.booking, 'programs'],
    queryFn: () => api.request('GET /v1/programs'),
  });
}

/** A query although it is a POST: repeating it creates no second assessment request. */
export function useLevelCheck(studentId: string, programId: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: [...queryKeys.booking, 'levelCheck', studentId, programId],
    queryFn: () => api.request('POST /v1/level-checks', { body: { studentId, programId } }),
    gcTime: 0,
  });
}

export function useBookableClasses(studentId: string, programId: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: [...queryKeys.booking, 'classes', studentId, programId],
    queryFn: () =>
      api.request('GET /v1/students/{studentId}/programs/{programId}/classes', {
        path: { studentId, programId },
      }),
    // Spots and prices from an earlier visit would be wrong.
    gcTime: 0,
  });
}

export function useTermOffer(studentId: string, classId: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: [...queryKeys.booking, 'offer', studentId, classId],
    queryFn: () =>
      api.request('GET /v1/students/{studentId}/classes/{classId}/offer', {
        path: { studentId, classId },
      }),
    gcTime: 0,
  });
}

export function useCreateBooking() {
  const { api } = useServices();
  const invalidate = useInvalidate();
  const idempotencyKey = useIdempotencyKey();
  return useMutation({
    mutationFn: (body: Omit<EndpointBody<'POST /v1/bookings'>, 'idempotencyKey'>) =>
      api.request('POST /v1/bookings', { body: { ...body, idempotencyKey } }),
    onSettled: () => void invalidate('booking', 'billing', 'home', 'schedule'),
  });
}

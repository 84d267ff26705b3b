import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../providers/ServicesContext';
import { isConflict } from '../services/ApiError';
import type { EndpointBody } from '../services/apiTypes';
import { queryKeys } from './queryKeys';
import { useInvalidate } from './useInvalidate';
import { useIdempotencyKey } from './usePayments';

export function useStudents() {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.students,
    queryFn: () => api.request('GET /v1/students'),
  });
}

/** Holds the medical note, so it has a key of its own that is never persisted on the phone. */
export function useStudentDetail(studentId: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: [...queryKeys.studentDetail, studentId],
    queryFn: () => api.request('GET /v1/students/{studentId}', { path: { studentId } }),
    gcTime: 0,
  });
}

/** Waits for the student list only; the resources that repeat a student's name load behind it. */
function useReloadStudents() {
  const invalidate = useInvalidate();
  return () => {
    void invalidate('home', 'schedule', 'credits', 'progress', 'awards', 'relatives');
    return invalidate('students');
  };
}

export function useAddStudent() {
  const { api } = useServices();
  const idempotencyKey = useIdempotencyKey();
  const reloadStudents = useReloadStudents();
  return useMutation({
    mutationFn: (body: Omit<EndpointBody<'POST /v1/students'>, 'idempotencyKey'>) =>
      api.request('POST /v1/students', { body: { ...body, idempotencyKey } }),
    onSuccess: reloadStudents,
    onError: (error) => isConflict(error) && reloadStudents(),
  });
}

export function useUpdateStudent(studentId: string) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const reloadStudents = useReloadStudents();
  return useMutation({
    mutationFn: (body: EndpointBody<'PUT /v1/students/{studentId}'>) =>
      api.request('PUT /v1/students/{studentId}', { path: { studentId }, body }),
    onSuccess: (student) => {
      queryClient.setQueryData([...queryKeys.studentDetail, studentId], student);
      return reloadStudents();
    },
  });
}

export function useDeleteStudent(studentId: string) {
  const { api } = useServices();
  return useMutation({
    mutationFn: () => api.request('DELETE /v1/students/{studentId}', { path: { studentId } }),
    onSuccess: useReloadStudents(),
  });
}

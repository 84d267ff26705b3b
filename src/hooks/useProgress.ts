import { useQuery } from '@tanstack/react-query';
import { useServices } from '../providers/ServicesContext';
import { queryKeys } from './queryKeys';

/** One query for every student, so that all of them are cached for offline use. */
export function useProgress() {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.progress,
    queryFn: () => api.request('GET /v1/progress'),
  });
}

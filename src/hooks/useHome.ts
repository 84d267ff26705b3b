import { useQuery } from '@tanstack/react-query';
import { useServices } from '../providers/ServicesContext';
import { queryKeys } from './queryKeys';

/** A component below Home passes `refetchOnMount: false`, or its mount would repeat the request. */
export function useHome({ refetchOnMount = true } = {}) {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.home,
    queryFn: () => api.request('GET /v1/home'),
    refetchOnMount,
  });
}

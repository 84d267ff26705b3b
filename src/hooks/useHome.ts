import { useQuery } from '@tanstack/react-query';
import { useServices } from '../providers/ServicesContext';
import { queryKeys } from './queryKeys';

export function useHome() {
  const { api } = useServices();
  return useQuery({ queryKey: queryKeys.home, queryFn: () => api.request('GET /v1/home') });
}

import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useServices } from '../providers/ServicesContext';
import { queryKeys } from './queryKeys';

export const MIN_SEARCH_LENGTH = 2;

export function useCentreSearch(search: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: [...queryKeys.centres, search],
    queryFn: () => api.request('GET /v1/centres', { query: { search } }),
    enabled: search.length >= MIN_SEARCH_LENGTH,
    placeholderData: keepPreviousData,
  });
}

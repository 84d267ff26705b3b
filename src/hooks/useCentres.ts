import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '../providers/ServicesContext';
import { ApiError } from '../services/ApiError';
import { parseCentreCode } from '../utils/parseCentreCode';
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

export function useResolveQrCode() {
  const { api } = useServices();
  return useMutation({
    mutationFn: async (qrContent: string) => {
      // Unrelated content, such as a Wi-Fi password, never leaves the phone.
      const code = parseCentreCode(qrContent);
      if (!code) {
        throw new ApiError('centre_code_unknown');
      }
      return api.request('GET /v1/centre-codes/{code}', { path: { code } });
    },
  });
}

import { useMutation } from '@tanstack/react-query';
import { useServices } from '../providers/ServicesContext';
import type { EndpointBody, Schema } from '../services/apiTypes';
import { useHome } from './useHome';
import { useInvalidate } from './useInvalidate';

export function useRenewals(): Schema<'Renewal'>[] {
  return useHome({ refetchOnMount: false }).data?.bookingPrompts.renewals ?? [];
}

export function useDeclineRenewal() {
  const { api } = useServices();
  const invalidate = useInvalidate();
  return useMutation({
    mutationFn: (body: EndpointBody<'POST /v1/declined-renewals'>) =>
      api.request('POST /v1/declined-renewals', { body }),
    onSettled: () => void invalidate('home', 'booking'),
  });
}

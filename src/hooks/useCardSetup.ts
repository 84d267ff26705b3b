import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../providers/ServicesContext';
import { queryKeys } from './queryKeys';
import { useInvalidate } from './useInvalidate';
import { useLinks } from './useLinks';
import { POLL_INTERVAL_MS } from './usePayments';

/** Opens the hosted page that takes a card, and polls until the gateway has the result. */
export function useCardSetup() {
  const { api } = useServices();
  const { openPaymentPage } = useLinks();
  const invalidate = useInvalidate();
  const startMutation = useMutation({
    mutationFn: () => api.request('POST /v1/card-setups'),
    onSuccess: ({ checkoutUrl }) => {
      if (checkoutUrl) {
        openPaymentPage(checkoutUrl);
      }
    },
  });

  const setupId = startMutation.data?.id;
  const { data: setup } = useQuery({
    queryKey: [...queryKeys.payment, 'cardSetup', setupId],
    queryFn: setupId
      ? () => api.request('GET /v1/card-setups/{setupId}', { path: { setupId } })
      : skipToken,
    refetchInterval: ({ state }) =>
      (state.data?.status ?? 'pending') === 'pending' && POLL_INTERVAL_MS,
  });

  const status = setup?.status;
  useEffect(() => {
    if (status === 'succeeded') {
      void invalidate('billing');
    }
  }, [status, invalidate]);

  return { startMutation, status };
}

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '../providers/ServicesContext';
import { isConflict } from '../services/ApiError';
import type { EndpointBody, Schema } from '../services/apiTypes';
import { queryKeys } from './queryKeys';
import { useInvalidate } from './useInvalidate';
import { useLinks } from './useLinks';

export const POLL_INTERVAL_MS = 2000;

const getPaymentKey = (paymentId: string) => [...queryKeys.payment, paymentId];

export function usePayments() {
  const { api } = useServices();
  return useQuery({
    queryKey: [...queryKeys.billing, 'payments'],
    queryFn: () => api.request('GET /v1/payments'),
  });
}

/** Polls while the payment is pending, and reloads what depends on it when its status changes. */
export function usePayment(paymentId: string) {
  const { api } = useServices();
  const invalidate = useInvalidate();
  const query = useQuery({
    queryKey: getPaymentKey(paymentId),
    queryFn: () => api.request('GET /v1/payments/{paymentId}', { path: { paymentId } }),
    refetchInterval: ({ state }) => state.data?.status === 'pending' && POLL_INTERVAL_MS,
  });
  const status = query.data?.status;
  useEffect(() => {
    if (status) {
      void invalidate('billing', 'booking', 'home', 'schedule', 'credits');
    }
  }, [status, invalidate]);
  return query;
}

/** One key for the life of the calling screen, so that a retry after a timeout cannot pay twice. */
export function useIdempotencyKey(): string {
  const { generateId } = useServices();
  const [idempotencyKey] = useState(generateId);
  return idempotencyKey;
}

/** Returns a function that caches a new payment and opens its hosted page, if it has one. */
export function useBeginPayment() {
  const queryClient = useQueryClient();
  const { openPaymentPage } = useLinks();
  return (payment: Schema<'Payment'>) => {
    queryClient.setQueryData(getPaymentKey(payment.id), payment);
    if (payment.checkoutUrl) {
      openPaymentPage(payment.checkoutUrl);
    }
  };
}

export function usePayInvoices() {
  const { api } = useServices();
  const invalidate = useInvalidate();
  const idempotencyKey = useIdempotencyKey();
  return useMutation({
    mutationFn: (body: Omit<EndpointBody<'POST /v1/payments'>, 'idempotencyKey'>) =>
      api.request('POST /v1/payments', { body: { ...body, idempotencyKey } }),
    onSuccess: () => void invalidate('billing', 'home'),
    onError: (error) => (isConflict(error) ? invalidate('billing', 'home') : undefined),
  });
}

export function useCancelPayment(paymentId: string) {
  const { api } = useServices();
  const invalidate = useInvalidate();
  return useMutation({
    mutationFn: () => api.request('POST /v1/payments/{paymentId}/cancel', { path: { paymentId } }),
    onSettled: () => invalidate('payment'),
  });
}

import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '../providers/ServicesContext';
import { queryKeys } from './queryKeys';
import { useInvalidate } from './useInvalidate';

export function useBillingOverview() {
  const { api } = useServices();
  return useQuery({
    queryKey: [...queryKeys.billing, 'overview'],
    queryFn: () => api.request('GET /v1/billing'),
  });
}

export function useInvoices() {
  const { api } = useServices();
  return useQuery({
    queryKey: [...queryKeys.billing, 'invoices'],
    queryFn: () => api.request('GET /v1/invoices'),
  });
}

export function useInvoice(invoiceId: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: [...queryKeys.billing, 'invoices', invoiceId],
    queryFn: () => api.request('GET /v1/invoices/{invoiceId}', { path: { invoiceId } }),
  });
}

export function useRemoveSavedCard() {
  const { api } = useServices();
  const invalidate = useInvalidate();
  return useMutation({
    mutationFn: () => api.request('DELETE /v1/saved-card'),
    onSuccess: () => invalidate('billing'),
  });
}

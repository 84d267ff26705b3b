import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '../providers/ServicesContext';
import { hasErrorCode, isConflict } from '../services/ApiError';
import type { EndpointBody, Schema } from '../services/apiTypes';
import { queryKeys } from './queryKeys';
import { useInvalidate } from './useInvalidate';

/** Loads nothing while `period` is undefined. */
export function useAwayPreview(period: EndpointBody<'POST /v1/absences/preview'> | undefined) {
  const { api } = useServices();
  return useQuery({
    queryKey: [...queryKeys.schedule, 'awayPreview', period],
    queryFn: period ? () => api.request('POST /v1/absences/preview', { body: period }) : skipToken,
    gcTime: 0,
  });
}

export function useReportAwayPeriod() {
  const { api } = useServices();
  const invalidate = useInvalidate();
  return useMutation({
    mutationFn: ({ sessions, reason }: { sessions: Schema<'AwaySession'>[]; reason: string }) =>
      api.request('POST /v1/absences', {
        body: {
          reason,
          sessions: sessions.map(({ attendanceId, creditExpiresOn }) => ({
            attendanceId,
            earnsCredit: creditExpiresOn !== null,
          })),
        },
      }),
    onSuccess: () => void invalidate('schedule', 'home', 'credits'),
    onError: (error) =>
      (isConflict(error) || hasErrorCode(error, 'not_found')) && invalidate('schedule'),
  });
}

import { type QueryClient, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../providers/ServicesContext';
import { hasErrorCode, isConflict } from '../services/ApiError';
import type { Schema } from '../services/apiTypes';
import { queryKeys } from './queryKeys';
import { useInvalidate } from './useInvalidate';

type ScheduleEntry = Schema<'ScheduleEntry'>;
type SessionDetail = Schema<'SessionDetail'>;

function getDetailKey(attendanceId: string) {
  return [...queryKeys.schedule, 'detail', attendanceId];
}

/** The most recently loaded copy of the entry, from Home or any list of the schedule. */
function findCachedEntry(queryClient: QueryClient, attendanceId: string) {
  const cachedLists = [queryKeys.home, queryKeys.schedule].flatMap((queryKey) =>
    queryClient.getQueriesData<Schema<'Home'> | ScheduleEntry[] | SessionDetail>({ queryKey }),
  );
  const copies = cachedLists.flatMap(([queryKey, data = []]) => {
    const entries = 'nextSessions' in data ? data.nextSessions : [data].flat();
    const entry = entries.find((candidate) => candidate.attendanceId === attendanceId);
    const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
    return entry ? [{ entry, updatedAt }] : [];
  });
  return copies.sort((first, second) => second.updatedAt - first.updatedAt)[0];
}

/** `entry` comes from Home or the schedule until the detail loads, so that it shows offline too. */
export function useSessionDetail(attendanceId: string) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: getDetailKey(attendanceId),
    queryFn: () => api.request('GET /v1/attendances/{attendanceId}', { path: { attendanceId } }),
    gcTime: 0,
  });
  const loaded = query.data && { entry: query.data, updatedAt: query.dataUpdatedAt };
  const source = hasErrorCode(query.error, 'not_found')
    ? undefined
    : (loaded ?? findCachedEntry(queryClient, attendanceId));
  return { query, entry: source?.entry, updatedAt: source?.updatedAt ?? 0 };
}

function useAbsenceCallbacks(attendanceId: string) {
  const queryClient = useQueryClient();
  const invalidate = useInvalidate();
  const reloadResources = () => invalidate('schedule', 'home', 'credits');
  return {
    onSuccess: (detail: SessionDetail) => {
      queryClient.setQueryData(getDetailKey(attendanceId), detail);
      void reloadResources();
    },
    onError: (error: Error) => isConflict(error) && reloadResources(),
  };
}

export function useReportAbsence(attendanceId: string) {
  const { api } = useServices();
  return useMutation({
    mutationFn: (body: { reason: string }) =>
      api.request('PUT /v1/attendances/{attendanceId}/absence', { path: { attendanceId }, body }),
    ...useAbsenceCallbacks(attendanceId),
  });
}

export function useWithdrawAbsence(attendanceId: string) {
  const { api } = useServices();
  return useMutation({
    mutationFn: () =>
      api.request('DELETE /v1/attendances/{attendanceId}/absence', { path: { attendanceId } }),
    ...useAbsenceCallbacks(attendanceId),
  });
}

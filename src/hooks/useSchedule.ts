import { useQuery } from '@tanstack/react-query';
import { useServices } from '../providers/ServicesContext';
import { addCalendarDays } from '../utils/dates';
import { queryKeys } from './queryKeys';
import { useCentreFormat } from './useCentreFormat';

const HISTORY_DAY_COUNT = 365;

// Neither key holds a date, so that a cached copy is still found on a later day.

/** Every student's sessions, from today for a year. */
export function useSchedule({ enabled = true } = {}) {
  const { api } = useServices();
  return useQuery({
    queryKey: [...queryKeys.schedule, 'upcoming'],
    queryFn: () => api.request('GET /v1/schedule'),
    enabled,
  });
}

/** Every student's sessions in the year that ends today. */
export function useScheduleHistory() {
  const { api } = useServices();
  const { today } = useCentreFormat();
  return useQuery({
    queryKey: [...queryKeys.schedule, 'history'],
    queryFn: () =>
      api.request('GET /v1/schedule', {
        query: { from: addCalendarDays(today, -HISTORY_DAY_COUNT), to: today },
      }),
  });
}

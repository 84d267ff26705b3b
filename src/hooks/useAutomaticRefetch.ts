import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../providers/ServicesContext';
import { selectIsOnline } from '../stores/connectivityStore';
import { createThrottle } from '../utils/createThrottle';
import { queryKeys } from './queryKeys';

const PROBE_INTERVAL_MS = 5_000;
const MIN_REFETCH_INTERVAL_MS = 3_000;

/** Polls while the server is unreachable. Its first answer marks the app as online again. */
function useServerProbe(): void {
  const { api, connectivityStore } = useServices();
  const isProbeNeeded = useStore(
    connectivityStore,
    (state) => state.isDeviceConnected && !state.isServerReachable,
  );
  useQuery({
    queryKey: queryKeys.connection,
    queryFn: () => api.request('GET /v1/connection').then(() => null),
    enabled: isProbeNeeded,
    refetchInterval: PROBE_INTERVAL_MS,
  });
}

/** Reloads what may have changed while the app was offline or its socket was disconnected. */
export function useAutomaticRefetch(): void {
  const { socket, connectivityStore } = useServices();
  const queryClient = useQueryClient();
  useServerProbe();

  useEffect(() => {
    // Throttled, because one endpoint that keeps failing makes the online state alternate.
    const throttledRefetch = createThrottle(
      () => void queryClient.invalidateQueries(),
      MIN_REFETCH_INTERVAL_MS,
    );
    const cleanups = [
      throttledRefetch.cancel,
      socket.subscribe('connect', throttledRefetch.request),
      connectivityStore.subscribe((state, previousState) => {
        if (selectIsOnline(state) && !selectIsOnline(previousState)) {
          throttledRefetch.request();
        }
      }),
    ];
    return () => cleanups.forEach((cleanUp) => cleanUp());
  }, [socket, connectivityStore, queryClient]);
}

import { useState } from 'react';

/** Props for a RefreshControl or a FlashList. The spinner shows for a pull, not for other refetches. */
export function usePullToRefresh(refetch: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = () => {
    setRefreshing(true);
    void refetch().finally(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}

export type PullToRefresh = ReturnType<typeof usePullToRefresh>;

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** For tabs, which stay mounted. The first focus is skipped because mounting has just fetched. */
export function useRefreshOnFocus(refetch: () => Promise<unknown>): void {
  const hasBeenFocused = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasBeenFocused.current) {
        void refetch();
      }
      hasBeenFocused.current = true;
    }, [refetch]),
  );
}

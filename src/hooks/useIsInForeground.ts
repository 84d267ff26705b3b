import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Reads the focus state that `useCatchUp` feeds to TanStack. */
export function useIsInForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

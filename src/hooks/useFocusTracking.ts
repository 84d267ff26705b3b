import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Services } from '../services/createServices';

/** TanStack refetches on regaining focus, and pauses its polling without it. */
export function useFocusTracking({ foreground }: Services): void {
  useEffect(
    () => foreground.subscribe((isInForeground) => focusManager.setFocused(isInForeground)),
    [foreground],
  );
}

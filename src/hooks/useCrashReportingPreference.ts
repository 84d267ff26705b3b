import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Services } from '../services/createServices';

/** Call it once the stores are hydrated, so that the default never overrides a stored opt-out. */
export function useCrashReportingPreference({ preferencesStore, crashReporter }: Services): void {
  const isEnabled = useStore(preferencesStore, (state) => state.isCrashReportingEnabled);
  useEffect(() => {
    crashReporter.setEnabled(isEnabled);
  }, [crashReporter, isEnabled]);
}

import { useEffect } from 'react';
import type { Services } from '../services/createServices';

/** Deletes at launch the PDFs that an earlier run shared, since a receipt is billing data. */
export function useSharedFileCleanup({ shareSheet, crashReporter }: Services): void {
  useEffect(() => {
    shareSheet.deleteFiles().catch((error: unknown) => crashReporter.reportError(error));
  }, [shareSheet, crashReporter]);
}

import { useCallback } from 'react';
import { useServices } from '../providers/ServicesContext';

/** Signs out at once, offline too. `useTokenRevocation` tells the server when it can. */
export function useSignOut(): () => void {
  const { session } = useServices();
  return useCallback(() => session.endSession('voluntary'), [session]);
}

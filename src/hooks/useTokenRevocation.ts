import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../providers/ServicesContext';

/** Ends on the server each auth session that the phone has left, which also stops its pushes. */
export function useTokenRevocation(): void {
  const { api, tokenStore, connectivityStore } = useServices();
  const refreshToken = useStore(tokenStore, (state) => state.tokensToRevoke[0]);
  const { isDeviceConnected, isServerReachable } = useStore(connectivityStore);

  // A failed attempt is repeated when connectivity changes, and at the next start.
  useEffect(() => {
    if (!refreshToken || !isDeviceConnected) {
      return;
    }
    const revocation = api.request('POST /v1/auth/sign-out', { body: { refreshToken } }).then(() =>
      tokenStore.setState(({ tokensToRevoke }) => ({
        tokensToRevoke: tokensToRevoke.filter((token) => token !== refreshToken),
      })),
    );
    void Promise.allSettled([revocation]);
  }, [api, tokenStore, refreshToken, isDeviceConnected, isServerReachable]);
}

import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '../providers/ServicesContext';
import type { Schema } from '../services/apiTypes';
import { useIsOnline } from './useIsOnline';
import { usePushPermission } from './usePushPermission';
import { useSocketEvent } from './useSocketEvent';

/** Sends the push token on each start and reconnection, which also retries a failed attempt. */
export function usePushRegistration(): void {
  const { api, push } = useServices();
  const { permission } = usePushPermission();
  const isOnline = useIsOnline();
  const { mutate: registerToken } = useMutation({
    mutationFn: (body: Schema<'PushToken'>) => api.request('PUT /v1/push-token', { body }),
  });

  // A password reset replaces the auth session, and its push token, without remounting this hook.
  const [connectionCount, setConnectionCount] = useState(0);
  useSocketEvent('connect', () => setConnectionCount((count) => count + 1));

  useEffect(
    () => (permission === 'granted' && isOnline ? push.subscribeToToken(registerToken) : undefined),
    [permission, isOnline, connectionCount, push, registerToken],
  );
}

import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../providers/ServicesContext';
import type { Schema } from '../services/apiTypes';
import { useIsOnline } from './useIsOnline';
import { usePushPermission } from './usePushPermission';

/** Sends the push token on each start and reconnection, which also retries a failed attempt. */
export function usePushRegistration(): void {
  const { api, push } = useServices();
  const { permission } = usePushPermission();
  const isOnline = useIsOnline();
  const { mutate: registerToken } = useMutation({
    mutationFn: (body: Schema<'PushToken'>) => api.request('PUT /v1/push-token', { body }),
  });

  useEffect(
    () => (permission === 'granted' && isOnline ? push.subscribeToToken(registerToken) : undefined),
    [permission, isOnline, push, registerToken],
  );
}

import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../providers/ServicesContext';
import type { EndpointBody } from '../services/apiTypes';
import { findHolderMembership } from '../stores/sessionStore';
import { useIsInForeground } from './useIsInForeground';

// The profile decides which navigator is shown, so it lives in the session store, not the cache.

/** Reloads the profile at the start, on reconnecting and on each return to the foreground. */
export function useProfileRefresh(): void {
  const { api, session, sessionStore, connectivityStore } = useServices();
  const userId = useStore(sessionStore, (state) => state.profile?.user.id);
  const isDeviceConnected = useStore(connectivityStore, (state) => state.isDeviceConnected);
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (userId && isDeviceConnected && isInForeground) {
      // After a failure the stored profile stays in use.
      void Promise.allSettled([api.request('GET /v1/profile').then(session.setProfile)]);
    }
  }, [api, session, userId, isDeviceConnected, isInForeground]);
}

export function useUpdatePersonalDetails() {
  const { api, session } = useServices();
  return useMutation({
    mutationFn: (body: EndpointBody<'PUT /v1/profile/details'>) =>
      api.request('PUT /v1/profile/details', { body }),
    onSuccess: session.setProfile,
  });
}

export function useChangePassword() {
  const { api, session } = useServices();
  return useMutation({
    mutationFn: (body: EndpointBody<'PUT /v1/profile/password'>) =>
      api.request('PUT /v1/profile/password', { body }),
    onSuccess: session.setProfile,
  });
}

export function useRequestEmailChange() {
  const { api, session } = useServices();
  return useMutation({
    mutationFn: (body: EndpointBody<'PUT /v1/profile/pending-email'>) =>
      api.request('PUT /v1/profile/pending-email', { body }),
    onSuccess: session.setProfile,
  });
}

export function useCancelEmailChange() {
  const { api, session } = useServices();
  return useMutation({
    mutationFn: () => api.request('DELETE /v1/profile/pending-email'),
    onSuccess: session.setProfile,
  });
}

export function useResendConfirmationEmail() {
  const { api } = useServices();
  return useMutation({ mutationFn: () => api.request('POST /v1/profile/confirmation-email') });
}

/** Opens an account at the centre, then switches to it. */
export function useJoinCentre() {
  const { api, session } = useServices();
  return useMutation({
    mutationFn: (centreId: string) =>
      api.request('POST /v1/profile/memberships', { body: { centreId } }),
    onSuccess: (profile, centreId) => {
      session.setProfile(profile);
      const membership = findHolderMembership(profile, centreId);
      if (membership) {
        session.switchMembership(membership);
      }
    },
  });
}

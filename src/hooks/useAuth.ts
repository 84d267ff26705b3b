import { useMutation } from '@tanstack/react-query';
import { useServices } from '../providers/ServicesContext';
import type { EndpointBody } from '../services/apiTypes';

export function useSignIn() {
  const { api, session } = useServices();
  return useMutation({
    mutationFn: (body: EndpointBody<'POST /v1/auth/sign-in'>) =>
      api.request('POST /v1/auth/sign-in', { body }),
    onSuccess: (response) => session.startSession(response),
  });
}

export function useRegister() {
  const { api, session } = useServices();
  return useMutation({
    mutationFn: (body: EndpointBody<'POST /v1/auth/register'>) =>
      api.request('POST /v1/auth/register', { body }),
    onSuccess: (response) => session.startSession(response),
  });
}

export function useRequestPasswordReset() {
  const { api } = useServices();
  return useMutation({
    mutationFn: (body: EndpointBody<'POST /v1/auth/forgot-password'>) =>
      api.request('POST /v1/auth/forgot-password', { body }),
  });
}

export function useResetPassword() {
  const { api, session } = useServices();
  return useMutation({
    mutationFn: (body: EndpointBody<'POST /v1/auth/reset-password'>) =>
      api.request('POST /v1/auth/reset-password', { body }),
    onSuccess: (response) => session.startSession(response),
  });
}

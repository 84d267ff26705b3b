import { type AxiosRequestConfig, create as createAxios, isAxiosError } from 'axios';
import type { ConnectivityStore } from '../stores/connectivityStore';
import { ApiError } from './ApiError';
import type { Endpoint, Schema } from './apiTypes';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 90_000;

export interface RequestInput {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
  form?: object;
}

export type HttpTransport = (
  endpoint: Endpoint,
  input: RequestInput,
  headers?: Record<string, string>,
) => Promise<unknown>;

function toRequestConfig(
  endpoint: Endpoint,
  { path = {}, query, body, form }: RequestInput,
  headers?: Record<string, string>,
): AxiosRequestConfig {
  const [method, urlTemplate = ''] = endpoint.split(' ');
  const url = urlTemplate.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(path[name] ?? ''),
  );
  const config = { method, url, params: query, data: body, headers };
  if (!form) {
    return config;
  }
  // Given this content type, axios turns the object into FormData.
  const formHeaders = { ...headers, 'Content-Type': 'multipart/form-data' };
  return { ...config, data: form, headers: formHeaders, timeout: UPLOAD_TIMEOUT_MS };
}

function toApiError(error: unknown): ApiError {
  const response = isAxiosError<Partial<Schema<'Error'>> | null>(error)
    ? error.response
    : undefined;
  return new ApiError(response?.data?.code ?? 'unreachable', response?.status);
}

/** Sends one request, and records whether the server answered it. */
export function createHttpTransport(
  apiUrl: string,
  connectivityStore: ConnectivityStore,
): HttpTransport {
  const http = createAxios({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });

  return async (endpoint, input, headers) => {
    try {
      const response = await http.request<unknown>(toRequestConfig(endpoint, input, headers));
      connectivityStore.setState({ isServerReachable: true });
      return response.data;
    } catch (error) {
      const apiError = toApiError(error);
      connectivityStore.setState({ isServerReachable: apiError.code !== 'unreachable' });
      throw apiError;
    }
  };
}

import {
  type AxiosRequestConfig,
  type AxiosResponse,
  create as createAxios,
  isAxiosError,
} from 'axios';
import type { ConnectivityStore } from '../stores/connectivityStore';
import { ApiError } from './ApiError';
import type { Endpoint, Schema } from './apiTypes';

export const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 90_000;

export interface RequestInput {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
  form?: object;
  responseType?: 'arraybuffer';
}

export type HttpTransport = (
  endpoint: Endpoint,
  input: RequestInput,
  headers?: Record<string, string>,
) => Promise<unknown>;

function toRequestConfig(
  endpoint: Endpoint,
  { path = {}, query, body, form, responseType }: RequestInput,
  headers?: Record<string, string>,
): AxiosRequestConfig {
  const [method, urlTemplate = ''] = endpoint.split(' ');
  const url = urlTemplate.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(path[name] ?? ''),
  );
  const config = { method, url, params: query, data: body, headers, responseType };
  if (!form) {
    return config;
  }
  // Given this content type, axios turns the object into FormData.
  const formHeaders = { ...headers, 'Content-Type': 'multipart/form-data' };
  return { ...config, data: form, headers: formHeaders, timeout: UPLOAD_TIMEOUT_MS };
}

type ErrorBody = Partial<Schema<'Error'>> | null;

/** A request for a file also receives its JSON error as bytes. */
function readErrorBody({ config, data }: AxiosResponse<unknown>): ErrorBody {
  if (config.responseType !== 'arraybuffer') {
    return data as ErrorBody;
  }
  try {
    return JSON.parse(new TextDecoder().decode(new Uint8Array(data as ArrayBuffer))) as ErrorBody;
  } catch {
    return null;
  }
}

function toApiError(error: unknown): ApiError {
  const response = isAxiosError(error) ? error.response : undefined;
  const code = response && readErrorBody(response)?.code;
  return new ApiError(code ?? 'unreachable', response?.status);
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

import { type AxiosRequestConfig, create as createAxios, isAxiosError } from 'axios';
import type { ConnectivityStore } from '../stores/connectivityStore';
import type { SessionStore } from '../stores/sessionStore';
import type { TokenStore } from '../stores/tokenStore';
import { ApiError } from './ApiError';
import type { ApiClient, Endpoint, Schema } from './apiTypes';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  apiUrl: string;
  tokenStore: TokenStore;
  sessionStore: SessionStore;
  connectivityStore: ConnectivityStore;
}

interface RequestInput {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
}

function toRequestConfig(
  endpoint: Endpoint,
  { path = {}, query, body }: RequestInput,
): AxiosRequestConfig {
  const [method, urlTemplate = ''] = endpoint.split(' ');
  const url = urlTemplate.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(path[name] ?? ''),
  );
  return { method, url, params: query, data: body };
}

function toApiError(error: unknown): ApiError {
  const response = isAxiosError<Partial<Schema<'Error'>> | null>(error)
    ? error.response
    : undefined;
  return new ApiError(response?.data?.code ?? 'unreachable', response?.status);
}

export function createApiClient({
  apiUrl,
  tokenStore,
  sessionStore,
  connectivityStore,
}: ApiClientOptions): ApiClient {
  const http = createAxios({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });

  return {
    async request(endpoint: Endpoint, input: RequestInput = {}) {
      const { tokens } = tokenStore.getState();
      const headers = {
        Authorization: tokens && `Bearer ${tokens.accessToken}`,
        'X-Membership-Id': sessionStore.getState().membershipId,
      };
      try {
        const response = await http.request<unknown>({
          ...toRequestConfig(endpoint, input),
          headers,
        });
        connectivityStore.setState({ isServerReachable: true });
        return response.data;
      } catch (error) {
        const apiError = toApiError(error);
        connectivityStore.setState({ isServerReachable: apiError.code !== 'unreachable' });
        throw apiError;
      }
    },
  } as ApiClient;
}

import { create as createAxios } from 'axios';
import type { ApiClient, Endpoint } from '../../src/services/apiTypes';
import type { RequestInput } from '../../src/services/createHttpTransport';

/** A typed client for setting data up. A refusal rejects with the server's own explanation. */
export function createHttpClient(apiUrl: string, headers: Record<string, string> = {}): ApiClient {
  const http = createAxios({ baseURL: apiUrl, headers, validateStatus: null });
  return {
    async request(endpoint: Endpoint, { path = {}, query, body }: RequestInput = {}) {
      const [method, urlTemplate = ''] = endpoint.split(' ');
      const url = urlTemplate.replace(/\{(\w+)\}/g, (_match, name: string) => path[name] ?? '');
      const { status, data } = await http.request({ method, url, params: query, data: body });
      if (status >= 400) {
        throw new Error(`${endpoint} answered ${status}: ${JSON.stringify(data)}`);
      }
      return data;
    },
  } as ApiClient;
}

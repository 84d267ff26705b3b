/** A JSON client for the seed and the staff command. The caller names the response type. */
export function createApiClient(
  apiUrl: string,
  getHeaders: () => Promise<Record<string, string>> | Record<string, string> = () => ({}),
) {
  const createSender =
    (method: string) =>
    async <Result = void>(path: string, body?: object): Promise<Result> => {
      const response = await fetch(`${apiUrl}${path}`, {
        method,
        headers: { 'Content-Type': 'application/json', ...(await getHeaders()) },
        body: body && JSON.stringify(body),
      });
      if (!response.ok) {
        throw new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`);
      }
      return (response.status === 204 ? undefined : await response.json()) as Result;
    };
  return {
    get: createSender('GET'),
    post: createSender('POST'),
    put: createSender('PUT'),
    patch: createSender('PATCH'),
    delete: createSender('DELETE'),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;

export const getDevStaffKey = (centreCode: string) => `dev-staff-key-${centreCode}`;

export function createStaffClient(apiUrl: string, centreCode: string): ApiClient {
  const headers = { Authorization: `Bearer ${getDevStaffKey(centreCode)}` };
  return createApiClient(`${apiUrl}/v1/staff`, () => headers);
}

import { ApiError, type ApiErrorCode } from '../../src/services/ApiError';
import type {
  ApiClient,
  Endpoint,
  EndpointInput,
  EndpointResponse,
} from '../../src/services/apiTypes';

type Handler<E extends Endpoint> = (
  input: EndpointInput<E>,
) => EndpointResponse<E> | Promise<EndpointResponse<E>>;

/** Returns fixtures, fails or delays, per endpoint. An endpoint with no handler stays pending. */
export class FakeApiClient implements ApiClient {
  private readonly handlers = new Map<Endpoint, (input: never) => unknown>();
  private readonly requests: { endpoint: Endpoint; input: unknown }[] = [];

  request = (async (endpoint: Endpoint, input: never) => {
    this.requests.push({ endpoint, input });
    const handler = this.handlers.get(endpoint);
    return handler ? handler(input) : new Promise(() => {});
  }) as ApiClient['request'];

  getAuthHeaders = () => ({ Authorization: 'Bearer access' });

  refreshTokens = jest.fn(async () => {});

  handle<E extends Endpoint>(endpoint: E, handler: Handler<E>): void {
    this.handlers.set(endpoint, handler);
  }

  respondTo<E extends Endpoint>(endpoint: E, response: EndpointResponse<E>): void {
    this.handle(endpoint, () => response);
  }

  failWith(endpoint: Endpoint, code: ApiErrorCode, status?: number): void {
    this.handle(endpoint, () => Promise.reject(new ApiError(code, status)));
  }

  /** Holds requests to `endpoint` until the returned function supplies the response. */
  delay<E extends Endpoint>(endpoint: E): (response: EndpointResponse<E>) => void {
    let resolveResponse: (response: EndpointResponse<E>) => void;
    const pendingResponse = new Promise<EndpointResponse<E>>(
      (resolve) => (resolveResponse = resolve),
    );
    this.handle(endpoint, () => pendingResponse);
    return (response) => resolveResponse(response);
  }

  getInputs<E extends Endpoint>(endpoint: E): EndpointInput<E>[] {
    return this.requests
      .filter((request) => request.endpoint === endpoint)
      .map(({ input }) => input as EndpointInput<E>);
  }
}

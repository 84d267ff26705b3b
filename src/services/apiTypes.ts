import type { components, paths } from './generated/apiSchema';

/** A named schema of the OpenAPI file: `Schema<'Centre'>`. */
export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** A method and a path that the API has: `'GET /v1/centres'`. */
export type Endpoint = {
  [Path in keyof paths]: {
    [M in Method]: paths[Path][M] extends object ? `${Uppercase<M>} ${Path}` : never;
  }[Method];
}[keyof paths];

type Operation<E extends Endpoint> = E extends `${infer M} ${infer Path extends keyof paths}`
  ? paths[Path][Lowercase<M> & Method]
  : never;

interface JsonContent<Value> {
  content: { 'application/json': Value };
}

/** A file in a multipart request. React Native reads it from `uri` while it sends. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

interface FormContent<Fields> {
  content: { 'multipart/form-data': Fields };
}

interface PdfOperation {
  responses: { 200: { content: { 'application/pdf': unknown } } };
}

/** The `path`, `query`, and JSON `body` or multipart `form` that an endpoint takes. */
export type EndpointInput<E extends Endpoint> = (Operation<E> extends {
  parameters: infer Parameters;
}
  ? Omit<Parameters, 'header' | 'cookie'>
  : never) &
  (Operation<E> extends { requestBody: JsonContent<infer Body> }
    ? { body: Body }
    : { body?: never }) &
  (Operation<E> extends { requestBody: FormContent<infer Fields> }
    ? { form: { [Name in keyof Fields]: Fields[Name] | UploadFile } }
    : { form?: never }) &
  (Operation<E> extends PdfOperation ? { responseType: 'arraybuffer' } : unknown);

export type EndpointBody<E extends Endpoint> = EndpointInput<E>['body'];

export type EndpointResponse<E extends Endpoint> =
  Operation<E> extends { responses: { 200: JsonContent<infer Response> } }
    ? Response
    : Operation<E> extends PdfOperation
      ? ArrayBuffer
      : void;

export interface ApiClient {
  /** Rejects with an `ApiError`. `input` is optional when the endpoint requires none. */
  request<E extends Endpoint>(
    endpoint: E,
    ...input: object extends EndpointInput<E> ? [EndpointInput<E>?] : [EndpointInput<E>]
  ): Promise<EndpointResponse<E>>;
  /** For a request that bypasses `request`, such as an image. If it fails, call `refreshTokens`. */
  getAuthHeaders(): Record<string, string>;
  /** Stores a new access token. Concurrent callers share one refresh. */
  refreshTokens(): Promise<void>;
}

import {
  buildEndpointPath,
  type Endpoint,
  type EndpointInput,
  type EndpointName,
  type EndpointResponse,
  type Endpoints,
  endpoints,
  type ErrorCode,
  type ErrorResponse,
  errorResponseSchema,
  IDEMPOTENCY_KEY_HEADER,
} from '@riffcue/contracts';

export interface RequestInput {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
  idempotencyKey?: string;
}

type CallInput<Name extends EndpointName> = EndpointInput<Endpoints[Name]> & {
  idempotencyKey?: string;
};

/** One method for each entry of `endpoints`. */
export type ApiClient = {
  [Name in EndpointName]: (
    ...input: Endpoints[Name] extends { params: unknown } | { body: unknown }
      ? [CallInput<Name>]
      : [CallInput<Name>?]
  ) => Promise<EndpointResponse<Endpoints[Name]>>;
};

export class ApiClientError extends Error {
  readonly status: number;
  readonly code: ErrorCode;
  readonly fields?: Record<string, string>;

  constructor(endpoint: Endpoint, status: number, { error }: ErrorResponse) {
    super(`${endpoint.method} ${endpoint.path} returned ${status}: ${JSON.stringify(error)}`);
    this.status = status;
    this.code = error.code;
    this.fields = error.fields;
  }
}

/** Sends input to endpoint without validating it, and returns the unread response. */
export function sendRequest(
  baseUrl: string,
  token: string | undefined,
  { method, path }: Pick<Endpoint, 'method' | 'path'>,
  { params, query = {}, body, idempotencyKey }: RequestInput = {},
): Promise<Response> {
  const url = new URL(baseUrl + buildEndpointPath(path, params));
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) url.searchParams.set(name, String(value));
  }
  const headers = new Headers();
  if (token) headers.set('Authorization', `Bearer ${token}`);
  if (idempotencyKey) headers.set(IDEMPOTENCY_KEY_HEADER, idempotencyKey);
  if (body !== undefined) headers.set('Content-Type', 'application/json');
  return fetch(url.href, { method, headers, body: JSON.stringify(body) });
}

/** Returns a client that checks each response's status and body against the contract. */
export function createApiClient(baseUrl: string, token?: string): ApiClient {
  async function callEndpoint(endpoint: Endpoint, input?: RequestInput): Promise<unknown> {
    const response = await sendRequest(baseUrl, token, endpoint, input);
    const { status } = response;
    if (!response.ok) {
      throw new ApiClientError(endpoint, status, errorResponseSchema.parse(await response.json()));
    }
    const expectedStatus = endpoint.response ? (endpoint.status ?? 200) : 204;
    if (status !== expectedStatus) {
      throw new Error(`${endpoint.path} returned status ${status}, expected ${expectedStatus}`);
    }
    if (!endpoint.response) return undefined;
    const body: unknown = await response.json();
    endpoint.response.parse(body);
    // Parsing strips unknown properties, which would hide a leaked field from a test.
    return body;
  }

  const methods = Object.entries(endpoints).map(([name, endpoint]) => [
    name,
    (input?: RequestInput) => callEndpoint(endpoint, input),
  ]);
  return Object.fromEntries(methods);
}

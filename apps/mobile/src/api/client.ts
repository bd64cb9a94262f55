import {
  buildEndpointPath,
  type Endpoint,
  type EndpointInput,
  type EndpointName,
  type EndpointResponse,
  type Endpoints,
  endpoints,
  errorResponseSchema,
  IDEMPOTENCY_KEY_HEADER,
  REQUEST_TIMEOUT_MS,
} from '@riffcue/contracts';
import axios, { AxiosError, isAxiosError } from 'axios';

import { getServices } from '@/services';

import { ApiError } from './api-error';
import { getAuthToken, reportRejectedToken } from './auth-token';
import { probeServer, setIsOnline } from './connectivity';

type WithOptionalQuery<Input> = Input extends { query: infer Query }
  ? object extends Query
    ? Omit<Input, 'query'> & { query?: Query }
    : Input
  : Input;

/** The `params`, `query` and `body` of an endpoint. */
export type ApiInput<Name extends EndpointName> = WithOptionalQuery<EndpointInput<Endpoints[Name]>>;
export type ApiResponse<Name extends EndpointName> = EndpointResponse<Endpoints[Name]>;

/** The arguments after an endpoint's name. `input` is optional when it has no required part. */
export type ApiArguments<Name extends EndpointName, Options> =
  object extends ApiInput<Name>
    ? [input?: ApiInput<Name>, options?: Options]
    : [input: ApiInput<Name>, options?: Options];

export interface RequestInput {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

interface RequestOptions {
  signal?: AbortSignal;
  idempotencyKey?: string;
}

function convertAxiosError({ response, code, message }: AxiosError): ApiError {
  if (!response)
    return new ApiError(code === AxiosError.ETIMEDOUT ? 'timeout' : 'network_error', message);
  const body = errorResponseSchema.safeParse(response.data).data;
  // A response without the API's error body comes from a proxy.
  if (!body) return new ApiError('service_unavailable', message);
  const retryAfterSeconds = Number(response.headers['retry-after']) || undefined;
  return new ApiError(body.error.code, body.error.message, body.error.fields, retryAfterSeconds);
}

/** The untyped form of callApi, for helpers that are generic over endpoints. */
export async function sendRequest<Response>(
  name: EndpointName,
  input: unknown,
  { signal, idempotencyKey }: RequestOptions = {},
): Promise<Response> {
  const endpoint: Endpoint = endpoints[name];
  // Every ApiInput has this shape, which TypeScript cannot derive for a generic name.
  const { params, query, body } = (input ?? {}) as RequestInput;
  const token = getAuthToken();
  try {
    const response = await axios.request({
      baseURL: getServices().apiUrl,
      url: buildEndpointPath(endpoint.path, params),
      method: endpoint.method,
      params: query,
      data: body,
      headers: {
        Authorization: token && `Bearer ${token}`,
        [IDEMPOTENCY_KEY_HEADER]: idempotencyKey,
      },
      timeout: REQUEST_TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
      signal,
    });
    setIsOnline(true);
    return endpoint.response && response.data;
  } catch (error) {
    if (!isAxiosError(error) || signal?.aborted) throw error;
    const apiError = convertAxiosError(error);
    if (apiError.code === 'network_error') setIsOnline(false);
    if (apiError.code === 'timeout' || apiError.code === 'service_unavailable') void probeServer();
    if (apiError.code === 'unauthenticated') reportRejectedToken(token);
    throw apiError;
  }
}

/** Calls the entry `name` of `endpoints`. Rejects with an ApiError unless `signal` aborted it. */
export function callApi<Name extends EndpointName>(
  name: Name,
  ...[input, options]: ApiArguments<Name, RequestOptions>
): Promise<ApiResponse<Name>> {
  return sendRequest(name, input, options);
}

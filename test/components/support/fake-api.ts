import {
  type EndpointName,
  endpoints,
  HTTP_STATUS_BY_ERROR_CODE,
  IDEMPOTENCY_KEY_HEADER,
} from '@riffcue/contracts';
import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { ApiError } from '@/api';

const handlers = new Map<EndpointName, jest.Mock>();
let isReachable = true;

/**
 * Answers the endpoint with respond({params, query, body, idempotencyKey}), which throws an ApiError
 * to refuse. Returns the mock function.
 */
export function mockEndpoint(
  name: EndpointName,
  respond: Parameters<typeof jest.fn>[0] = () => undefined,
) {
  const handler = jest.fn(respond);
  handlers.set(name, handler);
  return handler;
}

export function setApiReachable(value: boolean) {
  isReachable = value;
}

function callHandler({
  method,
  url = '',
  params: query,
  data,
  headers,
}: InternalAxiosRequestConfig) {
  if (url.endsWith('/health')) return {};
  for (const [name, handler] of handlers) {
    const endpoint = endpoints[name];
    const match = new RegExp(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(url);
    if (!match || endpoint.method !== method?.toUpperCase()) continue;
    return handler({
      params: { ...match.groups },
      query,
      body: data && JSON.parse(data),
      idempotencyKey: headers[IDEMPOTENCY_KEY_HEADER],
    });
  }
  throw new ApiError('internal_error', `No mockEndpoint call covers ${method} ${url}`);
}

async function handleRequest(config: InternalAxiosRequestConfig) {
  if (!isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  const response = { status: 200, statusText: '', headers: {}, config };
  try {
    return { ...response, data: await callHandler(config) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const { code, message, fields, retryAfterSeconds } = error;
    if (code === 'timeout') throw new AxiosError(message, AxiosError.ETIMEDOUT);
    if (code === 'network_error') throw new AxiosError(message, AxiosError.ERR_NETWORK);
    throw new AxiosError(message, undefined, config, undefined, {
      ...response,
      status: HTTP_STATUS_BY_ERROR_CODE[code],
      headers: { 'retry-after': retryAfterSeconds?.toString() },
      data: { error: { code, message, fields } },
    });
  }
}

export function resetFakeApi() {
  handlers.clear();
  isReachable = true;
  axios.defaults.adapter = handleRequest;
}

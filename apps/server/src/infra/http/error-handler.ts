import { HTTP_STATUS_BY_ERROR_CODE } from '@riffcue/contracts';
import type { ErrorRequestHandler } from 'express';

import { ApiError, toApiError } from '../api-error';

/** Maps the 4xx errors of Express and its body parser, whose messages may quote the body. */
function mapRequestError(error: unknown): ApiError | undefined {
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 0;
  if (status === 413) return new ApiError('payload_too_large', 'The request body is too large');
  const isClientError = status >= 400 && status < 500;
  if (!isClientError) return undefined;
  return new ApiError('malformed_request', 'The request URL or JSON body cannot be decoded');
}

export const handleRequestError: ErrorRequestHandler = (error, _request, response, _next) => {
  const apiError = mapRequestError(error) ?? toApiError(error);
  const status = HTTP_STATUS_BY_ERROR_CODE[apiError.code];
  if (status >= 500) response.locals.error = error;
  if (response.headersSent) {
    response.destroy();
    return;
  }
  if (apiError.retryAfterSeconds) response.set('Retry-After', String(apiError.retryAfterSeconds));
  if (status === 401) response.set('WWW-Authenticate', 'Bearer');
  response.status(status).type('json').set('Cache-Control', 'no-store').json(apiError.toResponse());
};

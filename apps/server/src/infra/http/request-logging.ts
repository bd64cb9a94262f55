import { randomUUID } from 'node:crypto';

import type { RequestHandler } from 'express';

import type { Logger } from '../logger';

const REQUEST_ID_HEADER = 'X-Request-Id';

/** Logs the route pattern only: URLs, headers and bodies carry signatures, tokens and passwords. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTimeMs = performance.now();
    const requestId = request.get(REQUEST_ID_HEADER)?.match(/^[\w-]{8,64}$/)?.[0] ?? randomUUID();
    response.set(REQUEST_ID_HEADER, requestId);
    response.once('close', () => {
      const isServerFault = response.statusCode >= 500;
      logger[isServerFault ? 'error' : 'info'](
        {
          requestId,
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTimeMs),
          error: response.locals.error,
        },
        response.writableFinished ? 'Request completed' : 'Request aborted',
      );
    });
    next();
  };
}

import cors from 'cors';
import express, { type Express, type Router } from 'express';
import helmet from 'helmet';

import { ApiError } from '../api-error';
import type { ServerContext } from '../context';
import { handleRequestError } from './error-handler';
import { createRequestLogger } from './request-logging';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

export function createHttpApp(
  { config, logger, corsOrigins }: ServerContext,
  router: Router,
): Express {
  const app = express();
  app.set('trust proxy', config.trustProxy);
  app.set('etag', false);
  app.use(createRequestLogger(logger));
  // Media is authorized by its URL's signature, and is embedded from other origins.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  if (corsOrigins.length > 0) {
    app.use(cors({ origin: corsOrigins, exposedHeaders: '*', maxAge: PREFLIGHT_MAX_AGE_SECONDS }));
  }
  app.use(router);
  app.use((request) => {
    throw new ApiError('not_found', `No ${request.method} route matches the path`);
  });
  app.use(handleRequestError);
  return app;
}

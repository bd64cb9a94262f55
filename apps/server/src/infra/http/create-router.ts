import { promisify } from 'node:util';

import {
  type Endpoint,
  type EndpointName,
  endpoints,
  MAX_AVATAR_SIZE_BYTES,
} from '@riffcue/contracts';
import express, { type Request, type RequestHandler, Router } from 'express';

import {
  assertAccess,
  type AuthenticatedAccess,
  type AuthenticatedSession,
  type TokenAuthenticator,
} from '../access';
import { getClientNetwork } from '../rate-limit/client-network';
import type { RateLimiter } from '../rate-limit/rate-limiter';
import { RATE_LIMIT_BY_ENDPOINT } from '../rate-limit/rules';
import type { ServerModule } from '../server-module';
import type { RawRoute, Route } from './route';

const DEFAULT_MAX_BODY_BYTES = 256 * 1024;
const MAX_BODY_BYTES_BY_ENDPOINT: Partial<Record<EndpointName, number>> = {
  updateAvatar: MAX_AVATAR_SIZE_BYTES * 1.5,
};

const ROUTER_METHODS = {
  GET: 'get',
  HEAD: 'head',
  POST: 'post',
  PUT: 'put',
  PATCH: 'patch',
  DELETE: 'delete',
} as const;

export function createRouter(
  modules: ServerModule[],
  authenticateToken: TokenAuthenticator,
  rateLimiter: RateLimiter,
): Router {
  async function authorizeRequest(
    request: Request,
    access: AuthenticatedAccess,
  ): Promise<AuthenticatedSession> {
    const token = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
    const session = await authenticateToken(token);
    assertAccess(session, access);
    return session;
  }

  function createJsonHandler(route: Route, endpoint: Endpoint): RequestHandler {
    const rateLimitName = RATE_LIMIT_BY_ENDPOINT[route.name];
    const limit = MAX_BODY_BYTES_BY_ENDPOINT[route.name] ?? DEFAULT_MAX_BODY_BYTES;
    const readJsonBody = promisify(express.json({ limit, type: () => true }));

    return async (request, response) => {
      const session =
        endpoint.access === 'public' ? undefined : await authorizeRequest(request, endpoint.access);
      if (rateLimitName)
        await rateLimiter.consume(rateLimitName, session?.userId ?? getClientNetwork(request.ip));
      if (endpoint.body) await readJsonBody(request, response);
      const result = await route.handle(request, session);
      response.set('Cache-Control', 'no-store');
      if (endpoint.response) response.status(endpoint.status ?? 200).json(result);
      else response.status(204).end();
    };
  }

  function createRawHandler(route: RawRoute): RequestHandler {
    return async (request, response) => {
      if (route.access === 'public') await route.handle(request, response);
      else await route.handle(request, response, await authorizeRequest(request, route.access));
    };
  }

  const router = Router();
  for (const { routes = [], rawRoutes = [] } of modules) {
    for (const route of routes) {
      const endpoint: Endpoint = endpoints[route.name];
      router[ROUTER_METHODS[endpoint.method]](endpoint.path, createJsonHandler(route, endpoint));
    }
    for (const route of rawRoutes) {
      for (const method of route.methods) {
        router[ROUTER_METHODS[method]](route.path, createRawHandler(route));
      }
    }
  }
  return router;
}

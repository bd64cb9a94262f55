import {
  type Endpoint,
  type EndpointName,
  type EndpointResponse,
  type Endpoints,
  endpoints,
  IDEMPOTENCY_KEY_HEADER,
  type ParsedEndpointInput,
} from '@riffcue/contracts';
import type { Request, Response } from 'express';
import { z } from 'zod';

import type { AuthenticatedAccess, AuthenticatedSession } from '../access';
import { parseInput } from '../api-error';

type RouteInput<Name extends EndpointName> = ParsedEndpointInput<Endpoints[Name]> &
  (Endpoints[Name]['access'] extends 'public' ? unknown : AuthenticatedSession) & {
    idempotencyKey: string | undefined;
  };

type RouteResult<Name extends EndpointName> = 'response' extends keyof Endpoints[Name]
  ? EndpointResponse<Endpoints[Name]>
  : unknown;

/** The handler of one entry of `endpoints`. */
export interface Route {
  name: EndpointName;
  handle(request: Request, session: AuthenticatedSession | undefined): Promise<unknown>;
}

/** A route that reads its own request body and writes its own response. */
export type RawRoute = { methods: (Endpoint['method'] | 'HEAD')[]; path: string } & (
  | { access: 'public'; handle(request: Request, response: Response): unknown }
  | {
      access: AuthenticatedAccess;
      handle(request: Request, response: Response, session: AuthenticatedSession): unknown;
    }
);

const idempotencyKeySchema = z
  .string()
  .regex(/^[ -~]{1,128}$/, 'Use 1 to 128 printable ASCII characters')
  .optional();

export function defineRoute<Name extends EndpointName>(
  name: Name,
  handleInput: (input: RouteInput<Name>) => Promise<RouteResult<Name>>,
): Route {
  const { params, query, body }: Endpoint = endpoints[name];
  return {
    name,
    handle(request, session) {
      const idempotencyKey = request.get(IDEMPOTENCY_KEY_HEADER);
      const input: unknown = {
        ...session,
        params: params && parseInput(params, request.params, 'params'),
        query: query && parseInput(query, request.query, 'query'),
        body: body && parseInput(body, request.body ?? {}, 'body'),
        idempotencyKey: parseInput(idempotencyKeySchema, idempotencyKey, 'idempotencyKey'),
      };
      // Each part was parsed by the schema of endpoints[name] that RouteInput is derived from.
      return handleInput(input as RouteInput<Name>);
    },
  };
}

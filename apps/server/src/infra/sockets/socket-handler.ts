import type { ClientToServerEvents } from '@riffcue/contracts';
import type { z } from 'zod';

import type { AuthenticatedAccess } from '../access';
import { parseInput } from '../api-error';
import type { ClientSocket } from './socket-types';

export interface SocketHandler {
  event: string;
  access: AuthenticatedAccess;
  handle(payload: unknown, socket: ClientSocket): unknown;
}

/** The result of handlePayload, or the error that it throws, is acknowledged as a SocketResult. */
export function defineSocketHandler<Payload>(
  event: keyof ClientToServerEvents,
  { access, schema }: { access: AuthenticatedAccess; schema: z.ZodType<Payload> },
  handlePayload: (payload: Payload, socket: ClientSocket) => unknown,
): SocketHandler {
  return {
    event,
    access,
    handle: (payload, socket) => handlePayload(parseInput(schema, payload, 'payload'), socket),
  };
}

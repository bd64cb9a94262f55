import type { Server as HttpServer } from 'node:http';

import { HTTP_STATUS_BY_ERROR_CODE, type SocketResult } from '@riffcue/contracts';

import { assertAccess, type TokenAuthenticator } from '../access';
import { ApiError, toApiError } from '../api-error';
import type { ServerContext } from '../context';
import type { ServerModule } from '../server-module';
import { getSessionRoom, getUserRoom } from './rooms';
import type { ClientSocket } from './socket-types';

/** Accepts authenticated sockets on httpServer and dispatches their events to the modules. */
export function acceptSockets(
  { io, logger }: ServerContext,
  httpServer: HttpServer,
  modules: ServerModule[],
  authenticateToken: TokenAuthenticator,
): void {
  const handlers = modules.flatMap((module) => module.socketHandlers ?? []);
  const handlerByEvent = new Map(handlers.map((handler) => [handler.event, handler]));

  async function authenticateSocket(socket: ClientSocket): Promise<void> {
    socket.data = await authenticateToken(socket.handshake.auth.token);
  }

  async function dispatchEvent(
    socket: ClientSocket,
    event: string,
    payload: unknown,
  ): Promise<SocketResult<unknown>> {
    try {
      const handler = handlerByEvent.get(event);
      if (!handler) throw new ApiError('not_found', 'No handler matches the event name');
      // The profile may have been saved since the handshake.
      if (!socket.data.hasProfile) await authenticateSocket(socket);
      assertAccess(socket.data, handler.access);
      return { data: (await handler.handle(payload, socket)) ?? null };
    } catch (error) {
      const apiError = toApiError(error);
      if (HTTP_STATUS_BY_ERROR_CODE[apiError.code] >= 500) {
        logger.error({ event, error }, 'Socket event failed');
      }
      return apiError.toResponse();
    }
  }

  io.use((socket, next) => {
    authenticateSocket(socket).then(
      () => next(),
      (error) => next(new Error(toApiError(error).code)),
    );
  });

  io.on('connection', (socket) => {
    void socket.join([getUserRoom(socket.data.userId), getSessionRoom(socket.data.sessionId)]);
    // A revocation between the handshake and the join found no socket in the session's room.
    authenticateSocket(socket).catch(() => socket.conn.close());
    socket.onAny(async (event: string, ...eventArguments: unknown[]) => {
      const acknowledge = eventArguments.at(-1);
      const payload = typeof eventArguments[0] === 'function' ? undefined : eventArguments[0];
      const result = await dispatchEvent(socket, event, payload);
      if (typeof acknowledge === 'function') acknowledge(result);
    });
    for (const module of modules) module.onSocketConnection?.(socket);
  });

  io.attach(httpServer);
}

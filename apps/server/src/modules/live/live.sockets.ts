import {
  chatInputSchema,
  heartBatchSchema,
  liveSessionInputSchema,
  liveSessionTargetSchema,
} from '@riffcue/contracts';

import { joinSession } from './audience.service';
import { sendChatMessage, sendHearts } from './chat.service';
import type { PresenceRegistry } from './presence-registry';
import { endOwnSession, startSession } from './sessions.service';
import type { ServerContext } from '../../infra/context';
import { defineSocketHandler, type SocketHandler } from '../../infra/sockets/socket-handler';

const access = 'profile';
const sessionTarget = { access, schema: liveSessionTargetSchema } as const;

export function createLiveSocketHandlers(
  context: ServerContext,
  presences: PresenceRegistry,
  assertRelayConfigured: () => unknown,
): SocketHandler[] {
  return [
    defineSocketHandler(
      'live:start',
      { access, schema: liveSessionInputSchema },
      async (input, socket) => {
        assertRelayConfigured();
        return { session: await startSession(context, socket.data, input) };
      },
    ),
    defineSocketHandler('live:join', sessionTarget, ({ sessionId }, socket) =>
      joinSession(context, presences, socket, sessionId),
    ),
    defineSocketHandler('live:leave', sessionTarget, ({ sessionId }, socket) =>
      presences.leave(socket, sessionId),
    ),
    defineSocketHandler('live:end', sessionTarget, ({ sessionId }, socket) =>
      endOwnSession(context, { sessionId, userId: socket.data.userId }),
    ),
    defineSocketHandler(
      'chat:send',
      { access, schema: chatInputSchema },
      async (input, socket) => ({
        message: await sendChatMessage(context, socket, input),
      }),
    ),
    defineSocketHandler('hearts:send', { access, schema: heartBatchSchema }, (batch, socket) =>
      sendHearts(context, socket, batch),
    ),
  ];
}

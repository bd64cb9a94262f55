import { randomUUID } from 'node:crypto';

import {
  CHAT_INTERVAL_MS,
  type ErrorCode,
  type LiveChatMessage,
  type LiveClientEvents,
  type LiveSession,
  type ServerToClientEvents,
} from '@riffcue/contracts';

import { getSocket } from '@/api';

import { buildOwnProfile, buildUser } from './builders';

export function buildLiveSession(overrides: Partial<LiveSession> = {}): LiveSession {
  const host = overrides.host ?? buildUser({ handle: 'keys.mode' });
  return {
    id: randomUUID(),
    hostId: host.id,
    host,
    title: 'Late-night jam',
    instrument: 'guitar',
    tuning: 'Drop D',
    state: 'live',
    viewerCount: 0,
    startedAt: new Date().toISOString(),
    endedAt: null,
    ...overrides,
  };
}

function deliverToClient(name: string, ...payload: unknown[]) {
  for (const listener of [...getSocket().listeners(name)]) listener.apply(getSocket(), payload);
}

function createRefusal(code: ErrorCode) {
  return { error: { code, message: code } };
}

function createServer(session: LiveSession) {
  let lastChatTimeMs = -Infinity;

  const handlers: LiveClientEvents = {
    'live:start': (input, acknowledge) => {
      server.session = buildLiveSession({
        ...input,
        host: server.user,
        state: 'starting',
        startedAt: null,
      });
      acknowledge({ data: { session: server.session } });
    },
    'live:join': ({ sessionId }, acknowledge) => {
      if (sessionId !== server.session.id) return acknowledge(createRefusal('not_found'));
      acknowledge({ data: { session: server.session, elapsedMs: 0, messages: server.messages } });
    },
    'live:leave': (_target, acknowledge) => acknowledge({ data: null }),
    'live:end': (target, acknowledge) => {
      server.session = { ...server.session, state: 'ended' };
      server.emit('live:end', target);
      acknowledge({ data: null });
    },
    'chat:send': ({ text }, acknowledge) => {
      if (server.nowMs - lastChatTimeMs < CHAT_INTERVAL_MS)
        return acknowledge(createRefusal('chat_too_fast'));
      lastChatTimeMs = server.nowMs;
      acknowledge({ data: { message: server.sendChatMessage(server.user, text) } });
    },
    'hearts:send': (_batch, acknowledge) => acknowledge({ data: null }),
  };

  const server = {
    /** The account of the connected client. */
    user: buildOwnProfile(),
    session,
    messages: [] as LiveChatMessage[],
    nowMs: 0,
    /** Called with the name and payload of each client event. */
    onEvent: jest.fn(),
    handlers,
    emit<Name extends keyof ServerToClientEvents>(
      name: Name,
      ...payload: Parameters<ServerToClientEvents[Name]>
    ) {
      if (getSocket().connected) deliverToClient(name, ...payload);
    },
    sendChatMessage(user: LiveChatMessage['user'], text: string) {
      const sentAt = new Date().toISOString();
      const message = {
        id: randomUUID(),
        sessionId: server.session.id,
        userId: user.id,
        user,
        text,
        sentAt,
      };
      server.messages = [...server.messages, message];
      server.emit('chat:message', message);
      return message;
    },
    setConnected(isConnected: boolean) {
      getSocket().connected = isConnected;
      deliverToClient(isConnected ? 'connect' : 'disconnect');
    },
  };
  return server;
}

/** Connects the app's socket, in memory, to a new server that holds session. */
export function startFakeSocketServer(session = buildLiveSession()) {
  const server = createServer(session);
  const socket = getSocket();

  function emit(
    name: keyof LiveClientEvents,
    payload: never,
    acknowledge: (result: unknown) => void,
  ) {
    function deliverToServer() {
      server.onEvent(name, payload);
      server.handlers[name](payload, acknowledge);
    }
    // socket.io buffers while it is disconnected.
    if (socket.connected) deliverToServer();
    else socket.once('connect', deliverToServer);
  }

  Object.assign(socket, {
    connected: true,
    disconnect: () => server.setConnected(false),
    emit,
    emitWithAck: (name: keyof LiveClientEvents, payload: never) =>
      new Promise((resolve) => emit(name, payload, resolve)),
  });
  return server;
}

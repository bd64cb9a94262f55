import type { ServerToClientEvents } from '@riffcue/contracts';
import { io, type Socket } from 'socket.io-client';

type EventPayload<Event extends keyof ServerToClientEvents> = Parameters<
  ServerToClientEvents[Event]
>[0];

/** Rejects with the server's error code as the message. The socket closes with the server. */
export function connectTestSocket(server: { url: string }, { token }: { token?: unknown }) {
  const socket = io(server.url, {
    transports: ['websocket'],
    auth: { token },
    reconnection: false,
    forceNew: true,
  });
  return new Promise<Socket>((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', (error) => {
      socket.close();
      reject(error);
    });
  });
}

/** Resolves with the next matching payload. Call it before the action that causes the event. */
export function waitForSocketEvent<Event extends keyof ServerToClientEvents>(
  socket: Socket,
  event: Event,
  isMatch: (payload: EventPayload<Event>) => boolean = () => true,
) {
  return new Promise<EventPayload<Event>>((resolve) => {
    socket.on<string>(event, function handleEvent(payload) {
      if (!isMatch(payload)) return;
      socket.off<string>(event, handleEvent);
      resolve(payload);
    });
  });
}

/** Resolves with the reason. Call it before the action that disconnects socket. */
export function waitForDisconnect(socket: Socket) {
  return new Promise<string>((resolve) => socket.once('disconnect', resolve));
}

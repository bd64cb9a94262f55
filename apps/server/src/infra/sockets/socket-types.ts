import type { ClientToServerEvents, ServerToClientEvents } from '@riffcue/contracts';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';

import type { AuthenticatedSession } from '../access';

export type SocketServer = Server<
  ClientToServerEvents,
  ServerToClientEvents,
  DefaultEventsMap,
  AuthenticatedSession
>;

export type ClientSocket = Socket<
  ClientToServerEvents,
  ServerToClientEvents,
  DefaultEventsMap,
  AuthenticatedSession
>;

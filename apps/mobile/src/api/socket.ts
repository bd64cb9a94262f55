import type { ClientToServerEvents, ServerToClientEvents } from '@riffcue/contracts';
import { io, type Socket } from 'socket.io-client';

import { getServices } from '@/services';

import { callApi } from './client';

const RECONNECT_DELAY_MS = 3000;

type AppSocket = Socket<ServerToClientEvents, ClientToServerEvents>;

let sharedSocket: AppSocket | undefined;
let socketToken: string | null = null;
let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

function createSocket(): AppSocket {
  const socket: AppSocket = io(getServices().apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    auth: (sendCredentials) => sendCredentials({ token: socketToken }),
  });

  // socket.io does not reconnect after the server has refused or closed the connection. The
  // request ends a revoked session; after any other cause the socket connects again.
  async function recoverConnection(): Promise<void> {
    if (socket.active || !socketToken) return;
    await callApi('getCurrentUser').catch(() => undefined);
    if (!socketToken) return;
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(() => {
      if (!socket.active) socket.connect();
    }, RECONNECT_DELAY_MS);
  }
  return socket.on('connect_error', recoverConnection).on('disconnect', recoverConnection);
}

/** Returns the app's one socket. It is connected, with backoff, while a user is signed in. */
export function getSocket(): AppSocket {
  sharedSocket ??= createSocket();
  return sharedSocket;
}

export function connectSocket(token: string): void {
  if (token === socketToken) return;
  disconnectSocket();
  socketToken = token;
  getSocket().connect();
}

export function disconnectSocket(): void {
  socketToken = null;
  clearTimeout(reconnectTimer);
  if (!sharedSocket) return;
  sharedSocket.disconnect();
  // Buffered events would otherwise be sent under the next account's token.
  sharedSocket.sendBuffer = [];
}

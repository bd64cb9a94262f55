import { getLiveRoom } from './live-room';
import { deletePresences, type Presence, upsertPresences } from './presence.queries';
import type { ServerContext } from '../../infra/context';
import { createSerialQueue } from '../../infra/serial-queue';
import type { ClientSocket } from '../../infra/sockets/socket-types';

/** Tracks the one session that each socket of this process is in, and mirrors it to the database. */
export interface PresenceRegistry {
  /** Records the request at once, so that a later `leave` or `enter` always supersedes it. */
  enter(socket: ClientSocket, sessionId: string): Promise<void>;
  /** Without sessionId, leaves whichever session the socket is in. */
  leave(socket: ClientSocket, sessionId?: string): Promise<void>;
  /** Renews every lease, and evicts the sockets that the admission rule no longer allows. */
  renewAll(): Promise<void>;
  waitForWrites(): Promise<void>;
}

export function createPresenceRegistry({ database }: ServerContext): PresenceRegistry {
  const presenceBySocket = new Map<ClientSocket, Presence>();
  // On separate connections, a renewal could restore the row that a later `leave` has deleted.
  const enqueueWrite = createSerialQueue();

  function storePresences(presences: Presence[]): Promise<Set<string>> {
    return enqueueWrite(() => upsertPresences(database.write, presences));
  }

  function removePresences(socketIds: string[]): Promise<void> {
    return enqueueWrite(() => deletePresences(database.write, socketIds));
  }

  function forgetSocket(socket: ClientSocket): void {
    const presence = presenceBySocket.get(socket);
    presenceBySocket.delete(socket);
    if (presence) void socket.leave(getLiveRoom(presence.sessionId));
  }

  return {
    async enter(socket, sessionId) {
      forgetSocket(socket);
      if (socket.disconnected) return;
      const presence = { socketId: socket.id, sessionId, userId: socket.data.userId };
      presenceBySocket.set(socket, presence);
      const admittedIds = await storePresences([presence]);
      if (presenceBySocket.get(socket) !== presence) return;
      if (admittedIds.has(socket.id)) void socket.join(getLiveRoom(sessionId));
      else await this.leave(socket);
    },

    async leave(socket, sessionId) {
      const presence = presenceBySocket.get(socket);
      if (!presence || (sessionId && sessionId !== presence.sessionId)) return;
      forgetSocket(socket);
      await removePresences([socket.id]);
    },

    async renewAll() {
      const entries = [...presenceBySocket];
      if (entries.length === 0) return;
      const admittedIds = await storePresences([...presenceBySocket.values()]);
      const evictedIds: string[] = [];
      for (const [socket, presence] of entries) {
        if (admittedIds.has(socket.id) || presenceBySocket.get(socket) !== presence) continue;
        forgetSocket(socket);
        evictedIds.push(socket.id);
        // This repeats an event that was lost, and tells a blocked viewer nothing about the block.
        socket.emit('live:end', { sessionId: presence.sessionId });
      }
      if (evictedIds.length > 0) await removePresences(evictedIds);
    },

    waitForWrites: () => enqueueWrite(() => Promise.resolve()),
  };
}

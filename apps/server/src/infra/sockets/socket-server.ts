import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import { Server } from 'socket.io';

import type { Database } from '../database/database';
import { pingDatabase } from '../database/database.queries';
import type { Logger } from '../logger';
import type { SocketServer } from './socket-types';

/** One connection listens. A single other one publishes, which keeps events in order. */
const ADAPTER_POOL_SIZE = 2;
const MAX_MESSAGE_BYTES = 16 * 1024;

/** Returns a socket.io server that can emit to other processes but accepts no client yet. */
export function createSocketServer(
  database: Database,
  logger: Logger,
): { io: SocketServer; close(): Promise<void> } {
  const pool = database.createPool(ADAPTER_POOL_SIZE);

  // The adapter does not release a listening client that was dropped or was still connecting.
  const acquiredClients = new Set<pg.PoolClient>();
  function discardClient(client: pg.PoolClient): void {
    if (acquiredClients.has(client)) client.release(true);
  }
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) => client.once('end', () => discardClient(client)));

  const io: SocketServer = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    adapter: createAdapter(pool, {
      errorHandler: (error) => logger.warn({ error }, 'Socket adapter query failed'),
    }),
  });

  return {
    io,
    async close() {
      // The pool is first in, first out, so this waits for the events that are being published.
      await pingDatabase(pool).catch(() => undefined);
      await io.close();
      await pingDatabase(pool).catch(() => undefined);
      for (const client of acquiredClients) discardClient(client.removeAllListeners('end'));
    },
  };
}

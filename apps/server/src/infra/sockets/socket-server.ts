import { on } from 'node:events';

import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import { Server } from 'socket.io';

import type { SocketServer } from './socket-types';
import type { Database } from '../database/database';
import { pingDatabase } from '../database/database.queries';
import type { Logger } from '../logger';

/** One connection listens. A single other one publishes, which keeps events in order. */
const ADAPTER_POOL_SIZE = 2;
const MAX_MESSAGE_BYTES = 16 * 1024;

/** The adapter never releases a listening client that was dropped, which would exhaust its pool. */
function releaseDroppedClients(pool: pg.Pool): void {
  const acquiredClients = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) => {
    client.once('end', () => {
      if (acquiredClients.has(client)) client.release(true);
    });
  });
}

/** Closing the adapter before its LISTEN returns would never release the listening client. */
async function waitForListeningClient(pool: pg.Pool): Promise<void> {
  const acquisitions = on(pool, 'acquire');
  // Either client may connect first, but only the publishing one is available to this call.
  const publishingClient = await pool.connect();
  publishingClient.release();
  for await (const [client] of acquisitions) {
    if (client === publishingClient) continue;
    // A client runs its queries in order, so the second ping returns after the adapter's LISTEN.
    await pingDatabase(pool);
    await pingDatabase(client);
    return;
  }
}

/** Returns a socket.io server that exchanges events with other processes but has no clients yet. */
export async function createSocketServer(
  database: Database,
  logger: Logger,
): Promise<{ io: SocketServer; close(): Promise<void> }> {
  const pool = database.createPool(ADAPTER_POOL_SIZE);
  releaseDroppedClients(pool);
  const io: SocketServer = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    adapter: createAdapter(pool, {
      errorHandler: (error) => logger.warn({ error }, 'Socket adapter query failed'),
    }),
  });

  await waitForListeningClient(pool);

  /** The pool is first in, first out, so a ping waits for the events that are being published. */
  async function flushEvents(): Promise<void> {
    await pingDatabase(pool).catch(() => undefined);
  }

  return {
    io,
    async close() {
      await flushEvents();
      await io.sockets.adapter.close();
      // Closing publishes a last event and does not wait for it.
      await flushEvents();
    },
  };
}

import { createHash, timingSafeEqual } from 'node:crypto';
import { createServer, type IncomingMessage, type Server } from 'node:http';
import { json } from 'node:stream/consumers';

import { RelayError } from '../errors';
import type { Relay } from '../relay';
import { connectRequestSchema, createAuthorizationHeader, peerFilterSchema } from './protocol';

function computeDigest(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}

async function runCommand(relay: Relay, request: IncomingMessage): Promise<unknown> {
  const body = await json(request);
  switch (request.url) {
    case '/connect-peer':
      return relay.connectPeer(connectRequestSchema.parse(body));
    case '/disconnect-peers':
      return relay.disconnectPeers(peerFilterSchema.parse(body));
    case '/list-rooms':
      return relay.listRooms();
    default:
      throw new Error(`command ${request.url} is unknown`);
  }
}

export function createControlServer(relay: Relay, secret: string): Server {
  const expectedDigest = computeDigest(createAuthorizationHeader(secret));
  // Only clients close idle connections, so that none is closed while a command is on its way.
  return createServer({ keepAliveTimeout: 0 }, (request, response) => {
    const sendJson = (status: number, body: unknown = null): void => {
      response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
    };
    if (!timingSafeEqual(computeDigest(request.headers.authorization ?? ''), expectedDigest)) {
      sendJson(401, { code: 'unavailable', message: 'bearer token differs from the relay secret' });
      return;
    }
    runCommand(relay, request).then(
      (result) => sendJson(200, result),
      (error: unknown) => {
        const code = error instanceof RelayError ? error.code : 'unavailable';
        sendJson(400, { code, message: error instanceof Error ? error.message : String(error) });
      },
    );
  });
}

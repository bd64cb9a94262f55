import {
  buildEndpointPath,
  type ClientToServerEvents,
  WHEP_PATH,
  WHIP_PATH,
} from '@riffcue/contracts';
import type { PeerRole } from '@riffcue/live-relay';
import { createTestPeer } from '@riffcue/live-relay/testing';
import type { Socket } from 'socket.io-client';

import { connectTestSocket, waitForSocketEvent } from './test-socket';

type Server = { url: string };
type User = { token: string };

/** The settings of a test server that supervises its own relay. */
export const LIVE_ENVIRONMENT = { SERVER_ROLES: 'api,worker,relay', LIVE_UDP_PORT: '0' };
export const RELAY_TEST_SECRET = 'riffcue-relay-test-secret-0123456789';
export const SESSION_INPUT = { title: 'Late-night jam', instrument: 'guitar', tuning: 'Drop D' };
const MEDIA_INTERVAL_MS = 50;

/** Resolves with the acknowledged data, or rejects with an error that has `code` and `fields`. */
export async function sendSocketEvent(
  socket: Socket,
  event: keyof ClientToServerEvents,
  payload: unknown,
) {
  const { data, error } = await socket.emitWithAck(event, payload);
  if (error) throw Object.assign(new Error(error.message), error);
  return data;
}

export function getSignallingPath(sessionId: string, role: PeerRole) {
  return buildEndpointPath(role === 'publisher' ? WHIP_PATH : WHEP_PATH, { id: sessionId });
}

export function postOffer(server: Server, user: User, path: string, offer: string) {
  return fetch(server.url + path, {
    method: 'POST',
    headers: { authorization: `Bearer ${user.token}`, 'content-type': 'application/sdp' },
    body: offer,
  });
}

/** Connects through WHIP or WHEP. `release` deletes the resource and closes the peer. */
export async function connectTestPeer(
  server: Server,
  user: User,
  sessionId: string,
  role: PeerRole,
) {
  const peer = createTestPeer(role);
  const response = await postOffer(server, user, getSignallingPath(sessionId, role), peer.offer);
  const body = await response.text();
  if (response.status !== 201) {
    peer.close();
    throw Object.assign(new Error(body), JSON.parse(body).error);
  }
  await peer.acceptAnswer(body);
  const resourceUrl = server.url + response.headers.get('location');
  return {
    ...peer,
    resourceUrl,
    async release() {
      const headers = { authorization: `Bearer ${user.token}` };
      await fetch(resourceUrl, { method: 'DELETE', headers });
      peer.close();
    },
  };
}

export async function joinTestSession(server: Server, user: User, sessionId: string) {
  const socket = await connectTestSocket(server, user);
  return { socket, snapshot: await sendSocketEvent(socket, 'live:join', { sessionId }) };
}

/** Creates a session in the `starting` state and joins it as its host. */
export async function createTestSession(server: Server, host: User) {
  const socket = await connectTestSocket(server, host);
  const { session } = await sendSocketEvent(socket, 'live:start', SESSION_INPUT);
  const sessionId: string = session.id;
  await sendSocketEvent(socket, 'live:join', { sessionId });
  return { socket, sessionId };
}

/** Publishes until the peer is closed. */
export async function publishTestMedia(server: Server, host: User, sessionId: string) {
  const publisher = await connectTestPeer(server, host, sessionId, 'publisher');
  const timer = setInterval(() => {
    publisher.sendMedia('audio');
    publisher.sendMedia('video');
    if (!publisher.isOpen()) clearInterval(timer);
  }, MEDIA_INTERVAL_MS).unref();
  return publisher;
}

/** Starts a session and resolves once it is `live`. */
export async function startTestBroadcast(server: Server, host: User) {
  const { socket, sessionId } = await createTestSession(server, host);
  const started = waitForSocketEvent(socket, 'live:start');
  const publisher = await publishTestMedia(server, host, sessionId);
  await started;
  return { socket, sessionId, publisher };
}

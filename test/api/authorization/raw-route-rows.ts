import { randomUUID } from 'node:crypto';

import type { PeerRole } from '@riffcue/live-relay';
import { createTestPeer } from '@riffcue/live-relay/testing';

import type { Actors } from './actors';
import {
  allowEveryone,
  allowOwner,
  allowSignedIn,
  allowUnblocked,
  type AuthorizationRow,
} from './row';
import { buildTusHeaders } from '../../../dev/upload-client';
import { insertLiveSession } from '../../support/insert-live-session';
import { buildAvatarInput } from '../../support/test-avatar';
import { getSignallingPath } from '../../support/test-live';

interface RawRequest {
  path: string;
  headers?: Record<string, string>;
  body?: string;
}

/** routeKey is a key of RAW_ROUTE_ROWS. token replaces any Authorization header of request. */
export function sendRawRequest(
  baseUrl: string,
  token: string | undefined,
  routeKey: string,
  request: RawRequest,
) {
  const headers = { ...request.headers, Authorization: token ? `Bearer ${token}` : '' };
  return fetch(baseUrl + request.path, {
    method: routeKey.split(' ')[0],
    headers,
    body: request.body,
  });
}

async function prepareUpload({ owner }: Actors, body?: string) {
  const { uploadId } = await owner.api.createUpload({ body: { fileSizeBytes: 10 } });
  return {
    path: `/uploads/${uploadId}`,
    headers: buildTusHeaders(owner.token, body ? 0 : undefined),
    body,
  };
}

async function prepareOffer({ server, owner }: Actors, role: PeerRole) {
  const peer = createTestPeer(role);
  peer.close();
  const path = getSignallingPath(await insertLiveSession(server, owner), role);
  return { path, headers: { 'Content-Type': 'application/sdp' }, body: peer.offer };
}

async function preparePeerResource({ server, owner }: Actors, role: PeerRole) {
  return {
    path: `${getSignallingPath(await insertLiveSession(server, owner), role)}/${randomUUID()}`,
  };
}

export const RAW_ROUTE_ROWS: Record<
  string,
  Required<Pick<AuthorizationRow<RawRequest>, 'expected' | 'prepare'>>
> = {
  'GET /health': { expected: allowEveryone(), prepare: () => ({ path: '/health' }) },
  'GET /health/live': { expected: allowEveryone(), prepare: () => ({ path: '/health/live' }) },
  'GET /share/posts/:id': {
    expected: allowEveryone(),
    prepare: ({ post }) => ({ path: `/share/posts/${post.id}` }),
  },
  'GET /share/users/:id': {
    expected: allowEveryone(),
    prepare: ({ owner }) => ({ path: `/share/users/${owner.id}` }),
  },
  // Only a signature authorizes media, so the unsigned path is refused with any token.
  'GET /media/*key': {
    expected: [403, 403, 403, 403],
    async prepare({ owner }) {
      const { user } = await owner.api.updateAvatar({ body: await buildAvatarInput() });
      return { path: new URL(user.avatarUrl!).pathname };
    },
  },
  'HEAD /uploads/:id': { expected: allowOwner(200, 404), prepare: prepareUpload },
  'PATCH /uploads/:id': {
    expected: allowOwner(204, 404),
    prepare: (actors) => prepareUpload(actors, 'bytes'),
  },
  'POST /live-sessions/:id/whip': {
    expected: allowOwner(201, 403),
    prepare: (actors) => prepareOffer(actors, 'publisher'),
  },
  'POST /live-sessions/:id/whep': {
    expected: allowUnblocked(201),
    prepare: (actors) => prepareOffer(actors, 'viewer'),
  },
  // A DELETE closes the caller's own connection, and is a no-op for any other.
  'DELETE /live-sessions/:id/whip/:peerId': {
    expected: allowSignedIn(),
    prepare: (actors) => preparePeerResource(actors, 'publisher'),
  },
  'DELETE /live-sessions/:id/whep/:peerId': {
    expected: allowSignedIn(),
    prepare: (actors) => preparePeerResource(actors, 'viewer'),
  },
};

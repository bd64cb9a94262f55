import { promisify } from 'node:util';

import {
  buildEndpointPath,
  idParamsSchema,
  idSchema,
  WHEP_PATH,
  WHIP_PATH,
} from '@riffcue/contracts';
import type { PeerRole } from '@riffcue/live-relay';
import express from 'express';

import { connectPeer, disconnectPeer, type GetRelay } from './signalling.service';
import { parseInput } from '../../infra/api-error';
import type { ServerContext } from '../../infra/context';
import type { RawRoute } from '../../infra/http/route';

const MAX_OFFER_SIZE_BYTES = 64 * 1024;

const readOffer = promisify(express.text({ type: 'application/sdp', limit: MAX_OFFER_SIZE_BYTES }));
const resourceParamsSchema = idParamsSchema.extend({ peerId: idSchema });

/** WHIP (RFC 9725) and WHEP. The answer holds every candidate, so there is no trickle ICE. */
export function createSignallingRoutes(context: ServerContext, getRelay: GetRelay): RawRoute[] {
  const createRoutes = (path: string, role: PeerRole): RawRoute[] => [
    {
      methods: ['POST'],
      path,
      access: 'profile',
      async handle(request, response, { userId }) {
        const { id } = parseInput(idParamsSchema, request.params, 'params');
        await readOffer(request, response);
        const peer = { sessionId: id, userId, role, offer: request.body };
        const { peerId, answer } = await connectPeer(context, getRelay, peer);
        response.location(`${buildEndpointPath(path, { id })}/${peerId}`);
        response.status(201).type('application/sdp').send(answer);
      },
    },
    {
      methods: ['DELETE'],
      path: `${path}/:peerId`,
      access: 'profile',
      async handle(request, response, { userId }) {
        const { id, peerId } = parseInput(resourceParamsSchema, request.params, 'params');
        await disconnectPeer(getRelay, { sessionId: id, userId }, peerId);
        response.status(200).end();
      },
    },
  ];
  return [...createRoutes(WHIP_PATH, 'publisher'), ...createRoutes(WHEP_PATH, 'viewer')];
}

import { z } from 'zod';

import { RelayError } from '../errors';
import {
  type ConnectRequest,
  type ConnectResult,
  connectResultSchema,
  createAuthorizationHeader,
  failureSchema,
  type PeerFilter,
  type RoomStatus,
  roomStatusSchema,
} from './protocol';

const COMMAND_TIMEOUT_MS = 5000;

/** Each method rejects with a RelayError. */
export interface RelayClient {
  connectPeer(request: ConnectRequest): Promise<ConnectResult>;
  disconnectPeers(filter: PeerFilter): Promise<null>;
  listRooms(): Promise<RoomStatus[]>;
}

export function createRelayClient(relayUrl: string, secret: string): RelayClient {
  const authorization = createAuthorizationHeader(secret);

  async function sendCommand<Result>(
    command: string,
    body: object,
    resultSchema: z.ZodType<Result>,
  ): Promise<Result> {
    try {
      const response = await fetch(new URL(command, relayUrl), {
        method: 'POST',
        headers: { authorization, 'content-type': 'application/json' },
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(COMMAND_TIMEOUT_MS),
      });
      const result: unknown = await response.json();
      if (response.ok) return resultSchema.parse(result);
      const { code, message } = failureSchema.parse(result);
      throw new RelayError(code, message);
    } catch (error) {
      if (error instanceof RelayError) throw error;
      throw new RelayError('unavailable', `relay command ${command} failed`, { cause: error });
    }
  }

  return {
    connectPeer: (request) => sendCommand('/connect-peer', request, connectResultSchema),
    disconnectPeers: (filter) => sendCommand('/disconnect-peers', filter, z.null()),
    listRooms: () => sendCommand('/list-rooms', {}, z.array(roomStatusSchema)),
  };
}

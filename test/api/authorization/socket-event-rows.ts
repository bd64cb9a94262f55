import { type ClientToServerEvents, HTTP_STATUS_BY_ERROR_CODE } from '@riffcue/contracts';

import type { Actors } from './actors';
import { allowOwner, allowSignedIn, allowUnblocked, type AuthorizationRow } from './row';
import { insertLiveSession } from '../../support/insert-live-session';
import { SESSION_INPUT } from '../../support/test-live';
import { connectTestSocket } from '../../support/test-socket';

type Payload = Record<string, unknown>;

export function getSocketStatus(errorCode: keyof typeof HTTP_STATUS_BY_ERROR_CODE | undefined) {
  return errorCode ? HTTP_STATUS_BY_ERROR_CODE[errorCode] : 200;
}

/** Connects and attempts to join the session that payload names, as chat and hearts require. */
export async function connectForPayload(
  server: { url: string },
  token: string | undefined,
  payload: Payload,
) {
  const socket = await connectTestSocket(server, { token });
  await socket.emitWithAck('live:join', payload);
  return socket;
}

function createSessionPayload(fields?: Payload) {
  return async ({ server, owner }: Actors) => ({
    sessionId: await insertLiveSession(server, owner),
    ...fields,
  });
}

export const SOCKET_EVENT_ROWS: Record<keyof ClientToServerEvents, AuthorizationRow<Payload>> = {
  'live:start': { expected: allowSignedIn(), prepare: () => SESSION_INPUT },
  'live:join': { expected: allowUnblocked(), prepare: createSessionPayload() },
  'live:leave': { expected: allowSignedIn(), prepare: createSessionPayload() },
  'live:end': { expected: allowOwner(200, 403), prepare: createSessionPayload() },
  'chat:send': { expected: allowUnblocked(), prepare: createSessionPayload({ text: 'Hello' }) },
  'hearts:send': { expected: allowUnblocked(), prepare: createSessionPayload({ count: 1 }) },
};

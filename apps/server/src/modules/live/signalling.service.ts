import type { ErrorCode } from '@riffcue/contracts';
import { type PeerRole, type RelayClient, RelayError } from '@riffcue/live-relay';

import type { Membership } from './audience.queries';
import { assertSessionOpen, loadHostedSession, loadVisibleSession } from './session-access';
import { ApiError } from '../../infra/api-error';
import type { ServerContext } from '../../infra/context';

/** Throws `service_unavailable` when the process has no relay. */
export type GetRelay = () => RelayClient;

const ERROR_CODE_BY_RELAY_CODE: Record<RelayError['code'], ErrorCode> = {
  invalid_offer: 'malformed_request',
  at_capacity: 'live_at_capacity',
  unavailable: 'service_unavailable',
};

function rethrowAsApiError(error: unknown): never {
  if (!(error instanceof RelayError)) throw error;
  throw new ApiError(ERROR_CODE_BY_RELAY_CODE[error.code], error.message, { cause: error });
}

export async function connectPeer(
  context: ServerContext,
  getRelay: GetRelay,
  { role, offer, ...member }: Membership & { role: PeerRole; offer: unknown },
): Promise<{ peerId: string; answer: string }> {
  await context.rateLimiter.consume('liveConnect', member.userId);
  const loadSession = role === 'publisher' ? loadHostedSession : loadVisibleSession;
  assertSessionOpen(await loadSession(context, member));
  if (typeof offer !== 'string') {
    throw new ApiError('malformed_request', 'The body must be an offer of type application/sdp');
  }
  const request = { roomId: member.sessionId, ownerId: member.userId, role, offer };
  return getRelay().connectPeer(request).catch(rethrowAsApiError);
}

/** Closes the connection only if it belongs to the user. */
export async function disconnectPeer(
  getRelay: GetRelay,
  { sessionId, userId }: Membership,
  peerId: string,
): Promise<void> {
  const filter = { roomId: sessionId, ownerId: userId, peerId };
  await getRelay().disconnectPeers(filter).catch(rethrowAsApiError);
}

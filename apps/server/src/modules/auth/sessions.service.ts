import { createHash, randomBytes } from 'node:crypto';

import {
  deleteSession,
  insertSession,
  selectActiveSession,
  selectEndedSessionIds,
  updateSessionExpiry,
} from './sessions.queries';
import type { AuthenticatedSession } from '../../infra/access';
import { ApiError } from '../../infra/api-error';
import { addMilliseconds, DAY_MS } from '../../infra/clock';
import type { ServerContext } from '../../infra/context';
import type { Queryable } from '../../infra/database/database';
import { getSessionRoom } from '../../infra/sockets/rooms';

const TOKEN_SIZE_BYTES = 32;
const SESSION_IDLE_TIMEOUT_MS = 60 * DAY_MS;
/** A session in use has its expiry written at most once in this interval. */
const SESSION_RENEWAL_INTERVAL_MS = DAY_MS;

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Returns the new session's bearer token, of which only the hash is stored. */
export async function createSession(
  { clock }: ServerContext,
  transaction: Queryable,
  userId: string,
): Promise<string> {
  const token = randomBytes(TOKEN_SIZE_BYTES).toString('base64url');
  const expiresAt = addMilliseconds(clock.now(), SESSION_IDLE_TIMEOUT_MS);
  await insertSession(transaction, userId, hashToken(token), expiresAt);
  return token;
}

export async function authenticateSession(
  { clock, database }: ServerContext,
  token: unknown,
): Promise<AuthenticatedSession> {
  const now = clock.now();
  const row =
    typeof token === 'string' && (await selectActiveSession(database.read, hashToken(token), now));
  if (!row)
    throw new ApiError('unauthenticated', 'The bearer token is missing, revoked or expired');

  const { expiresAt, ...session } = row;
  const renewedExpiresAt = addMilliseconds(now, SESSION_IDLE_TIMEOUT_MS);
  if (renewedExpiresAt.getTime() - Date.parse(expiresAt) > SESSION_RENEWAL_INTERVAL_MS) {
    await updateSessionExpiry(database.write, session.sessionId, renewedExpiresAt);
  }
  return session;
}

export function disconnectSessions({ io }: ServerContext, sessionIds: string[]): void {
  // An empty room list would address every socket.
  if (sessionIds.length > 0) io.in(sessionIds.map(getSessionRoom)).disconnectSockets(true);
}

export async function revokeSession(context: ServerContext, sessionId: string): Promise<void> {
  await deleteSession(context.database.write, sessionId);
  disconnectSessions(context, [sessionId]);
}

/**
 * Disconnects this process's sockets whose session has expired, or was revoked while the process
 * had no database connection to receive that event.
 */
export async function disconnectEndedSessions(context: ServerContext): Promise<void> {
  const { clock, database, io } = context;
  const sessionIds = Array.from(io.sockets.sockets.values(), (socket) => socket.data.sessionId);
  if (sessionIds.length === 0) return;
  const endedIds = await selectEndedSessionIds(database.read, sessionIds, clock.now());
  for (const sessionId of endedIds) io.local.in(getSessionRoom(sessionId)).disconnectSockets(true);
}

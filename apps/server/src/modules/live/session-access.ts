import type { Membership } from './audience.queries';
import { selectVisibleSession, type SessionRow } from './sessions.queries';
import { ApiError } from '../../infra/api-error';
import type { ServerContext } from '../../infra/context';

export function createSessionNotFoundError(sessionId: string): ApiError {
  return new ApiError('not_found', `live session ${sessionId} does not exist`);
}

/** Returns the session in any state, or throws when the user may not see it. */
export async function loadVisibleSession(
  context: ServerContext,
  { sessionId, userId }: Membership,
): Promise<SessionRow> {
  const row = await selectVisibleSession(context.database.read, userId, sessionId);
  if (!row) throw createSessionNotFoundError(sessionId);
  const { isRemoved, ...session } = row;
  if (isRemoved) {
    throw new ApiError('removed_from_live', `user ${userId} was removed from session ${sessionId}`);
  }
  return session;
}

export async function loadHostedSession(
  context: ServerContext,
  member: Membership,
): Promise<SessionRow> {
  const session = await loadVisibleSession(context, member);
  if (session.hostId !== member.userId) {
    throw new ApiError('forbidden', `user ${member.userId} is not the host of ${session.id}`);
  }
  return session;
}

export function assertSessionOpen(session: SessionRow): void {
  if (session.state === 'ended')
    throw new ApiError('live_ended', `session ${session.id} has ended`);
}

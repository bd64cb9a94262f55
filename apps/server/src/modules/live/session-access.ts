import type { Membership } from './audience.queries';
import { selectVisibleSession, type SessionRow } from './sessions.queries';
import { ApiError, createNotFoundError } from '../../infra/api-error';
import type { ServerContext } from '../../infra/context';

/** Returns the session in any state, or throws when the user may not see it. */
export async function loadVisibleSession(
  context: ServerContext,
  { sessionId, userId }: Membership,
): Promise<SessionRow> {
  const row = await selectVisibleSession(context.database.read, userId, sessionId);
  if (!row) throw createNotFoundError('Live session', sessionId);
  const { isRemoved, ...session } = row;
  if (isRemoved) {
    throw new ApiError('removed_from_live', `User ${userId} was removed from session ${sessionId}`);
  }
  return session;
}

export async function loadHostedSession(
  context: ServerContext,
  member: Membership,
): Promise<SessionRow> {
  const session = await loadVisibleSession(context, member);
  if (session.hostId !== member.userId) {
    throw new ApiError('forbidden', `User ${member.userId} is not the host of ${session.id}`);
  }
  return session;
}

export function assertSessionOpen(session: SessionRow): void {
  if (session.state === 'ended')
    throw new ApiError('live_ended', `Session ${session.id} has ended`);
}

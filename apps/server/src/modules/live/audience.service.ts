import type { LiveSnapshot, Page, UserSummary } from '@riffcue/contracts';

import { loadUserPage } from '../users';
import {
  insertViewer,
  markViewerRemoved,
  type Membership,
  selectPresentViewers,
} from './audience.queries';
import { loadRecentMessages } from './chat.service';
import { getLiveRoom } from './live-room';
import type { PresenceRegistry } from './presence-registry';
import { loadHostedSession } from './session-access';
import { loadSession } from './sessions.service';
import { ApiError } from '../../infra/api-error';
import type { ServerContext } from '../../infra/context';
import { buildIdPage, decodeTimeCursor } from '../../infra/paging';
import type { ClientSocket } from '../../infra/sockets/socket-types';

/** The socket enters the room before the snapshot is read, so that no event falls between them. */
export async function joinSession(
  context: ServerContext,
  presences: PresenceRegistry,
  socket: ClientSocket,
  sessionId: string,
): Promise<LiveSnapshot> {
  const member = { sessionId, userId: socket.data.userId };
  await presences.enter(socket, sessionId);
  const session = await loadSession(context, member);
  if (session.state === 'ended') return { session, elapsedMs: 0, messages: [] };
  if (session.hostId !== member.userId) await insertViewer(context.database.write, member);
  const { startedAt } = session;
  const elapsedMs = startedAt ? context.clock.now().getTime() - Date.parse(startedAt) : 0;
  return { session, elapsedMs, messages: await loadRecentMessages(context, member) };
}

export async function listViewers(
  context: ServerContext,
  host: Membership,
  cursor: string | undefined,
): Promise<Page<UserSummary>> {
  const timeCursor = decodeTimeCursor(cursor);
  await loadHostedSession(context, host);
  const rows = await selectPresentViewers(context.database.read, host.sessionId, timeCursor);
  return loadUserPage(context, host.userId, buildIdPage(rows));
}

export async function removeViewer(
  context: ServerContext,
  host: Membership,
  userId: string,
): Promise<void> {
  const { id: sessionId } = await loadHostedSession(context, host);
  if (!(await markViewerRemoved(context.database.write, { sessionId, userId }))) {
    throw new ApiError('not_found', `User ${userId} is not a viewer of session ${sessionId}`);
  }
  context.io.to(getLiveRoom(sessionId)).emit('viewer:removed', { sessionId, userId });
}

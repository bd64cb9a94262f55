import type { RelayClient, RoomStatus } from '@riffcue/live-relay';

import { enqueueLiveNotifications } from '../notifications';
import {
  type Membership,
  selectRefusedMemberships,
  updateMediaViewers,
  updateViewerCounts,
} from './audience.queries';
import { getLiveRoom } from './live-room';
import { deleteExpiredPresences } from './presence.queries';
import {
  hasOpenSession,
  markExpiredSessionsEnded,
  markSessionsLive,
  updateSignalTimes,
} from './session-state.queries';
import { emitSessionsEnded } from './sessions.service';
import type { ServerContext } from '../../infra/context';
import { acquireTransactionLock } from '../../infra/database/database.queries';

function listMemberships(rooms: RoomStatus[]): Membership[] {
  return rooms.flatMap(({ roomId, ownerIds }) =>
    ownerIds.map((userId) => ({ sessionId: roomId, userId })),
  );
}

async function advanceSessions(
  context: ServerContext,
  rooms: RoomStatus[],
  now: Date,
): Promise<void> {
  const changes = await context.database.runTransaction(async (transaction) => {
    await acquireTransactionLock(transaction, 'live-monitor');
    const idsWithVideo = rooms.filter((room) => room.hasVideoFrame).map((room) => room.roomId);
    const startedSessions = await markSessionsLive(transaction, idsWithVideo, now);
    for (const session of startedSessions) await enqueueLiveNotifications(transaction, session);
    await updateSignalTimes(transaction, rooms, now);
    const endedIds = await markExpiredSessionsEnded(transaction, now);
    await updateMediaViewers(transaction, listMemberships(rooms));
    await deleteExpiredPresences(transaction);
    return { startedSessions, endedIds, viewerCounts: await updateViewerCounts(transaction) };
  });

  const startedAt = now.toISOString();
  for (const { sessionId } of changes.startedSessions) {
    context.io.to(getLiveRoom(sessionId)).emit('live:start', { sessionId, startedAt });
  }
  for (const count of changes.viewerCounts) {
    context.io.to(getLiveRoom(count.sessionId)).emit('viewers', count);
  }
  emitSessionsEnded(context, changes.endedIds);
}

async function disconnectRefusedPeers(
  { database }: ServerContext,
  relay: RelayClient,
  rooms: RoomStatus[],
): Promise<void> {
  const memberships = listMemberships(rooms);
  if (memberships.length === 0) return;
  for (const { sessionId, userId } of await selectRefusedMemberships(database.read, memberships)) {
    await relay.disconnectPeers({ roomId: sessionId, ownerId: userId });
  }
}

/**
 * Brings the database and the relay into agreement. Every API process runs this. It keeps no state,
 * so timeouts hold across restarts, and each transition happens in exactly one process.
 */
export async function reconcileSessions(context: ServerContext, relay: RelayClient): Promise<void> {
  const now = context.clock.now();
  let rooms: RoomStatus[] = [];
  try {
    rooms = await relay.listRooms();
  } finally {
    // An unreachable relay is no signal, so the timeouts still apply.
    if (await hasOpenSession(context.database.read)) await advanceSessions(context, rooms, now);
  }
  await disconnectRefusedPeers(context, relay, rooms);
}

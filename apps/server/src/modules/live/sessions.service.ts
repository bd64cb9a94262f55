import { randomUUID } from 'node:crypto';

import {
  type LiveEndReason,
  type LiveSession,
  type LiveSessionInput,
  type LiveSummary,
  type Page,
  resolveStoredTuning,
} from '@riffcue/contracts';

import { joinUserSummaries } from '../users';
import type { Membership } from './audience.queries';
import { getLiveRoom } from './live-room';
import { loadHostedSession, loadVisibleSession } from './session-access';
import { insertSession, markSessionEnded, type SessionSelector } from './session-state.queries';
import { selectLiveSessions, selectSummary, type SessionRow } from './sessions.queries';
import { createNotFoundError } from '../../infra/api-error';
import type { ServerContext } from '../../infra/context';
import { acquireTransactionLock } from '../../infra/database/database.queries';

function attachHosts(
  context: ServerContext,
  userId: string,
  rows: SessionRow[],
): Promise<LiveSession[]> {
  return joinUserSummaries(
    context,
    userId,
    rows,
    (row) => row.hostId,
    (row, host) => ({ ...row, host }),
  );
}

export async function loadSession(
  context: ServerContext,
  member: Membership,
): Promise<LiveSession> {
  const row = await loadVisibleSession(context, member);
  const [session] = await attachHosts(context, member.userId, [row]);
  if (!session) throw createNotFoundError('Live session', member.sessionId);
  return session;
}

export async function listLiveSessions(
  context: ServerContext,
  userId: string,
  isFollowingOnly: boolean,
): Promise<Page<LiveSession>> {
  const rows = await selectLiveSessions(context.database.read, userId, isFollowingOnly);
  return { items: await attachHosts(context, userId, rows), nextCursor: null };
}

export async function loadSummary(context: ServerContext, host: Membership): Promise<LiveSummary> {
  await loadHostedSession(context, host);
  const summary = await selectSummary(context.database.read, host.sessionId);
  if (!summary) throw createNotFoundError('Live session', host.sessionId);
  return summary;
}

export function emitSessionsEnded({ io }: ServerContext, sessionIds: string[]): void {
  for (const sessionId of sessionIds) io.to(getLiveRoom(sessionId)).emit('live:end', { sessionId });
}

/** Ends the host's open session first, so that a crashed app can go live again at once. */
export async function startSession(
  context: ServerContext,
  { userId: hostId, sessionId: authSessionId }: { userId: string; sessionId: string },
  input: LiveSessionInput,
): Promise<LiveSession> {
  await context.rateLimiter.consume('liveStart', hostId);
  const id = randomUUID();
  const tuning = resolveStoredTuning(input.instrument, input.tuning);
  const replacedIds = await context.database.runTransaction(async (transaction) => {
    await acquireTransactionLock(transaction, `live-host:${hostId}`);
    const now = context.clock.now();
    const endedIds = await markSessionEnded(transaction, { hostId }, 'replaced', now);
    await insertSession(transaction, { ...input, id, hostId, authSessionId, tuning }, now);
    return endedIds;
  });
  emitSessionsEnded(context, replacedIds);
  return loadSession(context, { sessionId: id, userId: hostId });
}

/** The session monitor of an API process then disconnects the media. */
async function endSession(
  context: ServerContext,
  selector: SessionSelector,
  reason: LiveEndReason,
): Promise<boolean> {
  const { database, clock } = context;
  const endedIds = await markSessionEnded(database.write, selector, reason, clock.now());
  emitSessionsEnded(context, endedIds);
  return endedIds.length > 0;
}

/** Ends the host's session from a process with any role. Returns false if none was open. */
export function endHostSession(context: ServerContext, hostId: string): Promise<boolean> {
  return endSession(context, { hostId }, 'moderation');
}

export async function endOwnSession(context: ServerContext, host: Membership): Promise<void> {
  await loadHostedSession(context, host);
  await endSession(context, { sessionId: host.sessionId }, 'host');
}

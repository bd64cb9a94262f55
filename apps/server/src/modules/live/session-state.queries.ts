// Every change of a session's state: starting → live → ended.
import {
  type LiveEndReason,
  type LiveSessionInput,
  LIVE_SIGNAL_TIMEOUT_MS,
  MAX_LIVE_DURATION_MS,
} from '@riffcue/contracts';
import type { RoomStatus } from '@riffcue/live-relay';

import { addMilliseconds } from '../../infra/clock';
import type { Queryable } from '../../infra/database/database';

export type SessionSelector = { sessionId: string } | { hostId: string };

export async function insertSession(
  queryable: Queryable,
  session: LiveSessionInput & { id: string; hostId: string; authSessionId: string },
  now: Date,
): Promise<void> {
  await queryable.query(
    `INSERT INTO live_sessions (id, host_id, title, instrument, tuning, last_signal_at, auth_session_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [
      session.id,
      session.hostId,
      session.title,
      session.instrument,
      session.tuning,
      now,
      session.authSessionId,
    ],
  );
}

/** Returns the sessions among sessionIds that were still `starting`. */
export async function markSessionsLive(
  queryable: Queryable,
  sessionIds: string[],
  now: Date,
): Promise<{ sessionId: string; hostId: string; title: string }[]> {
  const { rows } = await queryable.query<{ sessionId: string; hostId: string; title: string }>(
    `UPDATE live_sessions SET state = 'live', started_at = $2
     WHERE id = ANY($1) AND state = 'starting'
     RETURNING id AS "sessionId", host_id AS "hostId", title`,
    [sessionIds, now],
  );
  return rows;
}

export async function updateSignalTimes(
  queryable: Queryable,
  rooms: RoomStatus[],
  now: Date,
): Promise<void> {
  await queryable.query(
    `UPDATE live_sessions SET last_signal_at = signal_at
     FROM unnest($1::uuid[], $2::timestamptz[]) AS rooms (room_id, signal_at)
     WHERE id = room_id AND state = 'live' AND last_signal_at < signal_at`,
    [
      rooms.map(({ roomId }) => roomId),
      rooms.map(({ silenceMs }) => (silenceMs === null ? null : addMilliseconds(now, -silenceMs))),
    ],
  );
}

/** Returns the id of the session, unless it had already ended. */
export async function markSessionEnded(
  queryable: Queryable,
  selector: SessionSelector,
  reason: LiveEndReason,
  now: Date,
): Promise<string[]> {
  const { sessionId, hostId } = { sessionId: null, hostId: null, ...selector };
  const { rows } = await queryable.query<{ id: string }>(
    `UPDATE live_sessions SET state = 'ended', end_reason = $3, ended_at = $4, viewer_count = 0
     WHERE (id = $1 OR host_id = $2) AND state <> 'ended'
     RETURNING id`,
    [sessionId, hostId, reason, now],
  );
  return rows.map(({ id }) => id);
}

/** Ends and returns the sessions past a timeout, or of a signed-out, suspended or deleted host. */
export async function markExpiredSessionsEnded(queryable: Queryable, now: Date): Promise<string[]> {
  const { rows } = await queryable.query<{ id: string }>(
    `UPDATE live_sessions
     SET state = 'ended', ended_at = $1, viewer_count = 0, end_reason = CASE
       WHEN last_signal_at <= $2 THEN 'no_signal'
       WHEN started_at <= $3 THEN 'time_limit'
       WHEN is_user_visible(NULL, host_id) THEN 'host'
       ELSE 'moderation' END
     WHERE state <> 'ended'
       AND (last_signal_at <= $2 OR started_at <= $3 OR NOT is_user_visible(NULL, host_id)
         OR (auth_session_id IS NOT NULL
           AND NOT EXISTS (SELECT FROM sessions WHERE sessions.id = auth_session_id)))
     RETURNING id`,
    [
      now,
      addMilliseconds(now, -LIVE_SIGNAL_TIMEOUT_MS),
      addMilliseconds(now, -MAX_LIVE_DURATION_MS),
    ],
  );
  return rows.map(({ id }) => id);
}

export async function hasOpenSession(queryable: Queryable): Promise<boolean> {
  const { rows } = await queryable.query(
    `SELECT FROM live_sessions WHERE state <> 'ended' LIMIT 1`,
  );
  return rows.length > 0;
}

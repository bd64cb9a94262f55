import type { LiveSession, LiveSummary } from '@riffcue/contracts';

import type { Queryable } from '../../infra/database/database';

const MAX_LISTED_SESSION_COUNT = 50;

export type SessionRow = Omit<LiveSession, 'host'>;

const SESSION_COLUMNS = `id, host_id AS "hostId", title, instrument, tuning, state,
  viewer_count AS "viewerCount", started_at AS "startedAt", ended_at AS "endedAt"`;

/** A session that has never been live is visible to its host alone. */
export async function selectVisibleSession(
  queryable: Queryable,
  userId: string,
  sessionId: string,
): Promise<(SessionRow & { isRemoved: boolean }) | undefined> {
  const { rows } = await queryable.query<SessionRow & { isRemoved: boolean }>(
    `SELECT ${SESSION_COLUMNS}, is_live_viewer_removed(id, $1) AS "isRemoved"
     FROM live_sessions
     WHERE id = $2 AND (started_at IS NOT NULL OR host_id = $1) AND is_user_visible($1, host_id)`,
    [userId, sessionId],
  );
  return rows[0];
}

export async function selectLiveSessions(
  queryable: Queryable,
  userId: string,
  isFollowingOnly: boolean,
): Promise<SessionRow[]> {
  const { rows } = await queryable.query<SessionRow>(
    `SELECT ${SESSION_COLUMNS}
     FROM live_sessions
     LEFT JOIN follows ON follower_id = $1 AND followee_id = host_id
     WHERE state = 'live' AND host_id <> $1 AND is_user_visible($1, host_id)
       AND (follower_id IS NOT NULL OR NOT $2)
     ORDER BY follower_id IS NULL, viewer_count DESC, started_at DESC
     LIMIT $3`,
    [userId, isFollowingOnly, MAX_LISTED_SESSION_COUNT],
  );
  return rows;
}

export async function selectSummary(
  queryable: Queryable,
  sessionId: string,
): Promise<LiveSummary | undefined> {
  const { rows } = await queryable.query<LiveSummary>(
    `SELECT end_reason AS "endReason",
       greatest(0, extract(epoch FROM last_signal_at - started_at) * 1000)::bigint AS "durationMs",
       (SELECT count(*) FROM live_viewers WHERE session_id = $1) AS "totalViewerCount",
       peak_viewer_count AS "peakViewerCount",
       heart_count AS "heartCount",
       (SELECT count(*) FROM live_chat_messages WHERE session_id = $1) AS "messageCount",
       (SELECT count(*) FROM live_viewers JOIN follows ON follower_id = user_id
        WHERE session_id = $1 AND followee_id = host_id
          AND follows.created_at >= live_viewers.created_at) AS "newFollowerCount"
     FROM live_sessions WHERE id = $1`,
    [sessionId],
  );
  return rows[0];
}

import type { Queryable } from '../../infra/database/database';
import { PAGE_QUERY_LIMIT, type TimeCursor } from '../../infra/paging';

export interface Membership {
  sessionId: string;
  userId: string;
}

export async function selectRefusedMemberships(
  queryable: Queryable,
  memberships: Membership[],
): Promise<Membership[]> {
  const { rows } = await queryable.query<Membership>(
    `SELECT * FROM json_to_recordset($1) AS memberships ("sessionId" uuid, "userId" uuid)
     WHERE NOT is_live_session_open_to("sessionId", "userId")`,
    [JSON.stringify(memberships)],
  );
  return rows;
}

export async function insertViewer(queryable: Queryable, viewer: Membership): Promise<void> {
  await queryable.query(
    'INSERT INTO live_viewers (session_id, user_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [viewer.sessionId, viewer.userId],
  );
}

/** Marks exactly the viewers among connections as receiving media, and adds those who are new. */
export async function updateMediaViewers(
  queryable: Queryable,
  connections: Membership[],
): Promise<void> {
  await queryable.query(
    `WITH connections AS (
       SELECT * FROM json_to_recordset($1) AS connections ("sessionId" uuid, "userId" uuid)
     ), disconnected AS (
       UPDATE live_viewers SET is_receiving_media = false
       WHERE is_receiving_media AND (session_id, user_id) NOT IN (SELECT * FROM connections)
     ), added AS (
       SELECT * FROM connections
       EXCEPT SELECT session_id, user_id FROM live_viewers WHERE is_receiving_media
     )
     INSERT INTO live_viewers (session_id, user_id, is_receiving_media)
     SELECT "sessionId", "userId", true FROM added JOIN live_sessions ON id = "sessionId"
     WHERE host_id <> "userId" AND is_live_session_open_to("sessionId", "userId")
     ON CONFLICT (session_id, user_id) DO UPDATE SET is_receiving_media = true`,
    [JSON.stringify(connections)],
  );
}

/** Returns false when the user has never joined the session. */
export async function markViewerRemoved(
  queryable: Queryable,
  viewer: Membership,
): Promise<boolean> {
  const { rowCount } = await queryable.query(
    `WITH presences AS (DELETE FROM live_presences WHERE session_id = $1 AND user_id = $2)
     UPDATE live_viewers SET is_removed = true WHERE session_id = $1 AND user_id = $2`,
    [viewer.sessionId, viewer.userId],
  );
  return rowCount === 1;
}

/** Recounts the viewers of every live session, and returns the counts that changed. */
export async function updateViewerCounts(
  queryable: Queryable,
): Promise<{ sessionId: string; viewerCount: number }[]> {
  const { rows } = await queryable.query<{ sessionId: string; viewerCount: number }>(
    `WITH counts AS (
       SELECT id AS session_id, count(user_id) AS user_count
       FROM live_sessions LEFT JOIN live_present_users ON session_id = id AND user_id <> host_id
       WHERE state = 'live' GROUP BY id
     )
     UPDATE live_sessions
     SET viewer_count = user_count, peak_viewer_count = greatest(peak_viewer_count, user_count)
     FROM counts WHERE id = session_id AND state = 'live' AND viewer_count <> user_count
     RETURNING id AS "sessionId", viewer_count AS "viewerCount"`,
  );
  return rows;
}

/** Returns the ids of the users who are watching, the latest to join first. */
export async function selectPresentViewers(
  queryable: Queryable,
  sessionId: string,
  cursor: TimeCursor,
): Promise<TimeCursor[]> {
  const { rows } = await queryable.query<TimeCursor>(
    `SELECT user_id AS id, created_at AS "createdAt" FROM live_viewers
     WHERE session_id = $1 AND (created_at, user_id) < ($2, $3)
       AND user_id IN (SELECT user_id FROM live_present_users WHERE session_id = $1)
       AND is_live_session_open_to($1, user_id)
     ORDER BY created_at DESC, user_id DESC LIMIT $4`,
    [sessionId, cursor.createdAt, cursor.id, PAGE_QUERY_LIMIT],
  );
  return rows;
}

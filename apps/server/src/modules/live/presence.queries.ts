import type { Membership } from './audience.queries';
import type { Queryable } from '../../infra/database/database';

const PRESENCE_LEASE_SECONDS = 10;

export interface Presence extends Membership {
  socketId: string;
}

/** Inserts or renews the presences that the admission rule allows, and returns their socket ids. */
export async function upsertPresences(
  queryable: Queryable,
  presences: Presence[],
): Promise<Set<string>> {
  const { rows } = await queryable.query<{ socketId: string }>(
    `INSERT INTO live_presences (socket_id, session_id, user_id, expires_at)
     SELECT "socketId", "sessionId", "userId", now() + make_interval(secs => $2)
     FROM json_to_recordset($1) AS presences ("socketId" text, "sessionId" uuid, "userId" uuid)
     WHERE is_live_session_open_to("sessionId", "userId")
     ON CONFLICT (socket_id) DO UPDATE
       SET session_id = excluded.session_id, expires_at = excluded.expires_at
     RETURNING socket_id AS "socketId"`,
    [JSON.stringify(presences), PRESENCE_LEASE_SECONDS],
  );
  return new Set(rows.map(({ socketId }) => socketId));
}

export async function deletePresences(queryable: Queryable, socketIds: string[]): Promise<void> {
  await queryable.query('DELETE FROM live_presences WHERE socket_id = ANY($1)', [socketIds]);
}

export async function deleteExpiredPresences(queryable: Queryable): Promise<void> {
  await queryable.query(
    `DELETE FROM live_presences WHERE socket_id IN (
       SELECT socket_id FROM live_presences WHERE expires_at < now() FOR UPDATE SKIP LOCKED)`,
  );
}

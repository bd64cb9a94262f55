import type { AuthenticatedSession } from '../../infra/access';
import type { Queryable } from '../../infra/database/database';

export async function insertSession(
  transaction: Queryable,
  userId: string,
  tokenHash: Buffer,
  expiresAt: Date,
): Promise<void> {
  await transaction.query(
    'INSERT INTO sessions (user_id, token_hash, expires_at) VALUES ($1, $2, $3)',
    [userId, tokenHash, expiresAt],
  );
}

export async function selectActiveSession(
  queryable: Queryable,
  tokenHash: Buffer,
  now: Date,
): Promise<(AuthenticatedSession & { expiresAt: string }) | undefined> {
  const { rows } = await queryable.query<AuthenticatedSession & { expiresAt: string }>({
    name: 'select_active_session',
    text: `SELECT sessions.id AS "sessionId", user_id AS "userId",
             handle IS NOT NULL AS "hasProfile", expires_at AS "expiresAt"
           FROM sessions JOIN users ON users.id = user_id
           WHERE token_hash = $1 AND expires_at > $2
             AND suspended_at IS NULL AND deleted_at IS NULL`,
    values: [tokenHash, now],
  });
  return rows[0];
}

export async function updateSessionExpiry(
  queryable: Queryable,
  sessionId: string,
  expiresAt: Date,
): Promise<void> {
  await queryable.query('UPDATE sessions SET expires_at = $2 WHERE id = $1', [
    sessionId,
    expiresAt,
  ]);
}

export async function deleteSession(queryable: Queryable, sessionId: string): Promise<void> {
  await queryable.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

/** Deletes every session of userId except keptSessionId, and returns the deleted ids. */
export async function deleteUserSessions(
  queryable: Queryable,
  userId: string,
  keptSessionId?: string,
): Promise<string[]> {
  const { rows } = await queryable.query<{ id: string }>(
    'DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2 RETURNING id',
    [userId, keptSessionId],
  );
  return rows.map(({ id }) => id);
}

/** Returns those of sessionIds that are revoked or expired. */
export async function selectEndedSessionIds(
  queryable: Queryable,
  sessionIds: string[],
  now: Date,
): Promise<string[]> {
  const { rows } = await queryable.query<{ id: string }>(
    `SELECT unnest($1::uuid[]) AS id
     EXCEPT SELECT id FROM sessions WHERE id = ANY ($1) AND expires_at > $2`,
    [sessionIds, now],
  );
  return rows.map(({ id }) => id);
}

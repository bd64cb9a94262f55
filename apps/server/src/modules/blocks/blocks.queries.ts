import type { Queryable } from '../../infra/database/database';
import { PAGE_QUERY_LIMIT, type TimeCursor } from '../../infra/paging';

/**
 * Returns false when blockedId is no active user. A block in the other direction is no obstacle,
 * so that the user who blocked first cannot decide alone when contact resumes.
 */
export async function insertBlock(
  queryable: Queryable,
  blockerId: string,
  blockedId: string,
): Promise<boolean> {
  const { rowCount } = await queryable.query(
    `WITH target AS (SELECT WHERE is_user_visible(NULL, $2)),
     inserted AS (
       INSERT INTO blocks (blocker_id, blocked_id) SELECT $1, $2 FROM target ON CONFLICT DO NOTHING
     )
     SELECT FROM target`,
    [blockerId, blockedId],
  );
  return rowCount === 1;
}

export async function deleteBlock(
  queryable: Queryable,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await queryable.query('DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2', [
    blockerId,
    blockedId,
  ]);
}

/** Returns user ids, most recently blocked first. */
export async function selectBlockedUserIds(
  queryable: Queryable,
  blockerId: string,
  cursor: TimeCursor,
): Promise<TimeCursor[]> {
  const { rows } = await queryable.query<TimeCursor>(
    `SELECT blocked_id AS id, created_at AS "createdAt" FROM blocks
     WHERE blocker_id = $1 AND (created_at, blocked_id) < ($2, $3)
       AND is_user_visible(NULL, blocked_id)
     ORDER BY created_at DESC, blocked_id DESC LIMIT $4`,
    [blockerId, cursor.createdAt, cursor.id, PAGE_QUERY_LIMIT],
  );
  return rows;
}

import type { Queryable } from '../../infra/database/database';

/**
 * The rows that are deleted in batches before the user's row, in this order. A single cascade
 * would lock other users' counters until the whole account is gone.
 */
export const DELETION_STEPS = [
  { table: 'likes', column: 'user_id', batchSize: 500 },
  { table: 'comments', column: 'author_id', batchSize: 500 },
  { table: 'follows', column: 'follower_id', batchSize: 500 },
  { table: 'follows', column: 'followee_id', batchSize: 500 },
  { table: 'notifications', column: 'actor_id', batchSize: 5000 },
  { table: 'notifications', column: 'user_id', batchSize: 5000 },
  { table: 'posts', column: 'author_id', batchSize: 20 },
] as const;

/** Returns false when no row was left to delete. Triggers correct the counters and scores. */
export async function deleteRowBatch(
  queryable: Queryable,
  { table, column, batchSize }: (typeof DELETION_STEPS)[number],
  userId: string,
): Promise<boolean> {
  const { rowCount } = await queryable.query(
    `DELETE FROM ${table}
     WHERE ctid = ANY (ARRAY(SELECT ctid FROM ${table} WHERE ${column} = $1 LIMIT $2))`,
    [userId, batchSize],
  );
  return rowCount !== 0;
}

/** Hides the user, and frees the e-mail and Google account for a new sign-up at once. */
export async function markUserDeleted(transaction: Queryable, userId: string): Promise<void> {
  await transaction.query(
    `UPDATE users
     SET deleted_at = now(), email = id || '@deleted.invalid', password_hash = NULL,
       google_subject = NULL
     WHERE id = $1`,
    [userId],
  );
}

export async function deleteUser(transaction: Queryable, userId: string): Promise<void> {
  await transaction.query('DELETE FROM users WHERE id = $1', [userId]);
}

export async function selectUserIdByHandle(
  queryable: Queryable,
  handle: string,
): Promise<string | undefined> {
  const { rows } = await queryable.query<{ id: string }>('SELECT id FROM users WHERE handle = $1', [
    handle,
  ]);
  return rows[0]?.id;
}

export async function updateSuspension(
  queryable: Queryable,
  userId: string,
  isSuspended: boolean,
): Promise<void> {
  await queryable.query(
    'UPDATE users SET suspended_at = CASE WHEN $2 THEN now() END WHERE id = $1',
    [userId, isSuspended],
  );
}

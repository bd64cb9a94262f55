import type { Queryable } from '../../infra/database/database';
import { PAGE_QUERY_LIMIT, type TimeCursor } from '../../infra/paging';

export async function insertLike(
  transaction: Queryable,
  userId: string,
  postId: string,
  createdAt: Date,
): Promise<void> {
  await transaction.query({
    name: 'insert_like',
    text: 'INSERT INTO likes (user_id, post_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    values: [userId, postId, createdAt],
  });
}

export async function deleteLike(
  queryable: Queryable,
  userId: string,
  postId: string,
): Promise<void> {
  await queryable.query('DELETE FROM likes WHERE user_id = $1 AND post_id = $2', [userId, postId]);
}

export async function insertSave(
  transaction: Queryable,
  userId: string,
  postId: string,
): Promise<void> {
  await transaction.query(
    'INSERT INTO saves (user_id, post_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [userId, postId],
  );
}

export async function deleteSave(
  queryable: Queryable,
  userId: string,
  postId: string,
): Promise<void> {
  await queryable.query('DELETE FROM saves WHERE user_id = $1 AND post_id = $2', [userId, postId]);
}

/** Returns post ids, most recently saved first. */
export async function selectSavedPostIds(
  queryable: Queryable,
  userId: string,
  cursor: TimeCursor,
): Promise<TimeCursor[]> {
  const { rows } = await queryable.query<TimeCursor>(
    `SELECT post_id AS id, created_at AS "createdAt" FROM saves
     WHERE user_id = $1 AND (created_at, post_id) < ($2, $3)
       AND is_user_visible($1, (SELECT author_id FROM posts WHERE id = post_id))
     ORDER BY created_at DESC, post_id DESC LIMIT $4`,
    [userId, cursor.createdAt, cursor.id, PAGE_QUERY_LIMIT],
  );
  return rows;
}

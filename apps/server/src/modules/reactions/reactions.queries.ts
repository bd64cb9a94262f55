import type { Queryable } from '../../infra/database/database';
import { PAGE_QUERY_LIMIT, type TimeCursor } from '../../infra/paging';

const SELECT_VISIBLE_POST = `SELECT author_id AS "authorId" FROM posts
  WHERE id = $2 AND status = 'published' AND is_user_visible($1, author_id)`;

export async function isPostVisible(
  queryable: Queryable,
  viewerId: string,
  postId: string,
): Promise<boolean> {
  const { rowCount } = await queryable.query(SELECT_VISIBLE_POST, [viewerId, postId]);
  return rowCount === 1;
}

/** Returns the author of a visible post, which cannot be deleted until transaction ends. */
export async function selectPostAuthorForKeyShare(
  transaction: Queryable,
  viewerId: string,
  postId: string,
): Promise<string | undefined> {
  const { rows } = await transaction.query<{ authorId: string }>({
    name: 'select_post_author_for_key_share',
    text: `${SELECT_VISIBLE_POST} FOR KEY SHARE`,
    values: [viewerId, postId],
  });
  return rows[0]?.authorId;
}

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

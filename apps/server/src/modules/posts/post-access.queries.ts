import type { Queryable } from '../../infra/database/database';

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

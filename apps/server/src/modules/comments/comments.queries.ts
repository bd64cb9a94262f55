import type { Comment } from '@riffcue/contracts';

import type { Queryable } from '../../infra/database/database';
import { PAGE_QUERY_LIMIT, type TimeCursor } from '../../infra/paging';

export type CommentRow = Omit<Comment, 'author'>;

export interface NewComment {
  postId: string;
  authorId: string;
  text: string;
  idempotencyKey: string | undefined;
}

interface CommentOwnership {
  authorId: string;
  postAuthorId: string;
  isVisible: boolean;
}

const COMMENT_COLUMNS = `id, post_id AS "postId", author_id AS "authorId", is_hidden AS deleted,
  CASE WHEN is_hidden THEN '' ELSE text END AS text, created_at AS "createdAt"`;

export async function selectComments(
  queryable: Queryable,
  viewerId: string,
  postId: string,
  cursor: TimeCursor,
): Promise<CommentRow[]> {
  const { rows } = await queryable.query<CommentRow>(
    `SELECT ${COMMENT_COLUMNS} FROM comments
     WHERE post_id = $2 AND (created_at, id) < ($3, $4) AND is_user_visible($1, author_id)
     ORDER BY created_at DESC, id DESC LIMIT $5`,
    [viewerId, postId, cursor.createdAt, cursor.id, PAGE_QUERY_LIMIT],
  );
  return rows;
}

/** Returns undefined when the author has used idempotencyKey before. */
export async function insertComment(
  transaction: Queryable,
  { postId, authorId, text, idempotencyKey }: NewComment,
  createdAt: Date,
): Promise<CommentRow | undefined> {
  const { rows } = await transaction.query<CommentRow>(
    `INSERT INTO comments (post_id, author_id, text, idempotency_key, created_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT DO NOTHING RETURNING ${COMMENT_COLUMNS}`,
    [postId, authorId, text, idempotencyKey, createdAt],
  );
  return rows[0];
}

/** Returns the comment that an identical earlier request created. */
export async function selectReplayedComment(
  transaction: Queryable,
  { postId, authorId, text, idempotencyKey }: NewComment,
): Promise<CommentRow | undefined> {
  const { rows } = await transaction.query<CommentRow>(
    `SELECT ${COMMENT_COLUMNS} FROM comments
     WHERE post_id = $1 AND author_id = $2 AND text = $3 AND idempotency_key = $4`,
    [postId, authorId, text, idempotencyKey],
  );
  return rows[0];
}

export async function selectCommentOwnership(
  queryable: Queryable,
  viewerId: string,
  commentId: string,
): Promise<CommentOwnership | undefined> {
  const { rows } = await queryable.query<CommentOwnership>(
    `SELECT comments.author_id AS "authorId", posts.author_id AS "postAuthorId",
       is_user_visible($1, comments.author_id) AND is_user_visible($1, posts.author_id) AS "isVisible"
     FROM comments JOIN posts ON posts.id = post_id WHERE comments.id = $2`,
    [viewerId, commentId],
  );
  return rows[0];
}

export async function deleteComment(queryable: Queryable, commentId: string): Promise<void> {
  await queryable.query('DELETE FROM comments WHERE id = $1', [commentId]);
}

export async function hideComment(queryable: Queryable, commentId: string): Promise<void> {
  await queryable.query('UPDATE comments SET is_hidden = true WHERE id = $1', [commentId]);
}

import type { ChordMark, CreatePostInput, Post, PostDetails } from '@riffcue/contracts';

import type { Queryable } from '../../infra/database/database';

interface NewPost extends CreatePostInput {
  id: string;
  authorId: string;
  uploadId: string;
  idempotencyKey: string | undefined;
}

export interface PostUploadIds {
  postId: string;
  uploadId: string;
}

export async function selectPostByIdempotencyKey(
  transaction: Queryable,
  authorId: string,
  idempotencyKey: string,
): Promise<PostUploadIds | undefined> {
  const { rows } = await transaction.query<PostUploadIds>(
    `SELECT id AS "postId", upload_id AS "uploadId" FROM posts
     WHERE author_id = $1 AND idempotency_key = $2`,
    [authorId, idempotencyKey],
  );
  return rows[0];
}

/** difficulty defaults to the author's skill level. */
export async function insertPost(transaction: Queryable, post: NewPost): Promise<void> {
  await transaction.query(
    `INSERT INTO posts (
       id, author_id, upload_id, idempotency_key, trim_start_ms, duration_ms, caption, category,
       instrument, tuning, capo_fret, tab_text, tab_sync_points, difficulty
     ) VALUES (
       $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13,
       coalesce($14, (SELECT skill_level FROM users WHERE id = $2))
     )`,
    [
      post.id,
      post.authorId,
      post.uploadId,
      post.idempotencyKey,
      post.trimStartMs,
      post.trimEndMs - post.trimStartMs,
      post.caption,
      post.category,
      post.instrument,
      post.tuning,
      post.capoFret ?? 0,
      post.tabText,
      JSON.stringify(post.tabSyncPoints ?? []),
      post.difficulty,
    ],
  );
}

export async function updatePostDetails(
  transaction: Queryable,
  post: Omit<PostDetails, 'gearIds'> & Pick<Post, 'id' | 'tabSyncPoints'>,
): Promise<void> {
  await transaction.query(
    `UPDATE posts SET caption = $2, category = $3, instrument = $4, tuning = $5, capo_fret = $6,
       difficulty = $7, tab_text = $8, tab_sync_points = $9
     WHERE id = $1`,
    [
      post.id,
      post.caption,
      post.category,
      post.instrument,
      post.tuning,
      post.capoFret,
      post.difficulty,
      post.tabText,
      JSON.stringify(post.tabSyncPoints),
    ],
  );
}

export async function replaceChordMarks(
  transaction: Queryable,
  postId: string,
  chordMarks: ChordMark[],
): Promise<void> {
  await transaction.query('DELETE FROM chord_marks WHERE post_id = $1', [postId]);
  await transaction.query(
    `INSERT INTO chord_marks (post_id, mark_index, at_ms, chord)
     SELECT $1, ordinal - 1, at_ms, chord
     FROM unnest($2::integer[], $3::text[]) WITH ORDINALITY AS marks (at_ms, chord, ordinal)`,
    [postId, chordMarks.map((mark) => mark.atMs), chordMarks.map((mark) => mark.chord)],
  );
}

/** Returns how many of gearIds were stored. An id that is not the author's gear is left out. */
export async function replacePostGear(
  transaction: Queryable,
  postId: string,
  gearIds: string[],
): Promise<number> {
  await transaction.query('DELETE FROM post_gear WHERE post_id = $1', [postId]);
  const { rowCount } = await transaction.query(
    `INSERT INTO post_gear (post_id, gear_id, sort_index)
     SELECT $1, id, ordinal - 1
     FROM unnest($2::uuid[]) WITH ORDINALITY AS selected (id, ordinal) JOIN gear_items USING (id)
     WHERE user_id = (SELECT author_id FROM posts WHERE posts.id = $1)`,
    [postId, gearIds],
  );
  return rowCount ?? 0;
}

export async function deletePostRow(transaction: Queryable, postId: string): Promise<void> {
  await transaction.query('DELETE FROM posts WHERE id = $1', [postId]);
}

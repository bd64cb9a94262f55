import type { Post, PostFailureCode, TrimRange } from '@riffcue/contracts';

import type { Queryable } from '../../infra/database/database';
import type { TranscodeResult } from '../../infra/media-processor';

export interface PostState
  extends Pick<Post, 'id' | 'authorId' | 'status' | 'failureCode'>, TrimRange {
  uploadId: string;
}

export interface PostMedia extends Omit<TranscodeResult, 'videoPath' | 'thumbnailPath'> {
  videoKey: string;
  thumbnailKey: string;
}

const SELECT_POST_STATE = `
  SELECT id, author_id AS "authorId", status, failure_code AS "failureCode", upload_id AS "uploadId",
    trim_start_ms AS "trimStartMs", trim_start_ms + duration_ms AS "trimEndMs"
  FROM posts`;

export async function selectPostState(
  queryable: Queryable,
  postId: string,
): Promise<PostState | undefined> {
  const { rows } = await queryable.query<PostState>(`${SELECT_POST_STATE} WHERE id = $1`, [postId]);
  return rows[0];
}

export async function lockPostState(
  transaction: Queryable,
  postId: string,
): Promise<PostState | undefined> {
  const { rows } = await transaction.query<PostState>(
    `${SELECT_POST_STATE} WHERE id = $1 FOR NO KEY UPDATE`,
    [postId],
  );
  return rows[0];
}

export async function lockPostStateByUpload(
  transaction: Queryable,
  uploadId: string,
): Promise<PostState | undefined> {
  const { rows } = await transaction.query<PostState>(
    `${SELECT_POST_STATE} WHERE upload_id = $1 FOR NO KEY UPDATE`,
    [uploadId],
  );
  return rows[0];
}

export async function markPostProcessing(transaction: Queryable, postId: string): Promise<void> {
  await transaction.query(
    `UPDATE posts SET status = 'processing', failure_code = NULL WHERE id = $1`,
    [postId],
  );
}

export async function markPostFailed(
  transaction: Queryable,
  postId: string,
  failureCode: PostFailureCode,
): Promise<void> {
  await transaction.query(`UPDATE posts SET status = 'failed', failure_code = $2 WHERE id = $1`, [
    postId,
    failureCode,
  ]);
}

export async function markPostPublished(
  transaction: Queryable,
  postId: string,
  media: PostMedia,
): Promise<void> {
  await transaction.query(
    `UPDATE posts SET status = 'published', published_at = now(), duration_ms = $2,
       video_key = $3, thumbnail_key = $4, thumbhash = $5, width_px = $6, height_px = $7,
       waveform_peaks = $8
     WHERE id = $1`,
    [
      postId,
      media.durationMs,
      media.videoKey,
      media.thumbnailKey,
      media.thumbhash,
      media.widthPx,
      media.heightPx,
      Buffer.from(media.waveformPeaks),
    ],
  );
}

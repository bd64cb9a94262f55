import type { Post } from '@riffcue/contracts';

import type { Queryable } from '../../infra/database/database';

type DerivedField = 'author' | 'gearIds' | 'videoUrl' | 'thumbnailUrl' | 'waveformPeaks';

export interface PostRow extends Omit<Post, DerivedField> {
  videoKey: string | null;
  thumbnailKey: string | null;
  waveformPeaks: Buffer | null;
}

/** Returns, in no order, the posts that are the viewer's own or are published by a visible user. */
export async function selectVisiblePosts(
  queryable: Queryable,
  viewerId: string,
  postIds: readonly string[],
): Promise<PostRow[]> {
  const { rows } = await queryable.query<PostRow>({
    name: 'select_visible_posts',
    text: `
      SELECT posts.id, author_id AS "authorId", status, failure_code AS "failureCode", caption,
        category, instrument, tuning, capo_fret AS "capoFret", difficulty, tab_text AS "tabText",
        tab_sync_points AS "tabSyncPoints", duration_ms AS "durationMs", video_key AS "videoKey",
        thumbnail_key AS "thumbnailKey", thumbhash, width_px AS "widthPx", height_px AS "heightPx",
        waveform_peaks AS "waveformPeaks", posts.created_at AS "createdAt",
        coalesce(stats.like_count, 0) AS "likeCount",
        coalesce(stats.comment_count, 0) AS "commentCount",
        (SELECT true FROM likes WHERE user_id = $1 AND post_id = posts.id) IS TRUE AS "isLiked",
        (SELECT true FROM saves WHERE user_id = $1 AND post_id = posts.id) IS TRUE AS "isSaved",
        to_json(ARRAY(
          SELECT json_build_object('atMs', at_ms, 'chord', chord)
          FROM chord_marks WHERE post_id = posts.id ORDER BY mark_index
        )) AS "chordMarks",
        to_json(ARRAY(
          SELECT json_build_object('id', gear_id, 'type', type, 'name', name)
          FROM post_gear JOIN gear_items ON gear_items.id = gear_id
          WHERE post_id = posts.id ORDER BY post_gear.sort_index
        )) AS "gearItems"
      FROM posts
      LEFT JOIN (SELECT post_id, like_count, comment_count FROM post_stats) AS stats
        ON stats.post_id = posts.id
      WHERE posts.id = ANY ($2::uuid[])
        AND (author_id = $1 OR (status = 'published' AND is_user_visible($1, author_id)))`,
    values: [viewerId, postIds],
  });
  return rows;
}

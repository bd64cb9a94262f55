import { SKILL_LEVELS } from '@riffcue/contracts';

import type { Queryable } from '../../infra/database/database';
import { PAGE_QUERY_LIMIT, type TimeCursor } from '../../infra/paging';

const SUGGESTED_USER_COUNT = 10;
/** Rows read from each source of suggestions. */
const CANDIDATE_COUNT = 200;

type FollowListType = 'followers' | 'following';

export interface FollowListFilter {
  listType: FollowListType;
  ownerId: string;
  searchText: string;
}

/** Orders a follow against a concurrent block, which would otherwise miss the uncommitted row. */
export async function lockUserPair(
  transaction: Queryable,
  firstId: string,
  secondId: string,
): Promise<void> {
  await transaction.query('SELECT lock_user_pair($1, $2)', [firstId, secondId]);
}

/** Returns false when the follow already exists. */
export async function insertFollow(
  queryable: Queryable,
  followerId: string,
  followeeId: string,
): Promise<boolean> {
  const { rowCount } = await queryable.query(
    'INSERT INTO follows (follower_id, followee_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [followerId, followeeId],
  );
  return rowCount === 1;
}

export async function deleteFollow(
  queryable: Queryable,
  followerId: string,
  followeeId: string,
): Promise<void> {
  await queryable.query('DELETE FROM follows WHERE follower_id = $1 AND followee_id = $2', [
    followerId,
    followeeId,
  ]);
}

/** Returns user ids, most recent follow first. */
export async function selectFollowList(
  queryable: Queryable,
  viewerId: string,
  { listType, ownerId, searchText }: FollowListFilter,
  cursor: TimeCursor,
): Promise<TimeCursor[]> {
  const [ownerColumn, itemColumn] =
    listType === 'followers' ? ['followee_id', 'follower_id'] : ['follower_id', 'followee_id'];
  // The planner overestimates the matches of a rare prefix and would probe the whole list in order.
  const materialization = searchText ? 'MATERIALIZED' : 'NOT MATERIALIZED';
  const { rows } = await queryable.query<TimeCursor>(
    `WITH matches AS ${materialization} (
       SELECT ${itemColumn} AS id, follows.created_at AS "createdAt"
       FROM follows LEFT JOIN users ON users.id = ${itemColumn}
       WHERE ${ownerColumn} = $2 AND (follows.created_at, ${itemColumn}) < ($3, $4)
         AND ($5 = '' OR search_document @@ build_search_query($5))
     )
     SELECT * FROM (SELECT * FROM matches ORDER BY "createdAt" DESC, id DESC OFFSET 0) AS sorted
     WHERE is_user_visible($1, id)
     LIMIT $6`,
    [viewerId, ownerId, cursor.createdAt, cursor.id, searchText, PAGE_QUERY_LIMIT],
  );
  return rows;
}

/**
 * Ranks the most followed authors and the newest users of the viewer's level by a shared
 * instrument, then by having posts, then by nearness in level.
 */
export async function selectSuggestedUserIds(
  queryable: Queryable,
  viewerId: string,
): Promise<string[]> {
  const { rows } = await queryable.query<{ id: string }>(
    `SELECT candidate.id
     FROM users AS viewer,
       LATERAL (
         (SELECT user_id FROM user_stats WHERE post_count > 0 ORDER BY follower_count DESC LIMIT $2)
         UNION
         (SELECT id FROM users WHERE skill_level = viewer.skill_level ORDER BY created_at DESC LIMIT $2)
       ) AS source,
       LATERAL (
         SELECT id, instruments, skill_level, post_count, follower_count
         FROM users JOIN user_stats ON user_stats.user_id = users.id
         WHERE id = source.user_id
         LIMIT 1
       ) AS candidate
     WHERE viewer.id = $1 AND candidate.id <> $1 AND is_user_visible($1, candidate.id)
       AND (post_count > 0 OR candidate.instruments && viewer.instruments)
       AND NOT EXISTS (SELECT FROM follows WHERE follower_id = $1 AND followee_id = candidate.id)
     ORDER BY candidate.instruments && viewer.instruments DESC, post_count > 0 DESC,
       abs(array_position($3::text[], candidate.skill_level) - array_position($3, viewer.skill_level)),
       follower_count DESC, candidate.id
     LIMIT $4`,
    [viewerId, CANDIDATE_COUNT, SKILL_LEVELS, SUGGESTED_USER_COUNT],
  );
  return rows.map((row) => row.id);
}

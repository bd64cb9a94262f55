import type { Queryable } from '../../infra/database/database';
import { PAGE_QUERY_LIMIT, type TimeCursor } from '../../infra/paging';

/**
 * Filters the newest posts of all users, reading at most one post per followee. This fills a page
 * early for a viewer who follows many active users. A shorter result may be incomplete.
 */
export async function scanFollowedPosts(
  queryable: Queryable,
  viewerId: string,
  cursor: TimeCursor,
): Promise<TimeCursor[]> {
  const { rows } = await queryable.query<TimeCursor>(
    `SELECT id, published_at AS "createdAt"
     FROM (
       SELECT id, author_id, published_at FROM posts
       WHERE (published_at, id) < ($2, $3)
       ORDER BY published_at DESC, id DESC
       LIMIT coalesce((SELECT following_count FROM user_stats WHERE user_id = $1), 0)
     ) AS recent
     WHERE (
       SELECT is_user_visible($1, followee_id) FROM follows
       WHERE follower_id = $1 AND followee_id = author_id
     )
     ORDER BY published_at DESC, id DESC
     LIMIT $4`,
    [viewerId, cursor.createdAt, cursor.id, PAGE_QUERY_LIMIT],
  );
  return rows;
}

/**
 * Probes each followee's newest post before cursor, then merges the posts of the leading authors.
 * No other author can have a post on the page.
 */
export async function mergeFollowedPosts(
  queryable: Queryable,
  viewerId: string,
  cursor: TimeCursor,
): Promise<TimeCursor[]> {
  const followeePosts = `
    SELECT id, published_at FROM posts
    WHERE author_id = followee_id AND (published_at, id) < ($2, $3)
    ORDER BY published_at DESC, id DESC`;
  const { rows } = await queryable.query<TimeCursor>(
    `WITH authors AS MATERIALIZED (
       SELECT followee_id FROM follows, LATERAL (${followeePosts} LIMIT 1) AS newest
       WHERE follower_id = $1
       ORDER BY published_at DESC, id DESC
     )
     SELECT id, published_at AS "createdAt"
     FROM (SELECT followee_id FROM authors WHERE is_user_visible($1, followee_id) LIMIT $4) AS leaders,
       LATERAL (${followeePosts} LIMIT $4) AS candidates
     ORDER BY published_at DESC, id DESC
     LIMIT $4`,
    [viewerId, cursor.createdAt, cursor.id, PAGE_QUERY_LIMIT],
  );
  return rows;
}

/** Includes unpublished posts when viewerId is authorId. */
export async function selectAuthorPosts(
  queryable: Queryable,
  viewerId: string,
  authorId: string,
  cursor: TimeCursor,
): Promise<TimeCursor[]> {
  const { rows } = await queryable.query<TimeCursor>(
    `SELECT id, created_at AS "createdAt" FROM posts
     WHERE author_id = $2 AND ($1 = $2 OR published_at IS NOT NULL) AND (created_at, id) < ($3, $4)
     ORDER BY created_at DESC, id DESC
     LIMIT $5`,
    [viewerId, authorId, cursor.createdAt, cursor.id, PAGE_QUERY_LIMIT],
  );
  return rows;
}

export async function isGearVisible(
  queryable: Queryable,
  viewerId: string,
  gearId: string,
): Promise<boolean> {
  const { rowCount } = await queryable.query(
    'SELECT FROM gear_items WHERE id = $2 AND is_user_visible($1, user_id)',
    [viewerId, gearId],
  );
  return rowCount === 1;
}

export async function selectGearPosts(
  queryable: Queryable,
  gearId: string,
  cursor: TimeCursor,
): Promise<TimeCursor[]> {
  const { rows } = await queryable.query<TimeCursor>(
    `SELECT id, published_at AS "createdAt" FROM post_gear JOIN posts ON posts.id = post_id
     WHERE gear_id = $1 AND (published_at, id) < ($2, $3)
       AND author_id = (SELECT user_id FROM gear_items WHERE id = $1)
     ORDER BY published_at DESC, id DESC
     LIMIT $4`,
    [gearId, cursor.createdAt, cursor.id, PAGE_QUERY_LIMIT],
  );
  return rows;
}

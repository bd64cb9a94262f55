import type { ExploreFilters } from '@riffcue/contracts';

import type { Queryable } from '../../infra/database/database';
import { PAGE_QUERY_LIMIT, type TimeCursor } from '../../infra/paging';
import type { SearchStrategy } from '../../infra/search-strategy';

interface PostSearch extends ExploreFilters {
  /** The chord symbols that `q` spells, or none when `q` is not a progression. */
  chords: string[];
}

const POST_QUERY = 'build_post_query($5, $6, build_filter_lexemes($7, $8, $9, $10, $11))';
const IS_MATCH = `(${POST_QUERY} IS NULL OR document @@ ${POST_QUERY})`;

const SORTED_MATCHES_BY_STRATEGY: Record<SearchStrategy, string> = {
  scan: `
    SELECT post_id, author_id, published_at FROM (
      SELECT * FROM post_search WHERE (published_at, post_id) < ($2, $3)
      ORDER BY published_at DESC, post_id DESC
      LIMIT 5000
    ) AS recent
    WHERE ${IS_MATCH}`,
  // MATERIALIZED keeps the planner from walking the whole time index instead.
  exhaustive: `
    WITH matches AS MATERIALIZED (
      SELECT post_id, author_id, published_at FROM post_search WHERE ${IS_MATCH}
    )
    SELECT * FROM matches WHERE (published_at, post_id) < ($2, $3)`,
};

export async function selectMatchingPosts(
  queryable: Queryable,
  viewerId: string,
  search: PostSearch,
  cursor: TimeCursor,
  strategy: SearchStrategy,
): Promise<TimeCursor[]> {
  const { rows } = await queryable.query<TimeCursor>(
    // OFFSET 0 keeps the visibility check above the sort, so it runs for one page of rows.
    `SELECT post_id AS id, published_at AS "createdAt"
     FROM (
       ${SORTED_MATCHES_BY_STRATEGY[strategy]} ORDER BY published_at DESC, post_id DESC OFFSET 0
     ) AS sorted
     WHERE is_user_visible($1, author_id)
     ORDER BY published_at DESC, post_id DESC
     LIMIT $4`,
    [
      viewerId,
      cursor.createdAt,
      cursor.id,
      PAGE_QUERY_LIMIT,
      search.q ?? '',
      search.chords,
      search.instrument,
      search.category,
      search.difficulty,
      search.tuning,
      search.hasTab,
    ],
  );
  return rows;
}

import type { Queryable } from '../../infra/database/database';
import { PAGE_QUERY_LIMIT } from '../../infra/paging';
import type { SearchStrategy } from '../../infra/search-strategy';

/** In result order. A user has only the first type that applies. */
export const MATCH_TYPES = ['exactHandle', 'name', 'gear'] as const;

interface UserSearchCursor {
  matchType: (typeof MATCH_TYPES)[number];
  handle: string;
}

export interface UserMatch extends UserSearchCursor {
  id: string;
}

const HAS_WORDS = 'search_document @@ build_search_query($2)';
const HAS_EXACT_HANDLE = `handle = lower(ltrim($2, '@'))`;

const CONDITION_BY_MATCH_TYPE: Record<UserSearchCursor['matchType'], string> = {
  exactHandle: HAS_EXACT_HANDLE,
  name: `${HAS_WORDS} AND NOT ${HAS_EXACT_HANDLE}`,
  gear: `id IN (SELECT user_id FROM gear_items WHERE ${HAS_WORDS} AND sort_index IS NOT NULL)
    AND NOT (${HAS_WORDS} OR ${HAS_EXACT_HANDLE})`,
};

const CANDIDATES_BY_STRATEGY: Record<SearchStrategy, string> = {
  scan: '(SELECT * FROM users WHERE handle > $3 ORDER BY handle LIMIT 500) AS users',
  exhaustive: 'users',
};

/** Returns the matches of cursor.matchType after cursor.handle, in handle order. */
export async function selectMatchingUsers(
  queryable: Queryable,
  viewerId: string,
  searchText: string,
  cursor: UserSearchCursor,
  strategy: SearchStrategy,
): Promise<UserMatch[]> {
  const { rows } = await queryable.query<UserMatch>(
    // MATERIALIZED keeps the planner from walking all handles in order for a rare prefix.
    // OFFSET 0 keeps the visibility check above the sort, so it runs for one page of rows.
    `WITH matches AS MATERIALIZED (
       SELECT id, handle FROM ${CANDIDATES_BY_STRATEGY[strategy]}
       WHERE ${CONDITION_BY_MATCH_TYPE[cursor.matchType]}
     )
     SELECT id, handle, $4::text AS "matchType"
     FROM (SELECT * FROM matches WHERE handle > $3 ORDER BY handle OFFSET 0) AS sorted
     WHERE is_user_visible($1, id)
     ORDER BY handle
     LIMIT $5`,
    [viewerId, searchText, cursor.handle, cursor.matchType, PAGE_QUERY_LIMIT],
  );
  return rows;
}

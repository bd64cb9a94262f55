import type { Queryable } from '../../infra/database/database';
import { PAGE_QUERY_LIMIT } from '../../infra/paging';

interface UserSearchCursor {
  /** 0 for the exact handle, 1 for a match in the handle or display name, 2 for a match in gear. */
  rank: number;
  sortKey: string;
}

const IS_MATCH = 'search_document @@ build_search_query($2)';
const IS_EXACT_HANDLE = `handle = lower(ltrim($2, '@'))`;

const MATCHES_BY_SOURCE = {
  names: `
    SELECT id, CASE WHEN ${IS_EXACT_HANDLE} THEN 0 ELSE 1 END, handle FROM users
    WHERE ${IS_EXACT_HANDLE} OR ${IS_MATCH}`,
  gear: `
    SELECT user_id, 2, user_id::text COLLATE "C" FROM (
      SELECT user_id FROM gear_items WHERE ${IS_MATCH} AND sort_index IS NOT NULL
      EXCEPT SELECT id FROM users WHERE ${IS_EXACT_HANDLE} OR ${IS_MATCH}
    ) AS owners`,
};

/** Returns matches after cursor in (rank, sortKey) order. */
export async function selectMatchingUsers(
  queryable: Queryable,
  viewerId: string,
  searchText: string,
  cursor: UserSearchCursor,
  source: keyof typeof MATCHES_BY_SOURCE,
): Promise<(UserSearchCursor & { id: string })[]> {
  const { rows } = await queryable.query<UserSearchCursor & { id: string }>(
    // MATERIALIZED keeps the planner from walking all handles in order for a rare prefix.
    // OFFSET 0 keeps the visibility check above the sort, so it runs for one page of rows.
    `WITH matches (id, rank, "sortKey") AS MATERIALIZED (${MATCHES_BY_SOURCE[source]})
     SELECT * FROM (
       SELECT * FROM matches WHERE (rank, "sortKey") > ($3, $4) ORDER BY rank, "sortKey" OFFSET 0
     ) AS sorted
     WHERE is_user_visible($1, id)
     ORDER BY rank, "sortKey"
     LIMIT $5`,
    [viewerId, searchText, cursor.rank, cursor.sortKey, PAGE_QUERY_LIMIT],
  );
  return rows;
}

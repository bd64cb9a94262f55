import type { Queryable } from '../../infra/database/database';
import { PAGE_QUERY_LIMIT } from '../../infra/paging';

export interface UserSearchCursor {
  /** 0 for the exact handle, 1 for a match in the handle or display name, 2 for a match in gear. */
  rank: number;
  handle: string;
}

/** Returns matches after cursor in (rank, handle) order. */
export async function selectMatchingUsers(
  database: Queryable,
  viewerId: string,
  searchText: string,
  exactHandle: string | undefined,
  cursor: UserSearchCursor,
): Promise<(UserSearchCursor & { id: string })[]> {
  const isNameMatch = 'search_document @@ build_search_query($2)';
  const conditionByRank = [
    'handle = $3',
    `handle <> $3 AND ${isNameMatch}`,
    `handle <> $3 AND NOT ${isNameMatch}
     AND id IN (SELECT user_id FROM gear_items WHERE ${isNameMatch} AND sort_index IS NOT NULL)`,
  ];
  const branches = conditionByRank.map(
    (condition, rank) => `(
      SELECT id, handle, ${rank} AS rank FROM users
      WHERE ${condition} AND ($4 < ${rank} OR $4 = ${rank} AND handle > $5) AND is_user_visible($1, id)
      ORDER BY handle LIMIT $6
    )`,
  );
  const { rows } = await database.query<UserSearchCursor & { id: string }>(
    `${branches.join(' UNION ALL ')} ORDER BY rank, handle LIMIT $6`,
    [viewerId, searchText, exactHandle ?? '', cursor.rank, cursor.handle, PAGE_QUERY_LIMIT],
  );
  return rows;
}

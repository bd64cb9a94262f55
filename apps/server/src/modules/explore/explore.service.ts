import type { ExploreFilters, Page, Post, UserSummary } from '@riffcue/contracts';
import { parseProgression } from '@riffcue/music';
import { z } from 'zod';

import { selectMatchingPosts } from './post-search.queries';
import { MATCH_TYPES, selectMatchingUsers, type UserMatch } from './user-search.queries';
import type { ServerContext } from '../../infra/context';
import {
  buildIdPage,
  buildPage,
  decodeCursor,
  decodeTimeCursor,
  PAGE_QUERY_LIMIT,
} from '../../infra/paging';
import { searchRows, type SearchStrategy } from '../../infra/search-strategy';
import { loadPostPage } from '../posts';
import { loadUserPage } from '../users';

const userSearchCursorSchema = z.object({
  matchType: z.enum(MATCH_TYPES),
  handle: z.string().regex(/^[\w.-]+$/),
});

/** Returns the chords of searchText when it consists of chords alone. */
function parseSearchChords(searchText: string): string[] {
  const { chords, invalidTokens } = parseProgression(searchText);
  return invalidTokens.length === 0 ? [...new Set(chords)] : [];
}

export async function explorePosts(
  context: ServerContext,
  viewerId: string,
  filters: ExploreFilters,
  cursor: string | undefined,
): Promise<Page<Post>> {
  const { read } = context.database;
  const search = { ...filters, chords: parseSearchChords(filters.q ?? '') };
  const timeCursor = decodeTimeCursor(cursor);
  const rows = await searchRows((strategy) =>
    selectMatchingPosts(read, viewerId, search, timeCursor, strategy),
  );
  return loadPostPage(context, viewerId, buildIdPage(rows));
}

export async function searchUsers(
  context: ServerContext,
  viewerId: string,
  searchText: string,
  cursor: string | undefined,
): Promise<Page<UserSummary>> {
  const { read } = context.database;
  const start = decodeCursor(cursor, userSearchCursorSchema);
  const rows: UserMatch[] = [];
  for (const matchType of MATCH_TYPES.slice(start && MATCH_TYPES.indexOf(start.matchType))) {
    const position = matchType === start?.matchType ? start : { matchType, handle: '' };
    const selectRows = (strategy: SearchStrategy): Promise<UserMatch[]> =>
      selectMatchingUsers(read, viewerId, searchText, position, strategy);
    const matches =
      matchType === 'exactHandle' ? await selectRows('exhaustive') : await searchRows(selectRows);
    rows.push(...matches);
    if (rows.length >= PAGE_QUERY_LIMIT) break;
  }
  const idPage = buildPage(
    rows,
    (row) => row.id,
    ({ matchType, handle }) => ({ matchType, handle }),
  );
  return loadUserPage(context, viewerId, idPage);
}

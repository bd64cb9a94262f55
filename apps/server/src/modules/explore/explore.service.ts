import type { ExploreFilters, Page, Post, UserSummary } from '@riffcue/contracts';
import { parseProgression } from '@riffcue/music';
import { z } from 'zod';

import { selectMatchingPosts } from './post-search.queries';
import { selectMatchingUsers } from './user-search.queries';
import type { ServerContext } from '../../infra/context';
import {
  buildIdPage,
  buildPage,
  decodeCursor,
  decodeTimeCursor,
  PAGE_QUERY_LIMIT,
} from '../../infra/paging';
import { loadPostPage } from '../posts';
import { loadUserPage } from '../users';

const userSearchCursorSchema = z.object({
  rank: z.literal([0, 1, 2]),
  sortKey: z.string().regex(/^[\w.-]+$/),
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
  const recentRows = await selectMatchingPosts(read, viewerId, search, timeCursor, 'recent');
  const rows =
    recentRows.length === PAGE_QUERY_LIMIT
      ? recentRows
      : await selectMatchingPosts(read, viewerId, search, timeCursor, 'exhaustive');
  return loadPostPage(context, viewerId, buildIdPage(rows));
}

export async function searchUsers(
  context: ServerContext,
  viewerId: string,
  searchText: string,
  cursor: string | undefined,
): Promise<Page<UserSummary>> {
  const { read } = context.database;
  const position = decodeCursor(cursor, userSearchCursorSchema) ?? { rank: 0, sortKey: '' };
  const rows = await selectMatchingUsers(read, viewerId, searchText, position, 'names');
  if (rows.length < PAGE_QUERY_LIMIT) {
    rows.push(...(await selectMatchingUsers(read, viewerId, searchText, position, 'gear')));
  }
  const idPage = buildPage(
    rows,
    (row) => row.id,
    ({ rank, sortKey }) => ({ rank, sortKey }),
  );
  return loadUserPage(context, viewerId, idPage);
}

import { randomUUID } from 'node:crypto';

import type { Page, Post } from '@riffcue/contracts';

import { decodeDiscoverCursor, type DiscoverCursor, encodeDiscoverCursor } from './discover-cursor';
import {
  extendSnapshot,
  insertSnapshot,
  selectSnapshotEntries,
  selectTopPostIds,
} from './discover.queries';
import type { ServerContext } from '../../infra/context';
import { PAGE_SIZE } from '../../infra/paging';
import { loadPostPage } from '../posts';

/** Writes nothing: the cursor carries the page's ids, and the second page stores the snapshot. */
async function readFirstPage({ database }: ServerContext, viewerId: string): Promise<Page<string>> {
  const postIds = await selectTopPostIds(database.read, viewerId);
  const items = postIds.slice(0, PAGE_SIZE);
  const cursor = { snapshotId: randomUUID(), offset: PAGE_SIZE, seedPostIds: items };
  return { items, nextCursor: postIds.length > PAGE_SIZE ? encodeDiscoverCursor(cursor) : null };
}

/**
 * Scores change between requests, so later pages follow a stored order. The snapshot only grows and
 * never holds a post twice. An expired snapshot ends the list.
 */
async function readSnapshotPage(
  { database }: ServerContext,
  viewerId: string,
  cursor: DiscoverCursor,
): Promise<Page<string>> {
  let entries = await selectSnapshotEntries(database.read, viewerId, cursor);
  if (entries.length <= PAGE_SIZE) {
    if (cursor.seedPostIds.length > 0) await insertSnapshot(database.write, viewerId, cursor);
    await extendSnapshot(database.write, viewerId, cursor.snapshotId);
    entries = await selectSnapshotEntries(database.read, viewerId, cursor);
  }
  const nextEntry = entries[PAGE_SIZE];
  return {
    items: entries.slice(0, PAGE_SIZE).map((entry) => entry.id),
    nextCursor: nextEntry
      ? encodeDiscoverCursor({ ...cursor, offset: nextEntry.entryNumber - 1, seedPostIds: [] })
      : null,
  };
}

export async function listDiscoverFeed(
  context: ServerContext,
  viewerId: string,
  cursor: string | undefined,
): Promise<Page<Post>> {
  const idPage = cursor
    ? await readSnapshotPage(context, viewerId, decodeDiscoverCursor(cursor))
    : await readFirstPage(context, viewerId);
  return loadPostPage(context, viewerId, idPage);
}

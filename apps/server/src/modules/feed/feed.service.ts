import type { Page, Post } from '@riffcue/contracts';

import {
  isGearVisible,
  mergeFollowedPosts,
  scanFollowedPosts,
  selectAuthorPosts,
  selectGearPosts,
} from './feed.queries';
import { createNotFoundError } from '../../infra/api-error';
import type { ServerContext } from '../../infra/context';
import { buildIdPage, decodeTimeCursor } from '../../infra/paging';
import { searchRows } from '../../infra/search-strategy';
import { loadPostPage } from '../posts';
import { assertUserVisible } from '../users';

export async function listFollowingFeed(
  context: ServerContext,
  viewerId: string,
  cursor: string | undefined,
): Promise<Page<Post>> {
  const { read } = context.database;
  const timeCursor = decodeTimeCursor(cursor);
  const queryByStrategy = { scan: scanFollowedPosts, exhaustive: mergeFollowedPosts };
  const rows = await searchRows((strategy) =>
    queryByStrategy[strategy](read, viewerId, timeCursor),
  );
  return loadPostPage(context, viewerId, buildIdPage(rows));
}

export async function listUserPosts(
  context: ServerContext,
  viewerId: string,
  authorId: string,
  cursor: string | undefined,
): Promise<Page<Post>> {
  const { read } = context.database;
  await assertUserVisible(read, viewerId, authorId);
  const rows = await selectAuthorPosts(read, viewerId, authorId, decodeTimeCursor(cursor));
  return loadPostPage(context, viewerId, buildIdPage(rows));
}

export async function listGearPosts(
  context: ServerContext,
  viewerId: string,
  gearId: string,
  cursor: string | undefined,
): Promise<Page<Post>> {
  const { read } = context.database;
  if (!(await isGearVisible(read, viewerId, gearId))) {
    throw createNotFoundError('Gear item', gearId);
  }
  const rows = await selectGearPosts(read, gearId, decodeTimeCursor(cursor));
  return loadPostPage(context, viewerId, buildIdPage(rows));
}

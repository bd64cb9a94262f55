import type { Page, UserSummary } from '@riffcue/contracts';

import {
  type FollowListFilter,
  insertFollow,
  lockUserPair,
  selectFollowList,
  selectSuggestedUserIds,
} from './follows.queries';
import { createValidationError } from '../../infra/api-error';
import type { ServerContext } from '../../infra/context';
import { buildIdPage, decodeTimeCursor } from '../../infra/paging';
import { createNotification } from '../notifications';
import { assertUserVisible, loadUserPage } from '../users';

export async function followUser(
  context: ServerContext,
  followerId: string,
  followeeId: string,
): Promise<void> {
  if (followerId === followeeId) throw createValidationError({ id: 'You can’t follow yourself' });
  await context.database.runTransaction(async (transaction) => {
    await lockUserPair(transaction, followerId, followeeId);
    await assertUserVisible(transaction, followerId, followeeId);
    if (await insertFollow(transaction, followerId, followeeId)) {
      await createNotification(transaction, {
        type: 'follow',
        userId: followeeId,
        actorId: followerId,
      });
    }
  });
}

export async function listFollows(
  context: ServerContext,
  viewerId: string,
  filter: FollowListFilter,
  cursor: string | undefined,
): Promise<Page<UserSummary>> {
  const { read } = context.database;
  await assertUserVisible(read, viewerId, filter.ownerId);
  const rows = await selectFollowList(read, viewerId, filter, decodeTimeCursor(cursor));
  return loadUserPage(context, viewerId, buildIdPage(rows));
}

export async function listSuggestedUsers(
  context: ServerContext,
  viewerId: string,
): Promise<Page<UserSummary>> {
  const items = await selectSuggestedUserIds(context.database.read, viewerId);
  return loadUserPage(context, viewerId, { items, nextCursor: null });
}

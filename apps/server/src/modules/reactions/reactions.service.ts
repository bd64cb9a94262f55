import type { Page, Post } from '@riffcue/contracts';

import {
  deleteLike,
  deleteSave,
  insertLike,
  insertSave,
  selectSavedPostIds,
} from './reactions.queries';
import type { ServerContext } from '../../infra/context';
import { buildIdPage, decodeTimeCursor } from '../../infra/paging';
import { createNotification } from '../notifications';
import { assertPostVisible, loadPostPage, lockVisiblePost } from '../posts';

export function likePost(
  { clock, database }: ServerContext,
  userId: string,
  postId: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const authorId = await lockVisiblePost(transaction, userId, postId);
    await createNotification(transaction, {
      type: 'like',
      userId: authorId,
      actorId: userId,
      postId,
    });
    // Last, because its trigger locks the post's counter row until the commit.
    await insertLike(transaction, userId, postId, clock.now());
  });
}

export async function unlikePost(
  { database }: ServerContext,
  userId: string,
  postId: string,
): Promise<void> {
  await assertPostVisible(database.write, userId, postId);
  await deleteLike(database.write, userId, postId);
}

export function savePost(
  { database }: ServerContext,
  userId: string,
  postId: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await lockVisiblePost(transaction, userId, postId);
    await insertSave(transaction, userId, postId);
  });
}

export async function unsavePost(
  { database }: ServerContext,
  userId: string,
  postId: string,
): Promise<void> {
  await assertPostVisible(database.write, userId, postId);
  await deleteSave(database.write, userId, postId);
}

export async function listSavedPosts(
  context: ServerContext,
  userId: string,
  cursor: string | undefined,
): Promise<Page<Post>> {
  const rows = await selectSavedPostIds(context.database.read, userId, decodeTimeCursor(cursor));
  return loadPostPage(context, userId, buildIdPage(rows));
}

import { isPostVisible, selectPostAuthorForKeyShare } from './post-access.queries';
import { createNotFoundError } from '../../infra/api-error';
import type { Queryable } from '../../infra/database/database';

/** Throws `not_found` unless postId is published and viewerId may see its author. */
export async function assertPostVisible(
  queryable: Queryable,
  viewerId: string,
  postId: string,
): Promise<void> {
  if (!(await isPostVisible(queryable, viewerId, postId)))
    throw createNotFoundError('Post', postId);
}

/** Checks as assertPostVisible does, defers the post's deletion, and returns its author's id. */
export async function lockVisiblePost(
  transaction: Queryable,
  viewerId: string,
  postId: string,
): Promise<string> {
  const authorId = await selectPostAuthorForKeyShare(transaction, viewerId, postId);
  if (!authorId) throw createNotFoundError('Post', postId);
  return authorId;
}

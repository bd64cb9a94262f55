import type { Comment, Page } from '@riffcue/contracts';

import {
  type CommentRow,
  deleteComment,
  selectCommentOwnership,
  selectReplayedComment,
  hideComment,
  insertComment,
  type NewComment,
  selectComments,
} from './comments.queries';
import { ApiError, createNotFoundError } from '../../infra/api-error';
import type { ServerContext } from '../../infra/context';
import { buildTimePage, decodeTimeCursor } from '../../infra/paging';
import { createNotification, deleteCommentNotification } from '../notifications';
import { assertPostVisible, lockVisiblePost } from '../posts';
import { joinUserSummaries } from '../users';

function attachAuthors(
  context: ServerContext,
  viewerId: string,
  rows: CommentRow[],
): Promise<Comment[]> {
  return joinUserSummaries(
    context,
    viewerId,
    rows,
    (row) => row.authorId,
    (row, author) => ({ ...row, author }),
  );
}

/** Returns a page of a post's comments, newest first. */
export async function listComments(
  context: ServerContext,
  viewerId: string,
  postId: string,
  cursor: string | undefined,
): Promise<Page<Comment>> {
  const { database } = context;
  await assertPostVisible(database.read, viewerId, postId);
  const rows = await selectComments(database.read, viewerId, postId, decodeTimeCursor(cursor));
  const page = buildTimePage(rows);
  return { ...page, items: await attachAuthors(context, viewerId, page.items) };
}

export async function createComment(context: ServerContext, input: NewComment): Promise<Comment> {
  const { authorId, postId } = input;
  const row = await context.database.runTransaction(async (transaction) => {
    const postAuthorId = await lockVisiblePost(transaction, authorId, postId);
    const insertedRow = await insertComment(transaction, input, context.clock.now());
    if (!insertedRow) return selectReplayedComment(transaction, input);
    await createNotification(transaction, {
      type: 'comment',
      userId: postAuthorId,
      actorId: authorId,
      postId,
      commentId: insertedRow.id,
    });
    return insertedRow;
  });
  if (!row) throw new ApiError('invalid_state', 'idempotencyKey belongs to a different comment');

  const [comment] = await attachAuthors(context, authorId, [row]);
  if (!comment) throw createNotFoundError('User', authorId);
  return comment;
}

/** Deletes the comment for its author, and hides its text for the author of its post. */
export function removeComment(
  { database }: ServerContext,
  userId: string,
  commentId: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const ownership = await selectCommentOwnership(transaction, userId, commentId);
    if (ownership?.authorId === userId) {
      await deleteComment(transaction, commentId);
    } else if (ownership?.postAuthorId === userId) {
      await hideComment(transaction, commentId);
      await deleteCommentNotification(transaction, commentId);
    } else if (ownership?.isVisible) {
      throw new ApiError('forbidden', `User ${userId} wrote neither the comment nor its post`);
    } else {
      throw createNotFoundError('Comment', commentId);
    }
  });
}

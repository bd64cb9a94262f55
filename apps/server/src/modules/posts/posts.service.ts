import { randomUUID } from 'node:crypto';

import {
  type CreatePostInput,
  findTimelineErrors,
  getTuningError,
  type Post,
  resolveStoredTuning,
  type UpdatePostInput,
} from '@riffcue/contracts';

import { createNotFoundError, createValidationError } from '../../infra/api-error';
import type { ServerContext } from '../../infra/context';
import type { Queryable } from '../../infra/database/database';
import { acquireTransactionLock } from '../../infra/database/database.queries';
import { enqueueStorageDeletion, getPostPrefix } from '../../infra/storage';
import {
  createUpload,
  getUploadUrl,
  lockUnattachedUpload,
  postponeUploadExpiry,
  releaseUpload,
  type UploadRow,
} from '../uploads';
import { loadPost } from './post-loader';
import { type PostRow, selectVisiblePosts } from './post-loader.queries';
import { lockOwnPost, retryProcessing, startProcessing } from './post-state';
import {
  deletePostRow,
  insertPost,
  type PostUploadIds,
  replaceChordMarks,
  replacePostGear,
  selectPostByIdempotencyKey,
  updatePostDetails,
} from './posts.queries';

function normalizeDetails<
  Details extends Pick<CreatePostInput, 'instrument' | 'tuning' | 'tabText'>,
>(details: Details): Details {
  return {
    ...details,
    tuning: resolveStoredTuning(details.instrument, details.tuning),
    tabText: details.tabText?.trim() ? details.tabText : null,
  };
}

/** Replaces each list that is given, and leaves the other as it is. */
async function savePostLists(
  transaction: Queryable,
  postId: string,
  { chordMarks, gearIds }: UpdatePostInput,
): Promise<void> {
  if (chordMarks) await replaceChordMarks(transaction, postId, chordMarks);
  if (gearIds && (await replacePostGear(transaction, postId, gearIds)) < gearIds.length) {
    throw createValidationError({ gearIds: 'Pick gear from your own profile' });
  }
}

async function resolveUpload(
  context: ServerContext,
  transaction: Queryable,
  authorId: string,
  { uploadId, fileSizeBytes }: CreatePostInput,
): Promise<UploadRow> {
  if (!uploadId) return createUpload(context, transaction, authorId, fileSizeBytes);
  const upload = await lockUnattachedUpload(transaction, authorId, uploadId);
  if (upload.fileSizeBytes !== fileSizeBytes) {
    throw createValidationError({ fileSizeBytes: 'This is not the video that was uploaded' });
  }
  await postponeUploadExpiry(context, transaction, uploadId);
  return upload;
}

/** A repeated idempotencyKey returns the post that it created, in that post's current state. */
export async function createPost(
  context: ServerContext,
  authorId: string,
  input: CreatePostInput,
  idempotencyKey: string | undefined,
): Promise<{ post: Post; uploadUrl: string }> {
  async function findOrInsertPost(transaction: Queryable): Promise<PostUploadIds> {
    if (idempotencyKey) {
      await acquireTransactionLock(transaction, `create_post:${authorId}:${idempotencyKey}`);
      const existingIds = await selectPostByIdempotencyKey(transaction, authorId, idempotencyKey);
      if (existingIds) return existingIds;
    }
    const upload = await resolveUpload(context, transaction, authorId, input);
    const post = { ...input, id: randomUUID(), authorId, uploadId: upload.id, idempotencyKey };
    await insertPost(transaction, normalizeDetails(post));
    await savePostLists(transaction, post.id, input);
    if (upload.isComplete) await startProcessing(transaction, post);
    return { postId: post.id, uploadId: upload.id };
  }

  const { postId, uploadId } = await context.database.runTransaction(findOrInsertPost);
  return {
    post: await loadPost(context, authorId, postId),
    uploadUrl: getUploadUrl(context, uploadId),
  };
}

function validateChanges(storedPost: PostRow, changes: UpdatePostInput): void {
  const post = { ...storedPost, ...changes };
  const tuningError = getTuningError(post.instrument, post.tuning);
  // Sync points index the tab's events, so they do not carry over to a different text.
  const hasStaleSyncPoints =
    post.tabText !== storedPost.tabText && post.tabSyncPoints.length > 0 && !changes.tabSyncPoints;
  const messageByField = {
    ...findTimelineErrors(post, post.durationMs),
    ...(tuningError && { tuning: tuningError }),
    ...(hasStaleSyncPoints && { tabSyncPoints: 'Sync the tab again after changing it' }),
  };
  if (Object.keys(messageByField).length > 0) throw createValidationError(messageByField);
}

export async function updatePost(
  context: ServerContext,
  userId: string,
  postId: string,
  changes: UpdatePostInput,
): Promise<Post> {
  await context.database.runTransaction(async (transaction) => {
    await lockOwnPost(transaction, userId, postId);
    const [storedPost] = await selectVisiblePosts(transaction, userId, [postId]);
    if (!storedPost) throw createNotFoundError('Post', postId);
    validateChanges(storedPost, changes);
    await updatePostDetails(transaction, normalizeDetails({ ...storedPost, ...changes }));
    await savePostLists(transaction, postId, changes);
  });
  return loadPost(context, userId, postId);
}

export async function retryPost(
  context: ServerContext,
  userId: string,
  postId: string,
): Promise<Post> {
  await retryProcessing(context, userId, postId);
  return loadPost(context, userId, postId);
}

/** Deletes the post and its files. Foreign keys delete every row that refers to it. */
export async function removePost(
  transaction: Queryable,
  authorId: string,
  postId: string,
): Promise<void> {
  const { upload } = await lockOwnPost(transaction, authorId, postId);
  await deletePostRow(transaction, postId);
  await enqueueStorageDeletion(transaction, getPostPrefix(authorId, postId));
  if (upload) await releaseUpload(transaction, upload);
}

/** Resolves to the post as it was before deletion. */
export async function deletePost(
  context: ServerContext,
  userId: string,
  postId: string,
): Promise<Post> {
  const post = await loadPost(context, userId, postId);
  await context.database.runTransaction((transaction) => removePost(transaction, userId, postId));
  return post;
}

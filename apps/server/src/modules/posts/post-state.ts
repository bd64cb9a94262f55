/**
 * Every change of a post's status:
 *
 *   uploading  → processing   the upload completes
 *   processing → published    the video and thumbnail are stored
 *   processing → failed       the file is invalid, or every attempt fails
 *   failed     → processing   the author retries after processing_failed
 *   uploading  → failed       the upload expires, which also ends the retries of a failed post
 */
import { idSchema, type PostFailureCode } from '@riffcue/contracts';
import { z } from 'zod';

import { ApiError, createNotFoundError } from '../../infra/api-error';
import type { ServerContext } from '../../infra/context';
import type { Queryable } from '../../infra/database/database';
import { defineJob, enqueueJob } from '../../infra/jobs/job';
import {
  lockUpload,
  postponeUploadExpiry,
  releaseUpload,
  type UploadListener,
  type UploadRow,
} from '../uploads';
import { selectVisiblePosts } from './post-loader.queries';
import {
  lockPostState,
  lockPostStateByUpload,
  markPostFailed,
  markPostProcessing,
  markPostPublished,
  type PostMedia,
  type PostState,
  selectPostState,
} from './post-state.queries';
import { shortenTimeline } from './post-timeline';

export const transcodePostJob = defineJob(
  'transcode_post',
  z.object({ postId: idSchema, authorId: idSchema }),
);

interface LockedPost extends PostState {
  upload: UploadRow | undefined;
}

/** Locks the post's upload and then the post, the order in which a completing upload locks them. */
async function lockPost(transaction: Queryable, postId: string): Promise<LockedPost | undefined> {
  const unlockedPost = await selectPostState(transaction, postId);
  const upload = unlockedPost && (await lockUpload(transaction, unlockedPost.uploadId));
  const post = await lockPostState(transaction, postId);
  return post && { ...post, upload };
}

/** Throws forbidden for another user's post, or not_found when userId may not see it. */
export async function lockOwnPost(
  transaction: Queryable,
  userId: string,
  postId: string,
): Promise<LockedPost> {
  const post = await lockPost(transaction, postId);
  if (post?.authorId === userId) return post;
  const [visiblePost] = await selectVisiblePosts(transaction, userId, [postId]);
  if (!visiblePost) throw createNotFoundError('Post', postId);
  throw new ApiError('forbidden', `Post ${postId} belongs to another user`);
}

export async function startProcessing(
  transaction: Queryable,
  { id, authorId }: Pick<PostState, 'id' | 'authorId'>,
): Promise<void> {
  await markPostProcessing(transaction, id);
  await enqueueJob(transaction, transcodePostJob, { postId: id, authorId });
}

/** Does nothing unless the post is processing. */
export function publishPost(
  { database }: ServerContext,
  postId: string,
  media: PostMedia,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const post = await lockPost(transaction, postId);
    if (post?.status !== 'processing') return;
    await shortenTimeline(transaction, post, media.durationMs);
    await markPostPublished(transaction, postId, media);
    if (post.upload) await releaseUpload(transaction, post.upload);
  });
}

/** Does nothing unless the post is processing. The original is kept only when a retry can use it. */
export function failProcessing(
  { database }: ServerContext,
  postId: string,
  failureCode: PostFailureCode,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const post = await lockPost(transaction, postId);
    if (post?.status !== 'processing') return;
    await markPostFailed(transaction, postId, failureCode);
    if (post.upload && failureCode !== 'processing_failed')
      await releaseUpload(transaction, post.upload);
  });
}

/** A repeated request finds the post processing or published, and changes nothing. */
export function retryProcessing(
  context: ServerContext,
  userId: string,
  postId: string,
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const post = await lockOwnPost(transaction, userId, postId);
    if (post.status === 'processing' || post.status === 'published') return;
    if (post.failureCode !== 'processing_failed') {
      const message = `Post ${postId} cannot be retried: it is ${post.failureCode ?? post.status}`;
      throw new ApiError('invalid_state', message);
    }
    await postponeUploadExpiry(context, transaction, post.uploadId);
    await startProcessing(transaction, post);
  });
}

export const postUploadListener: UploadListener = {
  async onUploadCompleted(transaction, upload) {
    const post = await lockPostStateByUpload(transaction, upload.id);
    if (post) await startProcessing(transaction, post);
  },
  async onUploadExpired(transaction, upload) {
    const post = await lockPostStateByUpload(transaction, upload.id);
    if (post) await markPostFailed(transaction, post.id, 'upload_expired');
  },
};

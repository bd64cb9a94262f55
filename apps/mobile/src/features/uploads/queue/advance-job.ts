import type { Post } from '@riffcue/contracts';

import { callApi, getQueryKey, hasErrorCode, invalidateEndpoints, queryClient } from '@/api';
import { buildPostInput } from '@/features/drafts';
import { removeCachedPost, updateCachedPost } from '@/features/posts';

import { releaseVideo } from './release-video';
import { transferVideo } from '../api/tus-client';
import { deleteDraftUpload } from '../api/upload-draft-video';
import { getPostFailure } from '../model/upload-failures';
import { createUploadJob, type UploadJob } from '../model/upload-job';
import {
  removeJob,
  saveJobs,
  setJobProgress,
  setPublishedPost,
  useUploadStore,
} from '../store/upload-store';

type PostReference = NonNullable<UploadJob['post']>;

/** Resolves to null instead of rejecting with `not_found`. */
async function allowNotFound<Result>(request: Promise<Result>): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
}

async function createPost(job: UploadJob, signal: AbortSignal): Promise<PostReference> {
  const { post, uploadUrl } = await callApi(
    'createPost',
    { body: buildPostInput(job.draft) },
    { idempotencyKey: job.id, signal },
  );
  void invalidateEndpoints('listUserPosts');
  return { id: post.id, uploadUrl };
}

export async function completeJob(job: UploadJob): Promise<void> {
  await removeJob(job.id);
  await releaseVideo(job.draft.video);
  void invalidateEndpoints('listUserPosts', 'getUser', 'getCurrentUser');
}

function detachUpload(job: UploadJob): UploadJob {
  return { ...job, draft: { ...job.draft, upload: null } };
}

/** Replaces a job whose upload has expired with one that sends the same draft from the start. */
function restartJob(job: UploadJob): Promise<void> {
  return saveJobs(
    { ...job, state: { status: 'discarded' } },
    createUploadJob(detachUpload(job).draft),
  );
}

async function deleteJobPost(job: UploadJob, signal: AbortSignal): Promise<void> {
  // After a lost response, repeating the idempotent request is the only way to learn the id.
  // It omits uploadId, since a new post with a complete upload would be published.
  const { id } = job.post ?? (await createPost(detachUpload(job), signal));
  await callApi('deletePost', { params: { id } }, { signal });
  if (!job.post) deleteDraftUpload(job.draft);
  removeCachedPost(queryClient, id);
  if (useUploadStore.getState().publishedPost?.id === id) setPublishedPost(null);
  await completeJob(job);
}

function markJobProcessing(job: UploadJob, postId: string): Promise<void> {
  updateCachedPost(queryClient, postId, () => ({ status: 'processing', failureCode: null }));
  return saveJobs({ ...job, state: { status: 'processing' } });
}

async function applyPostStatus(
  job: UploadJob,
  post: Post,
  uploadUrl: string,
  signal: AbortSignal,
): Promise<void> {
  switch (post.status) {
    case 'uploading': {
      const onProgress = (progress: number): void => setJobProgress(job.id, progress);
      const result = await allowNotFound(
        transferVideo(job.draft.video, uploadUrl, { signal, onProgress }),
      );
      if (result !== null) return markJobProcessing(job, post.id);
      // The upload is gone because it expired, or because the user deleted the post.
      const response = await allowNotFound(
        callApi('getPost', { params: { id: post.id } }, { signal }),
      );
      return response ? restartJob(job) : completeJob(job);
    }
    case 'processing':
      if (job.state.status === 'processing') return;
      return markJobProcessing(job, post.id);
    case 'published':
      setPublishedPost(post);
      return completeJob(job);
    case 'failed': {
      if (post.failureCode === 'upload_expired') return restartJob(job);
      if (job.state.status === 'retrying') {
        await callApi('retryPost', { params: { id: post.id } }, { signal });
        return markJobProcessing(job, post.id);
      }
      void invalidateEndpoints('listUserPosts');
      const failure = getPostFailure(post.failureCode ?? 'processing_failed');
      return saveJobs({ ...job, state: { status: 'failed', failure } });
    }
  }
}

/** Takes job one step further. The server's state decides the step, so each one can be repeated. */
export async function advanceJob(job: UploadJob, signal: AbortSignal): Promise<void> {
  if (job.state.status === 'discarded') return deleteJobPost(job, signal);
  if (job.state.status === 'queued') return saveJobs({ ...job, state: { status: 'uploading' } });
  if (!job.post) {
    const creation = createPost(job, signal);
    const post = await (job.draft.upload ? allowNotFound(creation) : creation);
    // post is null when the private upload of the draft has expired.
    return saveJobs(post ? { ...job, post, state: { status: 'uploading' } } : detachUpload(job));
  }

  const input = { params: { id: job.post.id } };
  const response = await allowNotFound(callApi('getPost', input, { signal }));
  if (!response) return completeJob(job);
  queryClient.setQueryData(getQueryKey('getPost', input), response);
  updateCachedPost(queryClient, job.post.id, () => response.post);
  return applyPostStatus(job, response.post, job.post.uploadUrl, signal);
}

import { getDraft, type PostDraft, useDraftStore } from '@/features/drafts';

import { runJobs, stopJob } from './job-runner';
import { findVisibleJob, releaseVideo } from './release-video';
import { deleteDraftUpload } from '../api/upload-draft-video';
import { createUploadJob, type UploadJob } from '../model/upload-job';
import { listJobs, removeJob, saveJobs } from '../store/upload-store';

/** Sets the current draft, and frees the file and the private upload of the one it replaces. */
export async function replaceDraft(draft: PostDraft | null): Promise<void> {
  const previousDraft = getDraft();
  useDraftStore.setState({ draft });
  if (!previousDraft) return;
  deleteDraftUpload(previousDraft);
  await releaseVideo(previousDraft.video);
}

/** Rejects when storage fails, and then leaves no job in memory to publish the draft later. */
async function enqueueJob(job: UploadJob): Promise<void> {
  try {
    await saveJobs(job);
  } catch (error) {
    await removeJob(job.id);
    throw error;
  }
}

/** Moves the current draft into the queue. */
export async function publishDraft(draft: PostDraft): Promise<void> {
  if (!findVisibleJob(draft.video)) await enqueueJob(createUploadJob(draft));
  const { instrument, tuning, gearIds } = draft.details;
  useDraftStore.setState({ draft: null, rememberedDetails: { instrument, tuning, gearIds } });
  void runJobs();
}

export async function retryJob(job: UploadJob): Promise<void> {
  await saveJobs({ ...job, state: { status: 'retrying' } });
  void runJobs();
}

/** Hides the job at once. Its post is deleted as soon as the server can be reached. */
export async function discardJob(job: UploadJob): Promise<void> {
  await stopJob(job.id);
  // While the user was confirming, job may have completed or been replaced after an expiry.
  const latestJob = findVisibleJob(job.draft.video);
  if (latestJob && latestJob.id !== job.id) return discardJob(latestJob);

  if (latestJob?.state.status === 'queued') {
    await removeJob(job.id);
    deleteDraftUpload(job.draft);
  } else {
    await saveJobs({ ...(latestJob ?? job), state: { status: 'discarded' } });
  }
  await releaseVideo(job.draft.video);
  void runJobs();
}

/** Discards the job of a deleted post. A failed job sends no request that would detect that. */
export async function discardPostJob(postId: string): Promise<void> {
  const job = listJobs().find(({ post }) => post?.id === postId);
  if (job) await discardJob(job);
}

/** Turns a failed job back into the current draft. */
export async function restoreJobDraft(job: UploadJob): Promise<void> {
  await replaceDraft({ ...job.draft, upload: null });
  await discardJob(job);
}

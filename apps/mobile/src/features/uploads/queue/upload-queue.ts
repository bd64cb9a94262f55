import { callApi } from '@/api';
import { getDraft, type PostDraft, useDraftStore } from '@/features/drafts';

import { runJobs, stopJob } from './job-runner';
import { isVideoQueued, releaseVideo } from './release-video';
import { createUploadJob, type UploadJob } from '../store/upload-job';
import { getJob, removeJob, saveJobs } from '../store/upload-store';

/** Sets the current draft, and frees the file and the private upload of the one it replaces. */
export async function replaceDraft(draft: PostDraft | null): Promise<void> {
  const previousDraft = getDraft();
  useDraftStore.setState({ draft });
  if (!previousDraft) return;
  if (previousDraft.upload) {
    // The server expires the upload if this request fails.
    callApi('deleteUpload', { params: { id: previousDraft.upload.uploadId } }).catch(
      () => undefined,
    );
  }
  await releaseVideo(previousDraft.video);
}

/** Moves the current draft into the queue. */
export async function publishDraft(draft: PostDraft): Promise<void> {
  if (!isVideoQueued(draft.video)) await saveJobs(createUploadJob(draft));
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
  const latestJob = getJob(job.id) ?? job;
  if (getJob(job.id)?.state.status === 'queued') await removeJob(job.id);
  else await saveJobs({ ...latestJob, state: { status: 'discarded' } });
  await releaseVideo(job.draft.video);
  void runJobs();
}

/** Turns a failed job back into the current draft. */
export async function restoreJobDraft(job: UploadJob): Promise<void> {
  await replaceDraft({ ...job.draft, upload: null });
  await discardJob(job);
}

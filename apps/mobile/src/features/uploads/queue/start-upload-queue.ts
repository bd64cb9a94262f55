import { probeServer, subscribeToConnectivity } from '@/api';
import { getDraft, useDraftStore } from '@/features/drafts';
import { registerAccountData, restoreSession, useSessionStore } from '@/features/session';
import { getServices } from '@/services';

import { runJobs, stopJob } from './job-runner';
import { findVisibleJob } from './release-video';
import { isJobRunnable, type UploadJob } from '../model/upload-job';
import { listJobs, loadJobs, removeAllJobs, useUploadStore } from '../store/upload-store';

/** The server publishes a post that has all of its bytes, whatever becomes of the job. */
function describeJobLoss({ state }: UploadJob): string {
  if (state.status === 'discarded') return 'your unsent request to delete a post';
  return state.status === 'processing'
    ? 'this phone’s copy of a clip that’s being published'
    : 'an unfinished upload';
}

registerAccountData({
  describeUnsaved: () => [...new Set(listJobs().map(describeJobLoss))],
  async clear() {
    await Promise.all(listJobs().map((job) => stopJob(job.id)));
    await removeAllJobs();
  },
});

async function restoreJobs(): Promise<void> {
  await loadJobs();
  // The app was killed inside publishDraft, after storing the job and before clearing the draft.
  const draft = getDraft();
  if (draft && findVisibleJob(draft.video)) useDraftStore.setState({ draft: null });
}

/** Resumes stored jobs now, after a sign-in or reconnection, and from the background task. */
export function startUploadQueue(): void {
  const { backgroundScheduler } = getServices();
  const restoration = restoreJobs();
  const resumeJobs = (): Promise<void> => restoration.then(runJobs);

  backgroundScheduler.defineTask(async () => {
    await Promise.all([restoreSession(), probeServer()]);
    await resumeJobs();
  });
  let isTaskEnabled: boolean | undefined;
  useUploadStore.subscribe(() => {
    const hasRunnableJob = listJobs().some(isJobRunnable);
    if (hasRunnableJob === isTaskEnabled) return;
    isTaskEnabled = hasRunnableJob;
    void backgroundScheduler.setTaskEnabled(hasRunnableJob);
  });

  subscribeToConnectivity(resumeJobs);
  useSessionStore.subscribe(resumeJobs);
  void resumeJobs();
}

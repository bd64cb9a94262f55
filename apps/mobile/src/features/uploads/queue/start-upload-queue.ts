import { probeServer, subscribeToConnectivity } from '@/api';
import { getDraft, useDraftStore } from '@/features/drafts';
import { registerAccountData, restoreSession, useSessionStore } from '@/features/session';
import { getServices } from '@/services';

import { runJobs, stopJob } from './job-runner';
import { isVideoQueued } from './release-video';
import { isJobRunnable, isJobVisible } from '../store/upload-job';
import { listJobs, loadJobs, removeAllJobs, useUploadStore } from '../store/upload-store';

registerAccountData({
  describeUnsaved: () => (listJobs().some(isJobVisible) ? 'an unfinished upload' : null),
  async clear() {
    await Promise.all(listJobs().map((job) => stopJob(job.id)));
    await removeAllJobs();
  },
});

async function restoreJobs(): Promise<void> {
  await loadJobs();
  // The app was killed inside publishDraft, after storing the job and before clearing the draft.
  const draft = getDraft();
  if (draft && isVideoQueued(draft.video)) useDraftStore.setState({ draft: null });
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

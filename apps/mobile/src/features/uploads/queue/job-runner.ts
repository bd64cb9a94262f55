import { getAuthToken, getIsOnline, hasErrorCode, isTransientError } from '@/api';
import { waitForDelay } from '@/lib/delay';

import { advanceJob, completeJob } from './advance-job';
import { getRequestFailure } from '../model/upload-failures';
import { isJobRunnable, type UploadJob } from '../model/upload-job';
import { getJob, listJobs, saveJobs } from '../store/upload-store';

const POLL_INTERVAL_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

const runByJobId = new Map<string, { controller: AbortController; completion: Promise<void> }>();

function canAdvance(job: UploadJob | undefined): job is UploadJob {
  return job !== undefined && isJobRunnable(job) && getIsOnline() && getAuthToken() !== null;
}

async function runJob(jobId: string, signal: AbortSignal): Promise<void> {
  let retryCount = 0;
  for (let job = getJob(jobId); canAdvance(job) && !signal.aborted; job = getJob(jobId)) {
    try {
      await advanceJob(job, signal);
      retryCount = 0;
      if (getJob(jobId) === job) await waitForDelay(POLL_INTERVAL_MS, signal);
    } catch (error) {
      if (signal.aborted) return;
      if (isTransientError(error) || hasErrorCode(error, 'unauthenticated')) {
        const delayMs = Math.min(POLL_INTERVAL_MS * 2 ** retryCount++, MAX_RETRY_DELAY_MS);
        if (canAdvance(job)) await waitForDelay(delayMs, signal);
      } else if (job.state.status === 'discarded') {
        await completeJob(job);
      } else {
        await saveJobs({ ...job, state: { status: 'failed', failure: getRequestFailure(error) } });
      }
    }
  }
}

/** Advances every job until it has ended or has to wait for the network, a sign-in or the user. */
export async function runJobs(): Promise<void> {
  for (const { id } of listJobs().filter(canAdvance)) {
    if (runByJobId.has(id)) continue;
    const controller = new AbortController();
    const completion = runJob(id, controller.signal).finally(() => runByJobId.delete(id));
    runByJobId.set(id, { controller, completion });
  }
  const activeRuns = [...runByJobId.values()].filter((run) => !run.controller.signal.aborted);
  if (activeRuns.length === 0) return;
  const endedRun = await Promise.race(activeRuns.map((run) => run.completion.then(() => run)));
  // A run can end by queueing a replacement job. Whoever stops a run calls runJobs afterwards.
  if (!endedRun.controller.signal.aborted) await runJobs();
}

/** Aborts the requests of a job, and resolves once they can no longer change it. */
export async function stopJob(jobId: string): Promise<void> {
  const run = runByJobId.get(jobId);
  run?.controller.abort();
  await run?.completion;
}

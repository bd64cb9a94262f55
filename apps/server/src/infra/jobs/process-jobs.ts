import { runIntervalLoop } from './interval-loop';
import type { RecurringJob } from './job';
import type { Logger } from '../logger';

/** Runs each job at its interval, whatever other processes do. Returns the stop function. */
export function startProcessJobs(logger: Logger, jobs: RecurringJob[]): () => Promise<void> {
  const controller = new AbortController();
  const loops = jobs.map((job) => {
    let isFailing = false;
    return runIntervalLoop(job.intervalMs, controller.signal, async () => {
      try {
        await job.run();
        isFailing = false;
      } catch (error) {
        // An outage is logged once, not at every interval.
        if (!isFailing) logger.warn({ job: job.name, error }, 'Job failed');
        isFailing = true;
      }
    });
  });

  return async () => {
    controller.abort();
    await Promise.all(loops);
  };
}

import { setMaxListeners } from 'node:events';

import type { ServerContext } from '../context';
import { runIntervalLoop } from './interval-loop';
import type { RecurringJob } from './job';
import { runPoolTransaction } from '../database/database';
import { tryTransactionLock } from '../database/database.queries';
import { createSerialQueue } from '../serial-queue';

/**
 * Runs each job at its interval, one at a time and under an advisory lock on its name. Returns the
 * stop function.
 */
export function startRecurringJobs(
  { database, logger }: ServerContext,
  jobs: RecurringJob[],
): () => Promise<void> {
  const lockPool = database.createPool(1);
  const enqueueRun = createSerialQueue();
  const controller = new AbortController();
  setMaxListeners(jobs.length, controller.signal);

  async function runExclusively(job: RecurringJob): Promise<void> {
    if (controller.signal.aborted) return;
    const startTimeMs = Date.now();
    try {
      await runPoolTransaction(lockPool, async (transaction) => {
        if (await tryTransactionLock(transaction, job.name)) await job.run();
      });
      logger.debug({ job: job.name, durationMs: Date.now() - startTimeMs }, 'Job completed');
    } catch (error) {
      logger.error({ job: job.name, durationMs: Date.now() - startTimeMs, error }, 'Job failed');
    }
  }

  const loops = jobs.map((job) =>
    runIntervalLoop(job.intervalMs, controller.signal, () => enqueueRun(() => runExclusively(job))),
  );
  return async () => {
    controller.abort();
    await Promise.all(loops);
  };
}

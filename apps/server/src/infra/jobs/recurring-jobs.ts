import { setMaxListeners } from 'node:events';

import type { ServerContext } from '../context';
import { runIntervalLoop } from './interval-loop';
import type { RecurringJob } from './job';
import { runPoolTransaction } from '../database/database';
import { tryTransactionLock } from '../database/database.queries';

const LOCK_POOL_SIZE = 3;

/** Runs each job at its interval, under an advisory lock on its name. Returns the stop function. */
export function startRecurringJobs(
  { database, logger }: ServerContext,
  jobs: RecurringJob[],
): () => Promise<void> {
  const lockPool = database.createPool(LOCK_POOL_SIZE);
  const controller = new AbortController();
  setMaxListeners(jobs.length, controller.signal);

  async function runExclusively(job: RecurringJob): Promise<void> {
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
    runIntervalLoop(job.intervalMs, controller.signal, () => runExclusively(job)),
  );
  return async () => {
    controller.abort();
    await Promise.all(loops);
  };
}

import { runTaskList, type Task, type WorkerPool } from 'graphile-worker';

import type { ServerContext } from '../context';
import type { Logger } from '../logger';
import { runIntervalLoop } from './interval-loop';
import type { JobHandler, QueueName } from './job';
import { selectLockHolderIds, unlockAbandonedJobs, upsertHeartbeats } from './jobs.queries';
import { createQueueLogger } from './queue-logger';

const CONCURRENCY_BY_QUEUE: Record<QueueName, number> = { light: 4, heavy: 2 };
/** One listening connection for each queue, and two for fetching jobs and heartbeats. */
const QUEUE_POOL_SIZE = 4;
const RESTART_DELAY_MS = 1_000;
const SHUTDOWN_ABORT_TIMEOUT_MS = 3_000;
const HEARTBEAT_INTERVAL_MS = 4_000;
const HEARTBEAT_TIMEOUT_MS = 20_000;
/** After a database outage, live workers get this many heartbeats of time to report again. */
const MIN_CONSECUTIVE_HEARTBEAT_COUNT = 3;

function createTask(handler: JobHandler, serverLogger: Logger, runningJobIds: Set<string>): Task {
  return async (payload, { job, abortSignal }) => {
    const attemptNumber = job.attempts;
    const logger = serverLogger.child({ job: handler.name, jobId: job.id, attemptNumber });
    const startTimeMs = Date.now();
    runningJobIds.add(job.id);
    try {
      await handler.run(payload, { attemptNumber, signal: abortSignal, logger });
      logger.info({ durationMs: Date.now() - startTimeMs }, 'Job completed');
    } catch (error) {
      logger.error({ durationMs: Date.now() - startTimeMs, error }, 'Job failed');
      throw error;
    } finally {
      runningJobIds.delete(job.id);
    }
  };
}

/** Runs queued jobs and recovers those of dead workers. Returns the stop function. */
export function startJobWorkers(
  { database, logger }: ServerContext,
  handlers: JobHandler[],
): () => Promise<void> {
  const queuePool = database.createPool(QUEUE_POOL_SIZE);
  const workerPools = new Set<WorkerPool>();
  const runningJobIds = new Set<string>();
  const workerController = new AbortController();
  const heartbeatController = new AbortController();
  let consecutiveHeartbeatCount = 0;

  /** Resolves at shutdown, and when graphile-worker exits after a long database outage. */
  async function runWorkerPool(queue: QueueName): Promise<void> {
    const tasks = handlers
      .filter((handler) => handler.queue === queue)
      .map((handler) => [handler.name, createTask(handler, logger, runningJobIds)]);
    const options = {
      concurrency: CONCURRENCY_BY_QUEUE[queue],
      noHandleSignals: true,
      gracefulShutdownAbortTimeout: SHUTDOWN_ABORT_TIMEOUT_MS,
      logger: createQueueLogger(logger),
      // Without batching, a connection lost while a result is stored is an unhandled rejection.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    };
    const workerPool = runTaskList(options, Object.fromEntries(tasks), queuePool);
    workerPools.add(workerPool);
    await workerPool.promise.catch((error) => logger.error({ queue, error }, 'Worker pool failed'));
    workerPools.delete(workerPool);
  }

  /**
   * A connection lost during a fetch can leave a job locked that never runs. The replacement pool
   * has a new id, so the job is then recovered like that of a dead worker.
   */
  async function restartPoolsWithLostJobs(): Promise<void> {
    const workerIds = await selectLockHolderIds(queuePool, HEARTBEAT_TIMEOUT_MS, [
      ...runningJobIds,
    ]);
    const affectedPools = [...workerPools].filter(({ id }) => workerIds.includes(id));
    void Promise.allSettled(affectedPools.map((workerPool) => workerPool.gracefulShutdown()));
  }

  async function sendHeartbeat(): Promise<void> {
    try {
      await upsertHeartbeats(
        queuePool,
        Array.from(workerPools, ({ id }) => id),
      );
      if (++consecutiveHeartbeatCount >= MIN_CONSECUTIVE_HEARTBEAT_COUNT) {
        await unlockAbandonedJobs(queuePool, HEARTBEAT_TIMEOUT_MS);
      }
      await restartPoolsWithLostJobs();
    } catch (error) {
      consecutiveHeartbeatCount = 0;
      logger.warn({ error }, 'Worker heartbeat failed');
    }
  }

  const workerLoops = Array.from(new Set(handlers.map(({ queue }) => queue)), (queue) =>
    runIntervalLoop(RESTART_DELAY_MS, workerController.signal, () => runWorkerPool(queue)),
  );
  const heartbeatLoop = runIntervalLoop(
    HEARTBEAT_INTERVAL_MS,
    heartbeatController.signal,
    sendHeartbeat,
  );

  return async () => {
    workerController.abort();
    await Promise.allSettled(
      Array.from(workerPools, (workerPool) => workerPool.gracefulShutdown()),
    );
    await Promise.all(workerLoops);
    heartbeatController.abort();
    await heartbeatLoop;
  };
}

import { once } from 'node:events';

import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';

import {
  createJobHandler,
  defineJob,
  enqueueJob,
  type JobHandler,
} from '../../apps/server/src/infra/jobs/job';
import { startJobWorkers } from '../../apps/server/src/infra/jobs/job-workers';
import { useTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const server = useTestServer({ environment: { SERVER_ROLES: 'api', LOG_LEVEL: 'silent' } });
const payloadSchema = z.object({ index: z.int() });

beforeEach(() =>
  server.queryRows('DELETE FROM graphile_worker._private_jobs; DELETE FROM worker_heartbeats'),
);

function startWorkers(...handlers: JobHandler[]) {
  onTestFinished(startJobWorkers(server.context, handlers));
}

it('runs a job only when its transaction commits', async () => {
  const job = defineJob('transactional', payloadSchema);
  const run = vi.fn();
  startWorkers(createJobHandler(job, { run }));
  const { runTransaction } = server.context.database;

  await expect(
    runTransaction(async (transaction) => {
      await enqueueJob(transaction, job, { index: 0 });
      throw new Error('rollback');
    }),
  ).rejects.toThrow('rollback');
  await runTransaction((transaction) => enqueueJob(transaction, job, { index: 1 }));
  await server.waitForJobs();

  expect(run).toHaveBeenCalledExactlyOnceWith({ index: 1 }, expect.anything());
});

it('runs two heavy jobs at a time and light jobs beside them', async () => {
  const heavyJob = defineJob('heavy', payloadSchema);
  const lightJob = defineJob('light', payloadSchema);
  const completionController = new AbortController();
  const completion = once(completionController.signal, 'abort');
  const runHeavyJob = vi.fn(() => completion);
  const runLightJob = vi.fn();
  startWorkers(
    createJobHandler(heavyJob, { queue: 'heavy', run: runHeavyJob }),
    createJobHandler(lightJob, { run: runLightJob }),
  );

  const { write } = server.context.database;
  for (let index = 0; index < 8; index++) await enqueueJob(write, heavyJob, { index });
  await waitUntil('two heavy jobs run', () => runHeavyJob.mock.calls.length >= 2);
  await enqueueJob(write, lightJob, { index: 0 });
  await waitUntil('the light job runs', () => runLightJob.mock.lastCall);
  const concurrentCount = runHeavyJob.mock.calls.length;
  completionController.abort();
  await server.waitForJobs();

  expect(concurrentCount).toBe(2);
  expect(runHeavyJob).toHaveBeenCalledTimes(8);
});

it('calls onExhausted once maxAttemptCount is reached', async () => {
  const run = vi.fn().mockRejectedValue(new Error('failure'));
  const onExhausted = vi.fn();
  const handler = createJobHandler(defineJob('failing', payloadSchema), {
    run,
    retryLimit: { maxAttemptCount: 2, onExhausted },
  });
  const { signal } = new AbortController();
  const runAttempt = (attemptNumber: number) =>
    handler.run({ index: 0 }, { attemptNumber, signal, logger: server.context.logger });

  await expect(runAttempt(1)).rejects.toThrow('failure');
  expect(onExhausted).not.toHaveBeenCalled();
  await runAttempt(2);
  expect(onExhausted).toHaveBeenCalledExactlyOnceWith({ index: 0 });
  await runAttempt(3);
  expect(run).toHaveBeenCalledTimes(2);
  expect(onExhausted).toHaveBeenCalledTimes(2);
});

it('recovers the job of a worker without a heartbeat, and no other job', async () => {
  const job = defineJob('locked', payloadSchema);
  for (const [index, workerId] of ['live-worker', 'dead-worker'].entries()) {
    await enqueueJob(server.context.database.write, job, { index }, { jobKey: workerId });
    await server.queryRows(
      `UPDATE graphile_worker._private_jobs
       SET locked_by = key, locked_at = now() - interval '1 minute' WHERE key = $1`,
      [workerId],
    );
  }
  await server.queryRows(`INSERT INTO worker_heartbeats VALUES ('live-worker', 'infinity')`);
  const run = vi.fn();
  startWorkers(createJobHandler(job, { run }));

  await waitUntil('a job is recovered', () => run.mock.lastCall);

  expect(run).toHaveBeenCalledExactlyOnceWith({ index: 1 }, expect.anything());
  expect(
    await server.queryRows(`SELECT FROM graphile_worker.jobs WHERE locked_by = 'live-worker'`),
  ).toHaveLength(1);
});

it('recovers a job that a live worker has locked but does not run', async () => {
  const job = defineJob('lost', payloadSchema);
  const run = vi.fn();
  startWorkers(createJobHandler(job, { run }));
  await enqueueJob(
    server.context.database.write,
    job,
    { index: 0 },
    { jobKey: 'lost', delayMs: 3_600_000 },
  );
  await waitUntil('the job is locked by the worker', async () => {
    const rows = await server.queryRows(
      `UPDATE graphile_worker._private_jobs
       SET locked_by = worker_id, locked_at = now() - interval '1 minute', run_at = now()
       FROM worker_heartbeats WHERE key = 'lost' RETURNING id`,
    );
    return rows.length > 0;
  });

  await waitUntil('the job is recovered', () => run.mock.lastCall);

  expect(run).toHaveBeenCalledOnce();
});

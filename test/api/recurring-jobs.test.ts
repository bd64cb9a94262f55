import { setTimeout as sleep } from 'node:timers/promises';

import { expect, it, onTestFinished, vi } from 'vitest';

import { processBatches } from '../../apps/server/src/infra/jobs/process-batches';
import { startRecurringJobs } from '../../apps/server/src/infra/jobs/recurring-jobs';
import { useTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const server = useTestServer({ environment: { SERVER_ROLES: 'api', LOG_LEVEL: 'silent' } });

function startScheduler(run: () => Promise<void>) {
  onTestFinished(startRecurringJobs(server.context, [{ name: 'test_job', intervalMs: 5, run }]));
}

it('never runs a job in two schedulers at once', async () => {
  const concurrentRunCounts: number[] = [];
  let activeRunCount = 0;
  async function recordRun() {
    concurrentRunCounts.push(++activeRunCount);
    await sleep(30);
    activeRunCount--;
  }

  startScheduler(recordRun);
  startScheduler(recordRun);
  await waitUntil('the job has run 10 times', () => concurrentRunCounts.length >= 10);

  expect(Math.max(...concurrentRunCounts)).toBe(1);
});

it('runs a job again after it throws', async () => {
  const run = vi.fn().mockRejectedValue(new Error('The query failed'));
  startScheduler(run);
  await expect.poll(() => run.mock.calls.length, { timeout: 60_000 }).toBeGreaterThan(1);
});

it('processes batches until the backlog is empty', async () => {
  const processBatch = vi.fn().mockResolvedValueOnce(true).mockResolvedValue(false);
  await processBatches(processBatch);
  expect(processBatch).toHaveBeenCalledTimes(2);
});

it('leaves the rest of a backlog for the next run after 3 s', async () => {
  const processBatch = vi.fn().mockResolvedValue(true);
  const nowSpy = vi.spyOn(performance, 'now');
  nowSpy.mockImplementation(() => processBatch.mock.calls.length * 1000);
  await processBatches(processBatch).finally(() => nowSpy.mockRestore());
  expect(processBatch).toHaveBeenCalledTimes(3);
});

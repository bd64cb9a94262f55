/** Spreads a backlog over several runs, because other jobs and shutdown wait for a run to end. */
const MAX_RUN_DURATION_MS = 3000;

/** Calls processBatch while it resolves to true, for the part of a backlog that fits in one run. */
export async function processBatches(processBatch: () => Promise<boolean>): Promise<void> {
  const deadlineMs = performance.now() + MAX_RUN_DURATION_MS;
  let hasBacklog = true;
  while (hasBacklog && performance.now() < deadlineMs) hasBacklog = await processBatch();
}

import { addMilliseconds, MINUTE_MS } from '../clock';
import type { ServerContext } from '../context';
import type { RecurringJob } from './job';
import { deleteOldRows, type RetentionTarget } from './retention.queries';

const DEFAULT_BATCH_SIZE = 1000;
/** Spreads a backlog over several runs, because other jobs and shutdown wait for a run to end. */
const MAX_RUN_DURATION_MS = 5000;

interface RetentionRule extends Omit<RetentionTarget, 'batchSize'> {
  retentionMs: number;
  /** Lower it for a table whose rows cascade to many others. */
  batchSize?: number;
}

/** Returns the job `prune_<tableName>`, which deletes the rows older than retentionMs. */
export function createRetentionJob(
  { clock, database }: ServerContext,
  { retentionMs, ...rule }: RetentionRule,
): RecurringJob {
  const target = { batchSize: DEFAULT_BATCH_SIZE, ...rule };
  return {
    name: `prune_${target.tableName}`,
    intervalMs: MINUTE_MS,
    async run() {
      const cutoff = addMilliseconds(clock.now(), -retentionMs);
      const deadlineMs = performance.now() + MAX_RUN_DURATION_MS;
      while (performance.now() < deadlineMs) {
        if ((await deleteOldRows(database.write, target, cutoff)) < target.batchSize) return;
      }
    },
  };
}

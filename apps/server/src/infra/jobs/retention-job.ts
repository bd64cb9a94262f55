import { addMilliseconds, MINUTE_MS } from '../clock';
import type { ServerContext } from '../context';
import type { RecurringJob } from './job';
import { processBatches } from './process-batches';
import { deleteOldRows, type RetentionTarget } from './retention.queries';

const DEFAULT_BATCH_SIZE = 1000;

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
      await processBatches(
        async () => (await deleteOldRows(database.write, target, cutoff)) === target.batchSize,
      );
    },
  };
}

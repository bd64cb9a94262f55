import { unscoreReactions } from './discover.queries';
import { addMilliseconds, DAY_MS } from '../../infra/clock';
import type { ServerContext } from '../../infra/context';
import type { RecurringJob } from '../../infra/jobs/job';
import { createRetentionJob } from '../../infra/jobs/retention-job';

const SCORE_WINDOW_MS = 7 * DAY_MS;
/** A like or comment must leave the score at most a minute after SCORE_WINDOW_MS. */
const SCORE_EXPIRY_INTERVAL_MS = 20_000;
/** Each batch commits on its own, which keeps the locks on post_stats short. */
const EXPIRY_BATCH_SIZE = 500;

async function expireScores({ database, clock }: ServerContext): Promise<void> {
  const cutoff = addMilliseconds(clock.now(), -SCORE_WINDOW_MS);
  for (const table of ['likes', 'comments'] as const) {
    let rowCount;
    do {
      rowCount = await unscoreReactions(database.write, table, cutoff, EXPIRY_BATCH_SIZE);
    } while (rowCount === EXPIRY_BATCH_SIZE);
  }
}

export function createFeedRecurringJobs(context: ServerContext): RecurringJob[] {
  return [
    {
      name: 'expire_scores',
      intervalMs: SCORE_EXPIRY_INTERVAL_MS,
      run: () => expireScores(context),
    },
    createRetentionJob(context, {
      tableName: 'discover_snapshots',
      columnName: 'updated_at',
      retentionMs: DAY_MS,
    }),
  ];
}

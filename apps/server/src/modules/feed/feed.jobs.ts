import { deleteSnapshotsBefore, unscoreReactions } from './discover.queries';
import type { ServerContext } from '../../infra/context';
import type { RecurringJob } from '../../infra/jobs/job';

const DAY_MS = 24 * 60 * 60 * 1000;
const SCORE_WINDOW_MS = 7 * DAY_MS;
const SNAPSHOT_LIFETIME_MS = DAY_MS;
/** Each batch commits on its own, which keeps the locks on post_stats short. */
const EXPIRY_BATCH_SIZE = 500;

async function expireScores({ database, clock }: ServerContext): Promise<void> {
  const cutoff = new Date(clock.now().getTime() - SCORE_WINDOW_MS);
  for (const table of ['likes', 'comments'] as const) {
    let rowCount;
    do {
      rowCount = await unscoreReactions(database.write, table, cutoff, EXPIRY_BATCH_SIZE);
    } while (rowCount === EXPIRY_BATCH_SIZE);
  }
}

function expireSnapshots({ database, clock }: ServerContext): Promise<void> {
  return deleteSnapshotsBefore(
    database.write,
    new Date(clock.now().getTime() - SNAPSHOT_LIFETIME_MS),
  );
}

export function createFeedRecurringJobs(context: ServerContext): RecurringJob[] {
  return [
    { name: 'expire_scores', intervalMs: 20_000, run: () => expireScores(context) },
    { name: 'expire_discover_snapshots', intervalMs: 600_000, run: () => expireSnapshots(context) },
  ];
}

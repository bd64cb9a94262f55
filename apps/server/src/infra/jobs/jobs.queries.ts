import type { Queryable } from '../database/database';

export interface EnqueueOptions {
  /** Names the job for deleteJob, and replaces a waiting job that has the same key. */
  jobKey?: string;
  delayMs?: number;
  /** Lower values run first. The default is 0. */
  priority?: number;
}

export async function insertJob(
  queryable: Queryable,
  name: string,
  payload: unknown,
  { jobKey, delayMs = 0, priority = 0 }: EnqueueOptions,
): Promise<void> {
  await queryable.query({
    name: 'insert_job',
    text: `SELECT FROM graphile_worker.add_job(
       $1, $2::json, job_key => $3, run_at => now() + $4 * interval '1 ms', priority => $5
     )`,
    values: [name, JSON.stringify(payload), jobKey, delayMs, priority],
  });
}

export async function deleteJob(queryable: Queryable, jobKey: string): Promise<void> {
  await queryable.query('SELECT FROM graphile_worker.remove_job($1)', [jobKey]);
}

export async function upsertHeartbeats(queryable: Queryable, workerIds: string[]): Promise<void> {
  await queryable.query(
    `INSERT INTO worker_heartbeats (worker_id) SELECT unnest($1::text[])
     ON CONFLICT (worker_id) DO UPDATE SET seen_at = now()`,
    [workerIds],
  );
}

/** Releases the jobs of each worker that has sent no heartbeat for timeoutMs. */
export async function unlockAbandonedJobs(queryable: Queryable, timeoutMs: number): Promise<void> {
  await queryable.query(
    `DELETE FROM worker_heartbeats WHERE seen_at < now() - $1 * interval '1 ms'`,
    [timeoutMs],
  );
  await queryable.query(
    `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
     FROM graphile_worker.jobs
     WHERE locked_at < now() - $1 * interval '1 ms'
       AND locked_by NOT IN (SELECT worker_id FROM worker_heartbeats)
     HAVING count(*) > 0`,
    [timeoutMs],
  );
}

/** Returns the workers that have locked a job outside excludedJobIds for more than minAgeMs. */
export async function selectLockHolderIds(
  queryable: Queryable,
  minAgeMs: number,
  excludedJobIds: string[],
): Promise<string[]> {
  const { rows } = await queryable.query<{ workerId: string }>(
    `SELECT DISTINCT locked_by AS "workerId" FROM graphile_worker.jobs
     WHERE locked_at < now() - $1 * interval '1 ms' AND id <> ALL ($2::bigint[])`,
    [minAgeMs, excludedJobIds],
  );
  return rows.map(({ workerId }) => workerId);
}

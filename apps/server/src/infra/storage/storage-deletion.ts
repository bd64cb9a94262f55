import { z } from 'zod';

import { MINUTE_MS } from '../clock';
import type { ObjectStorage } from './object-storage';
import type { Queryable } from '../database/database';
import { createJobHandler, defineJob, enqueueJob, type JobHandler } from '../jobs/job';
import { deleteJob } from '../jobs/jobs.queries';

const MAX_WRITE_DURATION_MS = 30 * MINUTE_MS;

const deleteStoragePrefixJob = defineJob(
  'delete_storage_prefix',
  z.object({ prefix: z.string().regex(/^users(\/[\w-]+)+$/) }),
);

/**
 * Deletes the objects under prefix once transaction commits. A second pass removes what a
 * concurrent writer added afterwards, so prefix must never be used again.
 */
export async function enqueueStorageDeletion(
  transaction: Queryable,
  prefix: string,
): Promise<void> {
  for (const delayMs of [0, MAX_WRITE_DURATION_MS]) {
    await enqueueJob(transaction, deleteStoragePrefixJob, { prefix }, { delayMs });
  }
}

/**
 * Call before writing objects that no row refers to yet. They are deleted later, also after a
 * crash, unless the transaction that stores the reference calls cancelOrphanDeletion.
 */
export function scheduleOrphanDeletion(queryable: Queryable, prefix: string): Promise<void> {
  const options = { jobKey: prefix, delayMs: MAX_WRITE_DURATION_MS };
  return enqueueJob(queryable, deleteStoragePrefixJob, { prefix }, options);
}

export function cancelOrphanDeletion(transaction: Queryable, prefix: string): Promise<void> {
  return deleteJob(transaction, prefix);
}

export function createStorageDeletionHandler(storage: ObjectStorage): JobHandler {
  return createJobHandler(deleteStoragePrefixJob, {
    run: ({ prefix }) => storage.deletePrefix(prefix),
  });
}

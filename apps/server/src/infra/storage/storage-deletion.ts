import { z } from 'zod';

import { MINUTE_MS } from '../clock';
import type { ObjectStorage } from './object-storage';
import type { Queryable } from '../database/database';
import { createJobHandler, defineJob, enqueueJob, type JobHandler } from '../jobs/job';

/** Longer than any write that can be in progress when its row is deleted. */
const SECOND_PASS_DELAY_MS = 30 * MINUTE_MS;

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
  for (const delayMs of [0, SECOND_PASS_DELAY_MS]) {
    await enqueueJob(transaction, deleteStoragePrefixJob, { prefix }, { delayMs });
  }
}

export function createStorageDeletionHandler(storage: ObjectStorage): JobHandler {
  return createJobHandler(deleteStoragePrefixJob, {
    run: ({ prefix }) => storage.deletePrefix(prefix),
  });
}

import { idSchema } from '@riffcue/contracts';
import { z } from 'zod';

import { deleteRowBatch, deleteUser, DELETION_STEPS, markUserDeleted } from './accounts.queries';
import type { ServerContext } from '../../infra/context';
import { createJobHandler, defineJob, enqueueJob, type JobHandler } from '../../infra/jobs/job';
import { enqueueStorageDeletion, getUserPrefix } from '../../infra/storage';
import { deleteUserSessions, disconnectSessions } from '../auth';
import { endHostSession } from '../live';

const deleteAccountJob = defineJob('delete_account', z.object({ userId: idSchema }));

/** Closes the account and, in the same transaction, enqueues the deletion of its data. */
export async function requestAccountDeletion(
  context: ServerContext,
  userId: string,
): Promise<void> {
  const sessionIds = await context.database.runTransaction(async (transaction) => {
    await markUserDeleted(transaction, userId);
    await enqueueJob(transaction, deleteAccountJob, { userId });
    return deleteUserSessions(transaction, userId);
  });
  disconnectSessions(context, sessionIds);
}

/** Each step commits by itself, so a repeated attempt continues where the last one stopped. */
async function deleteAccountData(
  context: ServerContext,
  userId: string,
  signal: AbortSignal,
): Promise<void> {
  const { runTransaction } = context.database;
  await endHostSession(context, userId);
  for (const step of DELETION_STEPS) {
    while (await runTransaction((transaction) => deleteRowBatch(transaction, step, userId))) {
      signal.throwIfAborted();
    }
  }
  await runTransaction(async (transaction) => {
    await deleteUser(transaction, userId);
    await enqueueStorageDeletion(transaction, getUserPrefix(userId));
  });
}

export function createAccountDeletionHandler(context: ServerContext): JobHandler {
  return createJobHandler(deleteAccountJob, {
    run: ({ userId }, { signal }) => deleteAccountData(context, userId, signal),
  });
}

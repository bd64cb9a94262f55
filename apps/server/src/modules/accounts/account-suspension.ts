import { selectUserIdByHandle, updateSuspension } from './accounts.queries';
import { createNotFoundError } from '../../infra/api-error';
import type { ServerContext } from '../../infra/context';
import { deleteUserSessions, disconnectSessions } from '../auth';
import { endHostSession } from '../live';

export async function loadUserIdByHandle(
  { database }: ServerContext,
  handle: string,
): Promise<string> {
  const userId = await selectUserIdByHandle(database.read, handle);
  if (!userId) throw createNotFoundError('User', `@${handle}`);
  return userId;
}

/** Hides the user and their content, signs them out everywhere and ends their live session. */
export async function suspendAccount(context: ServerContext, userId: string): Promise<void> {
  const sessionIds = await context.database.runTransaction(async (transaction) => {
    await updateSuspension(transaction, userId, true);
    return deleteUserSessions(transaction, userId);
  });
  disconnectSessions(context, sessionIds);
  await endHostSession(context, userId);
}

export function unsuspendAccount({ database }: ServerContext, userId: string): Promise<void> {
  return updateSuspension(database.write, userId, false);
}

import type { Page, UserSummary } from '@riffcue/contracts';

import { insertBlock, selectBlockedUserIds } from './blocks.queries';
import { createNotFoundError, createValidationError } from '../../infra/api-error';
import type { ServerContext } from '../../infra/context';
import { buildIdPage, decodeTimeCursor } from '../../infra/paging';
import { loadUserPage } from '../users';

/** The database ends the follows of both users, and its is_user_visible hides them from each other. */
export async function blockUser(
  context: ServerContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockerId === blockedId) throw createValidationError({ id: 'You can’t block yourself' });
  const isBlocked = await context.database.runTransaction((transaction) =>
    insertBlock(transaction, blockerId, blockedId),
  );
  if (!isBlocked) throw createNotFoundError('User', blockedId);
}

export async function listBlockedUsers(
  context: ServerContext,
  userId: string,
  cursor: string | undefined,
): Promise<Page<UserSummary>> {
  const rows = await selectBlockedUserIds(context.database.read, userId, decodeTimeCursor(cursor));
  return loadUserPage(context, userId, buildIdPage(rows));
}

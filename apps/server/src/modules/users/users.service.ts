import type { CurrentUser, OwnProfile, Page, User, UserSummary } from '@riffcue/contracts';

import {
  isUserVisible,
  selectAccount,
  selectUserSummaries,
  selectVisibleUser,
} from './users.queries';
import { ApiError } from '../../infra/api-error';
import type { ServerContext } from '../../infra/context';
import type { Queryable } from '../../infra/database/database';

function signAvatar<Row extends { avatarKey: string | null }>(
  context: ServerContext,
  { avatarKey, ...fields }: Row,
): Omit<Row, 'avatarKey'> & { avatarUrl: string | null } {
  return { ...fields, avatarUrl: avatarKey && context.mediaUrlSigner.signUrl(avatarKey) };
}

function createUserNotFoundError(userId: string): ApiError {
  return new ApiError('not_found', `user ${userId} does not exist`);
}

/** Throws `not_found` unless viewerId may see userId. */
export async function assertUserVisible(
  database: Queryable,
  viewerId: string,
  userId: string,
): Promise<void> {
  if (!(await isUserVisible(database, viewerId, userId))) throw createUserNotFoundError(userId);
}

/** Returns summaries by user id. The query that selects userIds applies the visibility rule. */
export async function loadUserSummaries(
  context: ServerContext,
  viewerId: string,
  userIds: readonly string[],
): Promise<Map<string, UserSummary>> {
  if (userIds.length === 0) return new Map();
  const rows = await selectUserSummaries(context.database.read, viewerId, userIds);
  return new Map(rows.map((row) => [row.id, signAvatar(context, row)]));
}

/** Replaces each user id in idPage with its summary. */
export async function loadUserPage(
  context: ServerContext,
  viewerId: string,
  idPage: Page<string>,
): Promise<Page<UserSummary>> {
  const summaryById = await loadUserSummaries(context, viewerId, idPage.items);
  return { ...idPage, items: idPage.items.flatMap((id) => summaryById.get(id) ?? []) };
}

export async function loadUser(
  context: ServerContext,
  viewerId: string,
  userId: string,
): Promise<User> {
  const row = await selectVisibleUser(context.database.read, viewerId, userId);
  if (!row) throw createUserNotFoundError(userId);
  return signAvatar(context, row);
}

export async function loadCurrentUser(
  context: ServerContext,
  userId: string,
): Promise<CurrentUser> {
  const [account, profile] = await Promise.all([
    selectAccount(context.database.read, userId),
    selectVisibleUser(context.database.read, userId, userId),
  ]);
  if (!account) throw createUserNotFoundError(userId);
  return profile
    ? { ...account, ...signAvatar(context, profile), hasProfile: true }
    : { ...account, hasProfile: false };
}

export async function loadOwnProfile(context: ServerContext, userId: string): Promise<OwnProfile> {
  const user = await loadCurrentUser(context, userId);
  if (!user.hasProfile) throw createUserNotFoundError(userId);
  return user;
}

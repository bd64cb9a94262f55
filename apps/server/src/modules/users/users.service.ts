import type { CurrentUser, OwnProfile, Page, User, UserSummary } from '@riffcue/contracts';

import {
  isUserVisible,
  selectAccount,
  selectUserSummaries,
  selectVisibleUser,
} from './users.queries';
import { createNotFoundError } from '../../infra/api-error';
import type { ServerContext } from '../../infra/context';
import type { Queryable } from '../../infra/database/database';

function signAvatar<Row extends { avatarKey: string | null }>(
  context: ServerContext,
  { avatarKey, ...fields }: Row,
): Omit<Row, 'avatarKey'> & { avatarUrl: string | null } {
  return { ...fields, avatarUrl: avatarKey && context.mediaUrlSigner.signUrl(avatarKey) };
}

/** Throws `not_found` unless viewerId may see userId. */
export async function assertUserVisible(
  queryable: Queryable,
  viewerId: string,
  userId: string,
): Promise<void> {
  if (!(await isUserVisible(queryable, viewerId, userId)))
    throw createNotFoundError('User', userId);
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

/** Builds an item from each row and its user's summary. Omits a row whose user no longer exists. */
export async function joinUserSummaries<Row, Item>(
  context: ServerContext,
  viewerId: string,
  rows: readonly Row[],
  getUserId: (row: Row) => string,
  buildItem: (row: Row, user: UserSummary) => Item,
): Promise<Item[]> {
  const userById = await loadUserSummaries(context, viewerId, rows.map(getUserId));
  return rows.flatMap((row) => {
    const user = userById.get(getUserId(row));
    return user ? [buildItem(row, user)] : [];
  });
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
  if (!row) throw createNotFoundError('User', userId);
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
  if (!account) throw createNotFoundError('User', userId);
  return profile
    ? { ...account, ...signAvatar(context, profile), hasProfile: true }
    : { ...account, hasProfile: false };
}

export async function loadOwnProfile(context: ServerContext, userId: string): Promise<OwnProfile> {
  const user = await loadCurrentUser(context, userId);
  if (!user.hasProfile) throw createNotFoundError('User', userId);
  return user;
}

import type { ProfileInput, User, UserSummary } from '@riffcue/contracts';

import type { Queryable } from '../../infra/database/database';

type WithAvatarKey<Item> = Omit<Item, 'avatarUrl'> & { avatarKey: string | null };

interface AccountRow {
  id: string;
  email: string;
  hasPassword: boolean;
}

export const HANDLE_CONSTRAINT = 'users_handle_key';

/** Expects the viewer's id in $1. */
const SUMMARY_COLUMNS = `
  users.id, handle, display_name AS "displayName", avatar_key AS "avatarKey", instruments,
  skill_level AS "skillLevel", live_session_id AS "liveSessionId",
  (SELECT true FROM follows WHERE follower_id = $1 AND followee_id = users.id) IS TRUE AS "isFollowing",
  (SELECT true FROM follows WHERE follower_id = users.id AND followee_id = $1) IS TRUE AS "isFollower"`;

export async function selectUserSummaries(
  queryable: Queryable,
  viewerId: string,
  userIds: readonly string[],
): Promise<WithAvatarKey<UserSummary>[]> {
  const { rows } = await queryable.query<WithAvatarKey<UserSummary>>(
    `SELECT ${SUMMARY_COLUMNS} FROM users WHERE id = ANY ($2)`,
    [viewerId, userIds],
  );
  return rows;
}

export async function selectVisibleUser(
  queryable: Queryable,
  viewerId: string,
  userId: string,
): Promise<WithAvatarKey<User> | undefined> {
  const { rows } = await queryable.query<WithAvatarKey<User>>(
    `SELECT ${SUMMARY_COLUMNS}, bio, created_at AS "createdAt", post_count AS "postCount",
       follower_count AS "followerCount", following_count AS "followingCount",
       (
         SELECT coalesce(
           json_agg(json_build_object('id', id, 'type', type, 'name', name) ORDER BY sort_index), '[]'
         )
         FROM gear_items WHERE gear_items.user_id = $2 AND sort_index IS NOT NULL
       ) AS gear
     FROM users JOIN user_stats ON user_stats.user_id = users.id
     WHERE users.id = $2 AND is_user_visible($1, $2)`,
    [viewerId, userId],
  );
  return rows[0];
}

export async function isUserVisible(
  queryable: Queryable,
  viewerId: string,
  userId: string,
): Promise<boolean> {
  const { rowCount } = await queryable.query('SELECT WHERE is_user_visible($1, $2)', [
    viewerId,
    userId,
  ]);
  return rowCount === 1;
}

export async function selectAccount(
  queryable: Queryable,
  userId: string,
): Promise<AccountRow | undefined> {
  const { rows } = await queryable.query<AccountRow>(
    `SELECT id, email, password_hash IS NOT NULL AS "hasPassword"
     FROM users WHERE id = $1 AND deleted_at IS NULL`,
    [userId],
  );
  return rows[0];
}

/** Returns true when handle is unused or already belongs to userId. */
export async function isHandleAvailable(
  queryable: Queryable,
  userId: string,
  handle: string,
): Promise<boolean> {
  const { rowCount } = await queryable.query('SELECT FROM users WHERE handle = $2 AND id <> $1', [
    userId,
    handle,
  ]);
  return rowCount === 0;
}

export async function updateProfileFields(
  queryable: Queryable,
  userId: string,
  profile: ProfileInput,
): Promise<void> {
  await queryable.query(
    `UPDATE users
     SET handle = $2, display_name = $3, instruments = $4, skill_level = $5, bio = coalesce($6, bio)
     WHERE id = $1`,
    [
      userId,
      profile.handle,
      profile.displayName,
      profile.instruments,
      profile.skillLevel,
      profile.bio,
    ],
  );
}

/**
 * Sets the avatar and returns the key that is left unreferenced: the previous key, or avatarKey
 * itself when the account is being deleted.
 */
export async function swapAvatarKey(
  queryable: Queryable,
  userId: string,
  avatarKey: string | null,
): Promise<string | null> {
  const { rows } = await queryable.query<{ previousKey: string | null }>(
    `UPDATE users SET avatar_key = $2
     FROM (SELECT avatar_key FROM users WHERE id = $1 FOR NO KEY UPDATE) AS previous
     WHERE id = $1 AND deleted_at IS NULL
     RETURNING previous.avatar_key AS "previousKey"`,
    [userId, avatarKey],
  );
  return rows[0] ? rows[0].previousKey : avatarKey;
}

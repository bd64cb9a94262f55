import type { TestServer } from './start-test-server';

/** Inserts users who cannot sign in, with the handles handlePrefix + 1 to handlePrefix + userCount. */
export function insertTestUsers(
  { queryRows }: Pick<TestServer, 'queryRows'>,
  userCount: number,
  handlePrefix: string,
  displayName = 'Test User',
) {
  return queryRows(
    `INSERT INTO users (email, handle, display_name, skill_level, instruments)
     SELECT $2::text || n || '@example.com', $2::text || n, $3, 'pro', '{bass}'
     FROM generate_series(1, $1) AS n RETURNING id, handle`,
    [userCount, handlePrefix, displayName],
  );
}

/** Inserts follows that share one timestamp. */
export async function insertTestFollows(
  { queryRows }: Pick<TestServer, 'queryRows'>,
  followerIds: string[],
  followeeId: string,
) {
  await queryRows('INSERT INTO follows (follower_id, followee_id) SELECT unnest($1::uuid[]), $2', [
    followerIds,
    followeeId,
  ]);
}

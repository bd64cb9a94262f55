import type { TestServer } from './start-test-server';

type Database = Pick<TestServer, 'queryRows'>;

/** Returns the ids of the posts and users whose counters or score differ from their rows. */
export async function findCounterMismatches({ queryRows }: Database) {
  const rows = await queryRows(
    `SELECT post_id AS id FROM post_stats AS stats,
       LATERAL (SELECT count(*), count(*) FILTER (WHERE is_scored) AS scored_count
                FROM likes WHERE post_id = stats.post_id) AS likes,
       LATERAL (SELECT count(*), count(*) FILTER (WHERE is_scored) AS scored_count
                FROM comments WHERE post_id = stats.post_id) AS comments
     WHERE (like_count, comment_count, score)
       <> (likes.count, comments.count, likes.scored_count + 2 * comments.scored_count)
     UNION ALL
     SELECT user_id FROM user_stats
     WHERE follower_count <> (SELECT count(*) FROM follows WHERE followee_id = user_id)
       OR following_count <> (SELECT count(*) FROM follows WHERE follower_id = user_id)
       OR post_count <> (SELECT count(published_at) FROM posts WHERE author_id = user_id)`,
  );
  return rows.map(({ id }) => id);
}

/** Returns every table, the job queue's included, that has a row containing one of texts. */
export async function findTablesContaining({ queryRows }: Database, texts: string[]) {
  const tables = await queryRows(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY name`,
  );
  const matchingNames: string[] = [];
  for (const { name } of tables) {
    const rows = await queryRows(
      `SELECT FROM ${name} AS table_row, unnest($1::text[]) AS search_text
       WHERE strpos(table_row::text, search_text) > 0 LIMIT 1`,
      [texts],
    );
    if (rows.length > 0) matchingNames.push(name.replace('public.', ''));
  }
  return matchingNames;
}

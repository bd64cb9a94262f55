import { CATEGORIES, SKILL_LEVELS } from '@riffcue/contracts';

export interface BulkDataSizes {
  userCount: number;
  postCount: number;
  /** Upper bounds: a duplicate like or follow is dropped. */
  likeCount: number;
  followCount: number;
  commentCount: number;
  /** The number of users that `heavyFollower` follows. */
  heavyFollowingCount: number;
}

const QUIET_USER_COUNT = 5;

// Each list starts with its most frequent value.
const INSTRUMENTS = 'guitar piano vocals bass drums other'.split(' ');
const TUNINGS = ['Standard', 'Drop D', 'Half-step down', 'Open G', 'DADGAD'];
const CHORDS = 'G C D Am Em F A E Dm Bm Bb F#m G/B Cmaj7 B7 Dsus4 Eb Bm7b5'.split(' ');
const NAMES = 'Alex Maria Sam José Mia Noah Zoë Kai Lena Omar Yuki Björn Priya Theo'.split(' ');
const BRANDS = 'Fender Boss Gibson Yamaha Marshall Vox Ibanez Roland Orange Nord'.split(' ');
// A caption draws on one of these lists, so a word never meets a word of the other list.
const VOCABULARIES = [
  'slow blues lick bend shuffle turnaround slide vibrato minor pentatonic delta café'.split(' '),
  'fast metal riff gallop breakdown sweep chug tremolo phrygian djent blast doom'.split(' '),
];

/** Returns a SQL expression in [0, 1) that depends only on seed and the row number `n`. */
function buildUniform(seed: number): string {
  return `((hashint4extended(n, ${seed}) & 4294967295) / 4294967296::float8)`;
}

/** Returns a SQL expression in [1, count]. A larger skew favours small values. */
function buildNumber(count: number, seed: number, skew = 1): string {
  return `(1 + floor(${count} * ${buildUniform(seed)} ^ ${skew})::integer)`;
}

function buildChoice(values: readonly string[], seed: number): string {
  return `(ARRAY['${values.join("', '")}'])[${buildNumber(values.length, seed, 2)}]`;
}

function buildId(table: 'user' | 'post' | 'gear', numberExpression: string): string {
  return `md5('${table}' || (${numberExpression}))::uuid`;
}

function buildWords(vocabulary: string[]): string {
  return `concat_ws(' ', ${[10, 11, 12, 13].map((seed) => buildChoice(vocabulary, seed))})`;
}

/** Returns the statements that insert rows. `$1` is the array of the three signed-in user ids. */
export function buildInsertStatements(sizes: BulkDataSizes): string[] {
  const { userCount, postCount, likeCount, commentCount, followCount, heavyFollowingCount } = sizes;
  const activeUserCount = userCount - QUIET_USER_COUNT;
  const [popularUser, heavyFollower, quietFollower] = [1, 2, 3].map((n) => `($1::uuid[])[${n}]`);
  const anyUser = buildId('user', buildNumber(userCount, 20));
  // As skewed as the authors, in the reverse order, so that a prolific author is not a heavy follower.
  const anyFollower = buildId(
    'user',
    `${activeUserCount + 1} - ${buildNumber(activeUserCount, 20, 2)}`,
  );
  const recentPost = buildId('post', `${postCount + 1} - ${buildNumber(postCount, 21, 3)}`);
  const buildReactions = (rowCount: number): string =>
    `SELECT ${anyUser}, ${recentPost}, now() - ${buildUniform(22)} * interval '28 days',
       ${buildUniform(22)} < 0.25 FROM generate_series(1, ${rowCount}) AS n`;

  return [
    `INSERT INTO users (id, email, handle, display_name, skill_level, instruments, created_at)
     SELECT ${buildId('user', 'n')}, 'bulk' || n || '@example.com',
       lower(unaccent(${buildChoice(NAMES, 1)})) || '_' || n, ${buildChoice(NAMES, 1)},
       ${buildChoice(SKILL_LEVELS, 2)}, ARRAY[${buildChoice(INSTRUMENTS, 3)}], now() - n * interval '1 minute'
     FROM generate_series(1, ${userCount}) AS n`,

    `INSERT INTO gear_items (id, user_id, type, name, sort_index)
     SELECT ${buildId('gear', buildId('user', 'n'))}, ${buildId('user', 'n')}, 'instrument',
       ${buildChoice(BRANDS, 4)} || ' M' || ${buildNumber(200, 5, 2)}, 0
     FROM generate_series(1, ${userCount}) AS n`,

    // The quiet users wrote the oldest posts, and popularUser every 500th.
    `INSERT INTO posts (id, author_id, caption, category, difficulty, instrument, tuning, tab_text,
       status, duration_ms, video_key, thumbnail_key, created_at, published_at)
     SELECT ${buildId('post', 'n')},
       CASE WHEN n <= 50 THEN ${buildId('user', `${userCount} - n % ${QUIET_USER_COUNT}`)}
         WHEN n % 500 = 0 THEN ${popularUser}
         ELSE ${buildId('user', buildNumber(activeUserCount, 6, 2))} END,
       CASE WHEN n % 2 = 0 THEN ${VOCABULARIES.map(buildWords).join(' ELSE ')} END
         || ' take ' || ${buildNumber(20_000, 14, 3)},
       ${buildChoice(CATEGORIES, 7)}, ${buildChoice(SKILL_LEVELS, 8)}, ${buildChoice(INSTRUMENTS, 9)},
       CASE WHEN ${buildChoice(INSTRUMENTS, 9)} IN ('guitar', 'bass') THEN ${buildChoice(TUNINGS, 15)} ELSE '' END,
       CASE WHEN n % 5 = 0 THEN repeat(E'e|--0--2--3--|\\n', 6) END,
       'published', 20000, 'bulk/video.mp4', 'bulk/thumbnail.jpg', created_at, created_at
     FROM generate_series(1, ${postCount}) AS n,
       LATERAL (SELECT now() - (1 - n / ${postCount}::float8) * interval '365 days') AS age (created_at)`,

    `INSERT INTO chord_marks (post_id, mark_index, at_ms, chord)
     SELECT ${buildId('post', '1 + n / 4 * 3')}, n % 4, n % 4 * 4000, ${buildChoice(CHORDS, 16)}
     FROM generate_series(0, ${postCount} / 3 * 4 - 1) AS n`,

    `INSERT INTO post_gear (post_id, gear_id, sort_index)
     SELECT posts.id, gear_items.id, 0 FROM posts JOIN gear_items ON user_id = author_id
     WHERE category = 'riff'`,

    `INSERT INTO likes (user_id, post_id, created_at, is_scored)
     SELECT DISTINCT ON (1, 2) * FROM (${buildReactions(likeCount)}) AS reactions (a, b, c, d)`,

    `INSERT INTO comments (author_id, post_id, created_at, is_scored, text)
     SELECT *, 'Lovely tone' FROM (${buildReactions(commentCount)}) AS reactions (a, b, c, d)`,

    `INSERT INTO follows (follower_id, followee_id, created_at)
     SELECT DISTINCT ON (1, 2) follower_id, followee_id, now() - n * interval '1 second' FROM (
       SELECT n, ${anyFollower}, ${buildId('user', buildNumber(activeUserCount, 17, 3))}
         FROM generate_series(1, ${followCount}) AS n
       UNION ALL SELECT n, ${buildId('user', 'n')}, ${popularUser} FROM generate_series(1, ${userCount}) AS n
       UNION ALL SELECT n, ${heavyFollower}, ${buildId('user', `n * (${activeUserCount} / ${heavyFollowingCount})`)}
         FROM generate_series(1, ${heavyFollowingCount}) AS n
       UNION ALL SELECT n, ${quietFollower}, ${buildId('user', `${activeUserCount} + n`)}
         FROM generate_series(1, ${QUIET_USER_COUNT}) AS n
     ) AS pairs (n, follower_id, followee_id)
     WHERE follower_id <> followee_id`,

    'ANALYZE',

    // The rows that the disabled triggers would have written.
    'DELETE FROM user_stats',
    `INSERT INTO user_stats (user_id, follower_count, following_count, post_count)
     SELECT id, sum(follower_count), sum(following_count), sum(post_count) FROM (
       SELECT id, 0, 0, 0 FROM users
       UNION ALL SELECT followee_id, 1, 0, 0 FROM follows
       UNION ALL SELECT follower_id, 0, 1, 0 FROM follows
       UNION ALL SELECT author_id, 0, 0, 1 FROM posts
     ) AS steps (id, follower_count, following_count, post_count)
     GROUP BY id`,
    `INSERT INTO post_stats (post_id, author_id, published_at, like_count, comment_count, score)
     SELECT id, author_id, published_at, coalesce(likes.count, 0), coalesce(comments.count, 0),
       coalesce(likes.sum, 0) + 2 * coalesce(comments.sum, 0)
     FROM posts
       LEFT JOIN (SELECT post_id AS id, count(*), sum(is_scored::integer) FROM likes GROUP BY 1) AS likes USING (id)
       LEFT JOIN (SELECT post_id AS id, count(*), sum(is_scored::integer) FROM comments GROUP BY 1) AS comments USING (id)`,
    'INSERT INTO post_search SELECT * FROM post_search_source ORDER BY published_at',
  ];
}

/** Selects pairs of statements that remove and restore the triggers, foreign keys and plain indexes. */
export const SELECT_MAINTENANCE_STATEMENTS = `
  WITH tables AS (
    SELECT unnest('{users, user_stats, gear_items, follows, posts, post_stats, post_search,
      chord_marks, post_gear, likes, comments}'::regclass[]) AS name
  )
  SELECT format('ALTER TABLE %s DISABLE TRIGGER USER', name) AS remove,
    format('ALTER TABLE %s ENABLE TRIGGER USER', name) AS restore
  FROM tables
  UNION ALL
  SELECT format('ALTER TABLE %s DROP CONSTRAINT %I', name, conname),
    format('ALTER TABLE %s ADD CONSTRAINT %I %s', name, conname, pg_get_constraintdef(oid))
  FROM tables JOIN pg_constraint ON conrelid = name AND contype = 'f'
  UNION ALL
  SELECT format('DROP INDEX %s', indexrelid::regclass), pg_get_indexdef(indexrelid)
  FROM tables JOIN pg_index ON indrelid = name AND NOT indisunique`;

import type { DiscoverCursor } from './discover-cursor';
import type { Queryable } from '../../infra/database/database';
import { PAGE_QUERY_LIMIT } from '../../infra/paging';

/** The number of posts that one extension appends to a snapshot. */
const SNAPSHOT_EXTENSION_SIZE = 200;
const RANK_ORDER = 'score DESC, published_at DESC, post_id DESC';

interface SnapshotEntry {
  id: string;
  /** The 1-based position in the snapshot. */
  entryNumber: number;
}

export async function selectTopPostIds(queryable: Queryable, viewerId: string): Promise<string[]> {
  const { rows } = await queryable.query<{ id: string }>(
    `SELECT post_id AS id FROM post_stats WHERE is_user_visible($1, author_id)
     ORDER BY ${RANK_ORDER} LIMIT $2`,
    [viewerId, PAGE_QUERY_LIMIT],
  );
  return rows.map((row) => row.id);
}

/** Returns the entries after offset whose posts still exist and are visible. */
export async function selectSnapshotEntries(
  queryable: Queryable,
  viewerId: string,
  { snapshotId, offset }: DiscoverCursor,
): Promise<SnapshotEntry[]> {
  const { rows } = await queryable.query<SnapshotEntry>(
    `SELECT id, $3 + entry_number AS "entryNumber"
     FROM unnest((
       SELECT post_ids[$3::integer + 1:] FROM discover_snapshots WHERE id = $2 AND viewer_id = $1
     )) WITH ORDINALITY AS entries (id, entry_number)
     WHERE (SELECT is_user_visible($1, author_id) FROM post_stats WHERE post_id = id)
     ORDER BY entry_number
     LIMIT $4`,
    [viewerId, snapshotId, offset, PAGE_QUERY_LIMIT],
  );
  return rows;
}

export async function insertSnapshot(
  queryable: Queryable,
  viewerId: string,
  { snapshotId, seedPostIds }: DiscoverCursor,
): Promise<void> {
  await queryable.query(
    `INSERT INTO discover_snapshots (viewer_id, id, post_ids) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [viewerId, snapshotId, seedPostIds],
  );
}

/** Appends the highest-ranked posts that the snapshot does not hold yet. */
export async function extendSnapshot(
  queryable: Queryable,
  viewerId: string,
  snapshotId: string,
): Promise<void> {
  await queryable.query(
    `UPDATE discover_snapshots AS snapshot
     SET updated_at = now(), post_ids = post_ids || ARRAY(
       SELECT post_id FROM post_stats
       WHERE post_id NOT IN (SELECT unnest(snapshot.post_ids)) AND is_user_visible($1, author_id)
       ORDER BY ${RANK_ORDER} LIMIT $3
     )
     WHERE id = $2 AND viewer_id = $1`,
    [viewerId, snapshotId, SNAPSHOT_EXTENSION_SIZE],
  );
}

/** Removes up to batchSize rows created before cutoff from the score and returns their number. */
export async function unscoreReactions(
  queryable: Queryable,
  table: 'likes' | 'comments',
  cutoff: Date,
  batchSize: number,
): Promise<number> {
  const { rowCount } = await queryable.query(
    `UPDATE ${table} SET is_scored = false
     WHERE ctid = ANY (ARRAY(
       SELECT ctid FROM ${table} WHERE is_scored AND created_at < $1
       ORDER BY created_at LIMIT $2
       FOR NO KEY UPDATE SKIP LOCKED
     ))`,
    [cutoff, batchSize],
  );
  return rowCount ?? 0;
}

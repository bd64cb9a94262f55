import type { TabSyncPoint } from '@riffcue/contracts';

import type { Queryable } from '../../infra/database/database';

interface SyncedTab {
  postId: string;
  tabText: string;
  points: TabSyncPoint[];
}

export async function selectPendingTabs(queryable: Queryable, limit: number): Promise<SyncedTab[]> {
  const { rows } = await queryable.query<SyncedTab>(
    `SELECT post_id AS "postId", coalesce(tab_text, '') AS "tabText", tab_sync_points AS points
     FROM (SELECT post_id FROM pending_tab_upgrades LIMIT $1) pending
     JOIN posts ON posts.id = post_id`,
    [limit],
  );
  return rows;
}

/** One statement, so that an interrupted upgrade converts no post twice. */
export async function storeUpgradedTabs(queryable: Queryable, tabs: SyncedTab[]): Promise<void> {
  await queryable.query(
    `WITH completed AS (DELETE FROM pending_tab_upgrades WHERE post_id = ANY ($1))
     UPDATE posts SET tab_sync_points = upgraded.points
     FROM unnest($1::uuid[], $2::jsonb[]) AS upgraded (post_id, points)
     WHERE posts.id = upgraded.post_id AND posts.tab_sync_points <> upgraded.points`,
    [tabs.map(({ postId }) => postId), tabs.map(({ points }) => JSON.stringify(points))],
  );
}

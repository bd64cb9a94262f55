import { upgradeSyncPoints } from '@riffcue/music';

import { selectPendingTabs, storeUpgradedTabs } from './tab-upgrade.queries';
import type { Queryable } from '../../infra/database/database';

const BATCH_SIZE = 200;

/** Converts the sync points of each post in pending_tab_upgrades to the current event numbering. */
export async function upgradePendingTabs(queryable: Queryable): Promise<void> {
  let tabs = await selectPendingTabs(queryable, BATCH_SIZE);
  while (tabs.length > 0) {
    await storeUpgradedTabs(
      queryable,
      tabs.map((tab) => ({ ...tab, points: upgradeSyncPoints(tab.tabText, tab.points) })),
    );
    tabs = await selectPendingTabs(queryable, BATCH_SIZE);
  }
}

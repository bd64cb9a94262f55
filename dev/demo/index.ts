import { connectClient } from '@riffcue/server';

import { isDemoDataLoaded, markDemoDataLoaded } from './demo-state.queries';
import { getDemoCredentials } from './demo-users';
import { loadDemoData } from './load-demo-data';

export const TEST_LOGIN = getDemoCredentials('riff_cat');

/** Loads the demo data unless a load has completed, so that later changes to it are kept. */
export async function loadDemoDataOnce(apiUrl: string, databaseUrl: string): Promise<void> {
  const database = await connectClient(databaseUrl);
  try {
    if (await isDemoDataLoaded(database)) return;
    await loadDemoData(apiUrl);
    await markDemoDataLoaded(database);
  } finally {
    await database.end();
  }
}

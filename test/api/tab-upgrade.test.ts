import { createLogger, migrateDatabase } from '@riffcue/server';
import { expect, it } from 'vitest';

import { publishTestPost } from '../support/test-posts';
import { useTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';

const server = useTestServer();

function createTabText(firstRow: string) {
  return [`G|${firstRow}|`, ...[...'DAE'].map((label) => `${label}|-------------|`)].join('\n');
}

function createPoints(eventIndexes: (number | null)[]) {
  return eventIndexes.map((eventIndex, index) => ({ atMs: index * 500, eventIndex }));
}

it('keeps the sync points that release 1.0.0 stored on their notes, and converts them once', async () => {
  const user = await createTestUser(server);
  // Version 1 counts the bend's target as an event.
  const posts = [
    await publishTestPost(user, { tabText: createTabText('-7-b9--5--3--') }),
    await publishTestPost(user, { tabText: createTabText('-7--9--5--3--') }),
  ];
  await server.queryRows('UPDATE posts SET tab_sync_points = $1', [
    JSON.stringify(createPoints([0, 2, null, 3])),
  ]);
  await server.queryRows('DROP TABLE pending_tab_upgrades');
  await server.queryRows("DELETE FROM migrations WHERE name = '042_tab-numbering'");

  for (let startCount = 0; startCount < 2; startCount += 1) {
    await migrateDatabase(server.context.config.databaseUrl, createLogger('silent'));
    const responses = await Promise.all(
      posts.map(({ id }) => user.api.getPost({ params: { id } })),
    );
    expect(responses.map(({ post }) => post.tabSyncPoints)).toEqual([
      createPoints([0, 1, null, 2]),
      createPoints([0, 2, null, 3]),
    ]);
  }
});

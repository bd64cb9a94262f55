import { beforeEach, expect, it } from 'vitest';

import { listIds } from '../support/collect-pages';
import { insertTestPost } from '../support/insert-test-post';
import { useTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';

const server = useTestServer({ environment: { SERVER_ROLES: 'api' } });
beforeEach(() => server.queryRows('DELETE FROM users'));

it.each([
  ['is blocked by the viewer', 'INSERT INTO blocks VALUES ($1, $2)'],
  ['blocks the viewer', 'INSERT INTO blocks VALUES ($2, $1)'],
  ['is suspended', 'UPDATE users SET suspended_at = now() WHERE id = $2 AND id <> $1'],
  ['is being deleted', 'UPDATE users SET deleted_at = now() WHERE id = $2 AND id <> $1'],
])('hides a user who %s from every list', async (_description, statement) => {
  const gear = [{ type: 'amp', name: 'Rare amp' }];
  const [viewer, mutualUser, followee, nonFollowee] = await Promise.all(
    [{}, { instruments: ['drums'] }, { gear }, { gear }].map((profile) =>
      createTestUser(server, profile),
    ),
  );
  await viewer.api.followUser({ params: { id: followee.id } });
  await mutualUser.api.followUser({ params: { id: followee.id } });
  await followee.api.followUser({ params: { id: mutualUser.id } });
  await insertTestPost(server, followee, { gearIds: listIds(followee.gear) });
  const requests = Object.entries({
    listFollowingFeed: {},
    listDiscoverFeed: {},
    explorePosts: {},
    listSuggestedUsers: {},
    searchUsers: { query: { q: followee.handle } },
    suggestGearNames: { query: { q: 'rare' } },
    listFollowers: { params: { id: mutualUser.id } },
    listFollowing: { params: { id: mutualUser.id } },
    listUserPosts: { params: { id: followee.id } },
    listGearPosts: { params: { id: followee.gear[0].id } },
    getUser: { params: { id: followee.id } },
  });
  async function listEndpointsWithResults() {
    const names = [];
    for (const [name, request] of requests) {
      const result = await viewer.api[name](request).catch((error) => {
        expect(error.status).toBe(404);
      });
      if (result?.user || result?.items.length) names.push(name);
    }
    return names;
  }
  expect(await listEndpointsWithResults()).toEqual(requests.map(([name]) => name));

  await server.queryRows(statement, [viewer.id, followee.id]);
  await server.queryRows(statement, [viewer.id, nonFollowee.id]);

  expect(await listEndpointsWithResults()).toEqual([]);
});

import { beforeEach, describe, expect, test } from 'vitest';

import { listIds } from '../support/collect-pages';
import { insertTestPost } from '../support/insert-test-post';
import { useTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';

const server = useTestServer({ environment: { SERVER_ROLES: 'api' } });
beforeEach(() => server.queryRows('DELETE FROM users'));

describe('is_user_visible', () => {
  test.each([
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
});

describe('suggested users', () => {
  test('ranks a shared instrument first, then the nearest level, and omits followees', async () => {
    const profiles = [
      ['drums', 'beginner'],
      ['drums', 'intermediate'],
      ['drums', 'pro'],
      ['piano', 'beginner'],
      ['drums', 'beginner'],
    ];
    const authors = await Promise.all(
      profiles.map(([instrument, skillLevel]) =>
        createTestUser(server, { instruments: [instrument], skillLevel }),
      ),
    );
    for (const author of authors) await insertTestPost(server, author);
    const viewer = await createTestUser(server, {
      instruments: ['bass', 'drums'],
      skillLevel: 'beginner',
    });
    await viewer.api.followUser({ params: { id: authors[4].id } });
    await authors[0].api.followUser({ params: { id: authors[3].id } });

    expect(listIds((await viewer.api.listSuggestedUsers()).items)).toEqual(
      listIds(authors.slice(0, 4)),
    );
  });
});

describe('share pages', () => {
  test('links a guest into the app and shows nothing of the post or user', async () => {
    const author = await createTestUser(server);
    const post = await insertTestPost(server, author, { caption: 'Members only' });

    for (const path of [`posts/${post.id}`, `users/${author.id}`]) {
      const html = await (await fetch(`${server.url}/share/${path}`)).text();
      expect(html).toContain(`href="riffcue://${path}"`);
      expect(html).not.toContain('Members only');
      expect(html).not.toContain(author.handle);
    }
  });

  test('answers 404 for a malformed id without echoing it', async () => {
    const response = await fetch(`${server.url}/share/posts/${encodeURIComponent('<b>x')}`);
    expect(response.status).toBe(404);
    expect(await response.text()).not.toContain('<b>');
  });
});

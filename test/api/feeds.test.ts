import { describe, expect, it } from 'vitest';

import { collectPages, listIds } from '../support/collect-pages';
import { insertTestPost } from '../support/insert-test-post';
import { insertTestUsers } from '../support/insert-test-users';
import { useTestServer } from '../support/test-server';
import { createTestUser, createTestUsers } from '../support/test-users';

const server = useTestServer();

/** Inserts postCount posts by alternating authors and returns their ids, newest first. */
async function insertPosts(authors, postCount, fields) {
  const postIds = [];
  for (let index = 0; index < postCount; index++) {
    postIds.unshift((await insertTestPost(server, authors[index % authors.length], fields)).id);
  }
  return postIds;
}

describe('Following feed', () => {
  it.each([3, 30])(
    'holds the published posts of %i followees, newest first',
    async (followeeCount) => {
      const [viewer, nonFollowee] = await createTestUsers(server, 2);
      expect(await viewer.api.listFollowingFeed()).toEqual({ items: [], nextCursor: null });
      const followees = await insertTestUsers(server, followeeCount, `${viewer.handle}_`);
      await Promise.all(followees.map((params) => viewer.api.followUser({ params })));
      const olderIds = await insertPosts(followees, 35);
      await insertPosts([nonFollowee, viewer], 30);
      const newerIds = await insertPosts(followees.slice(0, 1), 25);
      await insertTestPost(server, followees[0], { status: 'processing' });

      const posts = await collectPages((cursor) =>
        viewer.api.listFollowingFeed({ query: { cursor } }),
      );

      expect(listIds(posts)).toEqual([...newerIds, ...olderIds]);
    },
  );
});

describe('post lists', () => {
  it.each(['listFollowingFeed', 'listUserPosts', 'listGearPosts', 'explorePosts'])(
    '%s neither repeats nor skips a post while others are published and deleted',
    async (endpointName) => {
      const author = await createTestUser(server, { gear: [{ type: 'amp', name: 'AC15' }] });
      const viewer = await createTestUser(server);
      await viewer.api.followUser({ params: { id: author.id } });
      const gearIds = listIds(author.gear);
      const expectedIds = await insertPosts([author], 45, { gearIds });
      const params = { id: endpointName === 'listGearPosts' ? gearIds[0] : author.id };

      const posts = await collectPages(
        (cursor) => viewer.api[endpointName]({ params, query: { q: author.handle, cursor } }),
        async (items) => {
          await insertPosts([author], 3, { gearIds });
          await author.api.deletePost({ params: { id: items.at(-1).id } });
        },
      );

      expect(listIds(posts)).toEqual(expectedIds);
    },
  );

  it('lists unpublished posts to their author only, and counts published ones', async () => {
    const [author, viewer] = await createTestUsers(server, 2);
    const statuses = ['published', 'uploading', 'processing', 'failed'];
    for (const status of statuses) await insertTestPost(server, author, { status });
    const request = { params: { id: author.id } };
    const listStatuses = async ({ api }) =>
      (await api.listUserPosts(request)).items.map((post) => post.status);

    expect(await listStatuses(author)).toEqual(statuses.toReversed());
    expect(await listStatuses(viewer)).toEqual(['published']);
    expect((await viewer.api.getUser(request)).user.postCount).toBe(1);
  });
});

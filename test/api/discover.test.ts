import fc from 'fast-check';
import { beforeAll, beforeEach, expect, it } from 'vitest';

import { collectPages, listIds } from '../support/collect-pages';
import { insertTestPost } from '../support/insert-test-post';
import { useTestServer } from '../support/test-server';
import { createTestUsers } from '../support/test-users';

const server = useTestServer();
let author, viewer, otherViewer;

beforeAll(async () => {
  [author, viewer, otherViewer] = await createTestUsers(server, 3);
});
beforeEach(() => server.queryRows('DELETE FROM posts'));

/** Returns the posts oldest first. */
async function insertPosts(postCount) {
  const posts = [];
  while (posts.length < postCount) posts.push(await insertTestPost(server, author));
  return posts;
}

const fetchPage = (cursor) => viewer.api.listDiscoverFeed({ query: { cursor } });
const listRankedIds = async () => listIds((await fetchPage()).items);
const likePost = ({ api }, { id }) => api.likePost({ params: { id } });
const commentOnPost = ({ api }, { id }) =>
  api.createComment({ params: { id }, body: { text: 'Nice' } });

it('ranks by likes plus twice the comments, and breaks ties by newest', async () => {
  const [threeLikes, twoLikes, oneComment, oneLike, older, newer] = await insertPosts(6);
  for (const user of [author, viewer, otherViewer]) await likePost(user, threeLikes);
  for (const user of [viewer, otherViewer]) await likePost(user, twoLikes);
  await commentOnPost(viewer, oneComment);
  await likePost(viewer, oneLike);
  await likePost(viewer, older);
  await viewer.api.unlikePost({ params: { id: older.id } });
  await insertTestPost(server, author, { status: 'processing' });

  expect(await listRankedIds()).toEqual(
    listIds([threeLikes, oneComment, twoLikes, oneLike, newer, older]),
  );
});

it('stops scoring a like or comment after 7 days and still counts it', async () => {
  const [unexpired, expired, newest] = await insertPosts(3);
  for (const [post, age] of [
    [unexpired, '167 hours 55 minutes'],
    [expired, '168 hours 1 second'],
  ]) {
    await likePost(viewer, post);
    await commentOnPost(viewer, post);
    for (const table of ['likes', 'comments']) {
      await server.queryRows(
        `UPDATE ${table} SET created_at = now() - $2::interval WHERE post_id = $1`,
        [post.id, age],
      );
    }
  }

  await server.runRecurringJob('expire_scores');

  expect((await fetchPage()).items).toMatchObject([
    { id: unexpired.id },
    { id: newest.id },
    { id: expired.id, likeCount: 1, commentCount: 1 },
  ]);
  await viewer.api.unlikePost({ params: { id: expired.id } });
  expect(await server.queryRows('SELECT score FROM post_stats ORDER BY published_at')).toEqual([
    { score: 3 },
    { score: 0 },
    { score: 0 },
  ]);
});

it('returns every post once while scores change, past the first snapshot extension', async () => {
  const posts = await insertPosts(250);
  const pendingPosts = [...posts];
  for (const post of posts.slice(100, 110)) await likePost(viewer, post);

  const listedPosts = await collectPages(fetchPage, async (items) => {
    // A returned post falls below the cursor, and an unseen post rises above it.
    await viewer.api.unlikePost({ params: { id: items[0].id } });
    await commentOnPost(viewer, pendingPosts.shift());
  });

  expect(listIds(listedPosts).sort()).toEqual(listIds(posts).sort());
});

it('returns the same page for a repeated cursor, and fills the gaps of deleted posts', async () => {
  const postIds = listIds(await insertPosts(70)).reverse();
  const { nextCursor } = await fetchPage();
  const [secondPage, repeatedPage] = await Promise.all([
    fetchPage(nextCursor),
    fetchPage(nextCursor),
  ]);
  expect(listIds(secondPage.items)).toEqual(postIds.slice(20, 40));
  expect(repeatedPage).toEqual(secondPage);

  await server.queryRows('DELETE FROM posts WHERE id = ANY ($1)', [postIds.slice(40, 45)]);

  expect(listIds((await fetchPage(secondPage.nextCursor)).items)).toEqual(postIds.slice(45, 65));
});

it('ends the list for another user’s snapshot and for an expired one', async () => {
  await insertPosts(45);
  const { nextCursor: cursor } = await fetchPage((await fetchPage()).nextCursor);
  const emptyPage = { items: [], nextCursor: null };
  expect(await otherViewer.api.listDiscoverFeed({ query: { cursor } })).toEqual(emptyPage);

  await server.queryRows(`UPDATE discover_snapshots SET updated_at = now() - interval '25 hours'`);
  await server.runRecurringJob('prune_discover_snapshots');

  expect(await fetchPage(cursor)).toEqual(emptyPage);
});

it('answers an arbitrary cursor with a page or a 422', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array({ maxLength: 36, size: 'max' }), async (bytes) => {
      const result = await fetchPage(Buffer.from(bytes).toString('base64url')).catch(
        (error) => error,
      );
      expect([undefined, 422]).toContain(result.status);
    }),
    { seed: 1, numRuns: 60, examples: [[new Uint8Array(35).fill(255)]] },
  );
});

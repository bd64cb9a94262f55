import { expect, it } from 'vitest';

import { collectPages, listIds } from '../support/collect-pages';
import { findCounterMismatches, findTablesContaining } from '../support/database-checks';
import { insertTestPost } from '../support/insert-test-post';
import { useTestServer } from '../support/test-server';
import { createTestUser, createTestUsers } from '../support/test-users';

const server = useTestServer();

it('sets likes and saves idempotently and independently', async () => {
  const [author, viewer] = await createTestUsers(server, 2);
  const params = await insertTestPost(server, author);
  const getPost = async () => (await viewer.api.getPost({ params })).post;

  for (const name of ['likePost', 'likePost', 'savePost', 'savePost'] as const)
    await viewer.api[name]({ params });
  expect(await getPost()).toMatchObject({ likeCount: 1, isLiked: true, isSaved: true });
  expect((await author.api.getPost({ params })).post).toMatchObject({
    likeCount: 1,
    isLiked: false,
    isSaved: false,
  });

  await viewer.api.unlikePost({ params });
  await viewer.api.unlikePost({ params });
  expect(await getPost()).toMatchObject({ likeCount: 0, isLiked: false, isSaved: true });
  expect(listIds((await viewer.api.listSavedPosts()).items)).toEqual([params.id]);

  await viewer.api.unsavePost({ params });
  expect(await viewer.api.listSavedPosts()).toEqual({ items: [], nextCursor: null });
});

it('pages Saved by time of saving, without the posts of a blocked author', async () => {
  const [author, blockedAuthor, viewer] = await createTestUsers(server, 3);
  const posts = await Promise.all(Array.from({ length: 23 }, () => insertTestPost(server, author)));
  for (const params of [...posts, await insertTestPost(server, blockedAuthor)])
    await viewer.api.savePost({ params });
  await blockedAuthor.api.blockUser({ params: { id: viewer.id } });

  const savedPosts = await collectPages((cursor) =>
    viewer.api.listSavedPosts({ query: { cursor } }),
  );
  expect(listIds(savedPosts)).toEqual(listIds(posts).reverse());
});

it('refuses a like, save or comment on an unpublished post', async () => {
  const author = await createTestUser(server);
  const params = await insertTestPost(server, author, { status: 'processing' });
  for (const name of ['likePost', 'savePost', 'createComment'] as const) {
    await expect(author.api[name]({ params, body: { text: 'Early' } })).rejects.toMatchObject({
      code: 'not_found',
    });
  }
});

it('deleting a post deletes its likes, saves, comments and notifications', async () => {
  const [author, viewer] = await createTestUsers(server, 2);
  const params = await insertTestPost(server, author);
  await viewer.api.likePost({ params });
  await viewer.api.savePost({ params });
  await viewer.api.createComment({ params, body: { text: 'Nice' } });

  await author.api.deletePost({ params });

  // The queue holds the job that deletes the post's files.
  expect(await findTablesContaining(server, [params.id])).toEqual([
    'graphile_worker._private_jobs',
  ]);
  expect((await viewer.api.listSavedPosts()).items).toEqual([]);
  expect(await author.api.getUnreadCount()).toEqual({ unreadCount: 0 });
  await expect(viewer.api.unlikePost({ params })).rejects.toMatchObject({ code: 'not_found' });
});

it('keeps counters equal to rows after 200 concurrent likes, unlikes, comments and deletions', async () => {
  const [author, ...users] = await createTestUsers(server, 21);
  const keptPost = await insertTestPost(server, author);
  const deletedPost = await insertTestPost(server, author);
  const body = { text: 'Concurrent' };
  const operations: (() => Promise<unknown>)[] = [];
  for (const { api } of users) {
    for (const params of [keptPost, deletedPost]) {
      const { comment } = await api.createComment({ params, body });
      const postOperations = [
        () => api.likePost({ params }),
        () => api.unlikePost({ params }),
        () => api.likePost({ params }),
        () => api.createComment({ params, body }),
        () => api.deleteComment({ params: { id: comment.id } }),
      ];
      operations.push(
        ...postOperations.map(
          (runOperation) => () =>
            runOperation().catch((error) => {
              if (params !== deletedPost || error.code !== 'not_found') throw error;
            }),
        ),
      );
    }
  }
  expect(operations).toHaveLength(200);
  operations.splice(20, 0, () => author.api.deletePost({ params: deletedPost }));

  await Promise.all(operations.map((runOperation) => runOperation()));

  expect(await findCounterMismatches(server)).toEqual([]);
  const likes = await server.queryRows('SELECT FROM likes WHERE post_id = $1', [keptPost.id]);
  const { post } = await author.api.getPost({ params: keptPost });
  expect(post).toMatchObject({ likeCount: likes.length, commentCount: users.length });
});

import { beforeAll, beforeEach, expect, it } from 'vitest';

import { collectPages, listIds } from '../support/collect-pages';
import { insertTestPost } from '../support/insert-test-post';
import { useTestServer } from '../support/test-server';
import { createTestUsers, type TestUser } from '../support/test-users';

const server = useTestServer();
let postAuthor: TestUser;
let commenter: TestUser;
let params: { id: string };

beforeAll(async () => {
  [postAuthor, commenter] = await createTestUsers(server, 2);
});
beforeEach(async () => {
  params = await insertTestPost(server, postAuthor);
});

async function createComment(user: TestUser, text: string, idempotencyKey?: string) {
  return (await user.api.createComment({ params, body: { text }, idempotencyKey })).comment;
}

async function listComments(user = postAuthor) {
  return (await user.api.listComments({ params })).items;
}

async function getCommentCount() {
  return (await postAuthor.api.getPost({ params })).post.commentCount;
}

it('stores text verbatim, apart from outer whitespace and line endings', async () => {
  const comment = await createComment(commenter, "  <b>0:12</b>\r\n'); -- 100% \n");

  expect(comment).toMatchObject({
    text: "<b>0:12</b>\n'); -- 100%",
    deleted: false,
    author: { handle: commenter.handle },
  });
  expect(await listComments()).toEqual([comment]);
  expect(await getCommentCount()).toBe(1);
});

it('accepts 500 code points and rejects 501 or blank text', async () => {
  const text = '🎸'.repeat(500);
  expect((await createComment(commenter, text)).text).toBe(text);
  await expect(createComment(commenter, `${text}!`)).rejects.toMatchObject({
    status: 422,
    fields: { text: 'Max 500 characters' },
  });
  await expect(createComment(commenter, ' \n')).rejects.toMatchObject({
    fields: { text: 'Write a comment first' },
  });
});

it('pages newest first without repeats while comments arrive', async () => {
  const comments = [];
  for (let index = 0; index < 25; index++)
    comments.unshift(await createComment(commenter, `Comment ${index}`));

  const listedComments = await collectPages(
    (cursor) => postAuthor.api.listComments({ params, query: { cursor } }),
    () => createComment(commenter, 'Later comment'),
  );
  expect(listIds(listedComments)).toEqual(listIds(comments));
});

it('creates one comment for concurrent requests with one idempotency key', async () => {
  const comments = await Promise.all(
    [1, 2, 3].map(() => createComment(commenter, 'Once', 'key-1')),
  );

  expect(new Set(listIds(comments)).size).toBe(1);
  expect(await getCommentCount()).toBe(1);
  await expect(createComment(commenter, 'Other text', 'key-1')).rejects.toMatchObject({
    code: 'invalid_state',
  });
  expect((await createComment(postAuthor, 'Once', 'key-1')).authorId).toBe(postAuthor.id);
});

it('deletes a comment and its notification for its author', async () => {
  const { id } = await createComment(commenter, 'Regret');
  await commenter.api.deleteComment({ params: { id } });

  expect(await listComments()).toEqual([]);
  expect(await getCommentCount()).toBe(0);
  expect(JSON.stringify(await postAuthor.api.listNotifications())).not.toContain('Regret');
});

it('returns hidden text in no response once the post’s author hides it', async () => {
  const { id } = await createComment(commenter, 'Insult', 'key-2');
  await postAuthor.api.deleteComment({ params: { id } });

  const hiddenComment = { id, text: '', deleted: true };
  expect(await listComments(commenter)).toMatchObject([hiddenComment]);
  expect(await createComment(commenter, 'Insult', 'key-2')).toMatchObject(hiddenComment);
  expect(JSON.stringify(await postAuthor.api.listNotifications())).not.toContain('Insult');
});

it('hides the comments of both sides of a block from each other', async () => {
  const [blocker, blockedUser] = await createTestUsers(server, 2);
  const blockerComment = await createComment(blocker, 'First');
  const blockedComment = await createComment(blockedUser, 'Second');
  await blocker.api.blockUser({ params: { id: blockedUser.id } });

  expect(listIds(await listComments(blocker))).toEqual([blockerComment.id]);
  expect(listIds(await listComments(blockedUser))).toEqual([blockedComment.id]);
  expect(await listComments()).toHaveLength(2);
});

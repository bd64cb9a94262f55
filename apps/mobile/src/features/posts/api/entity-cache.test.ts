import { QueryClient } from '@tanstack/react-query';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  findCachedPost,
  removeCachedPost,
  removeCachedUser,
  updateCachedPost,
  updateCachedUser,
} from './entity-cache';

const FEED_KEY = ['listDiscoverFeed', {}];
const POST_KEY = ['getPost', { params: { id: 'post-1' } }];
const USER_KEY = ['getUser', { params: { id: 'user-1' } }];
const NOTIFICATIONS_KEY = ['listNotifications', {}];

function buildPost(id, authorId) {
  const author = { id: authorId, isFollowing: false };
  return { id, authorId, author, status: 'published', likeCount: 0, thumbnailUrl: null };
}

function buildPagedData(items) {
  return { pages: [{ items, nextCursor: null }], pageParams: [undefined] };
}

describe('entity cache', () => {
  let client;
  const listItems = (key) => client.getQueryData(key).pages[0].items;

  beforeEach(() => {
    client = new QueryClient();
    const posts = [buildPost('post-1', 'user-1'), buildPost('post-2', 'user-2')];
    client.setQueryData(FEED_KEY, buildPagedData(posts));
    client.setQueryData(POST_KEY, { post: posts[0] });
    client.setQueryData(USER_KEY, { user: { id: 'user-1', isFollowing: false, postCount: 3 } });
    client.setQueryData(
      NOTIFICATIONS_KEY,
      buildPagedData([
        { id: 'like', actorId: 'user-2', targetId: 'post-1' },
        { id: 'follow', actorId: 'user-1', targetId: 'user-1' },
      ]),
    );
  });

  it('updates every copy of a post and keeps the identity of other data', () => {
    const otherPost = listItems(FEED_KEY)[1];
    const notifications = client.getQueryData(NOTIFICATIONS_KEY);
    updateCachedPost(client, 'post-1', (post) => ({ likeCount: post.likeCount + 1 }));

    expect(listItems(FEED_KEY)[0].likeCount).toBe(1);
    expect(client.getQueryData(POST_KEY).post.likeCount).toBe(1);
    expect(listItems(FEED_KEY)[1]).toBe(otherPost);
    expect(client.getQueryData(NOTIFICATIONS_KEY)).toBe(notifications);
    expect(client.getQueryData(FEED_KEY).pageParams).toEqual([undefined]);
  });

  it('updates a user in profiles and in the author of posts', () => {
    updateCachedUser(client, 'user-1', () => ({ isFollowing: true }));

    expect(listItems(FEED_KEY).map((post) => post.author.isFollowing)).toEqual([true, false]);
    expect(client.getQueryData(USER_KEY).user.isFollowing).toBe(true);
  });

  it('leaves an invalidated query invalidated', async () => {
    await client.invalidateQueries({ queryKey: FEED_KEY });
    updateCachedPost(client, 'post-1', () => ({ likeCount: 5 }));

    expect(client.getQueryState(FEED_KEY).isInvalidated).toBe(true);
  });

  it('removes a post with its notifications and lowers postCount once', () => {
    removeCachedPost(client, 'post-1');
    removeCachedPost(client, 'post-1');

    expect(findCachedPost(client, 'post-1')).toBeUndefined();
    expect(findCachedPost(client, 'post-2')).toBe(listItems(FEED_KEY)[0]);
    expect(listItems(NOTIFICATIONS_KEY)).toMatchObject([{ id: 'follow' }]);
    expect(client.getQueryState(POST_KEY).error.code).toBe('not_found');
    expect(client.getQueryData(USER_KEY).user.postCount).toBe(2);
  });

  it('removes a user with their posts and notifications', () => {
    removeCachedUser(client, 'user-1');

    expect(listItems(FEED_KEY)).toMatchObject([{ id: 'post-2' }]);
    expect(listItems(NOTIFICATIONS_KEY)).toMatchObject([{ id: 'like' }]);
    expect(client.getQueryState(USER_KEY).error.code).toBe('not_found');
    expect(client.getQueryState(POST_KEY).error.code).toBe('not_found');
  });
});

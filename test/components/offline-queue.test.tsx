import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { ApiError, invalidateEndpoints, usePagedQuery } from '@/api';
import { Button } from '@/components/ui';
import { OfflineBanner, useOfflineSync } from '@/features/offline';
import { LikeButton, setPostLiked } from '@/features/reactions';
import {
  getCurrentUser,
  listUnsavedData,
  startSession,
  useCurrentUser,
  useSignOut,
} from '@/features/session';

import { waitUntil } from '../support/wait-until';
import { buildOwnProfile, buildPage, buildPost } from './support/builders';
import { setOnline } from './support/connectivity';
import { mockEndpoint } from './support/fake-api';
import { renderScreen } from './support/render-screen';
import { pressButton } from './support/user-actions';

const [firstPost, secondPost] = [buildPost({ likeCount: 10 }), buildPost({ likeCount: 20 })];

function FeedProbe() {
  useOfflineSync();
  const { items } = usePagedQuery('listFollowingFeed');
  return items.map((post) => <LikeButton key={post.id} post={post} />);
}

function SessionProbe() {
  const { signOut } = useSignOut();
  if (!useCurrentUser()) return null;
  return (
    <>
      <OfflineBanner />
      <FeedProbe />
      <Button label="Sign out" onPress={signOut} />
    </>
  );
}

async function renderFeed() {
  mockEndpoint('listFollowingFeed', () => buildPage([firstPost, secondPost]));
  const result = await renderScreen(SessionProbe);
  await screen.findByText('10');
  return result;
}

async function likeOffline(...postIds: string[]) {
  await setOnline(false);
  await act(async () => postIds.forEach((postId) => setPostLiked(postId, true)));
}

it('replays only the last state chosen for a post', async () => {
  const [likePost, unlikePost] = [mockEndpoint('likePost'), mockEndpoint('unlikePost')];
  await renderFeed();
  await likeOffline(firstPost.id, secondPost.id);
  await pressButton('Like, 11 likes');
  expect(await screen.findByText('2 changes will sync later')).toBeOnTheScreen();

  await setOnline(true);
  await waitFor(() => expect(listUnsavedData()).toEqual([]));
  expect(likePost.mock.calls).toMatchObject([[{ params: { id: secondPost.id } }]]);
  expect(unlikePost.mock.calls).toMatchObject([[{ params: { id: firstPost.id } }]]);
  expect(screen.queryByText('Offline')).toBeNull();
});

it.each([
  { code: 'not_found', expectedCounts: ['21'], expectedUnsaved: [] },
  { code: 'forbidden', expectedCounts: ['10', '21'], expectedUnsaved: [] },
  { code: 'internal_error', expectedCounts: ['11', '21'], expectedUnsaved: ['1 unsent change'] },
] as const)(
  'a like that fails with $code does not block the next',
  async ({ code, expectedCounts, expectedUnsaved }) => {
    const likePost = mockEndpoint('likePost').mockRejectedValueOnce(new ApiError(code, code));
    await renderFeed();
    await likeOffline(firstPost.id, secondPost.id);
    await setOnline(true);

    await waitFor(() => expect(likePost).toHaveBeenCalledTimes(2));
    await waitFor(() =>
      expect(screen.getAllByText(/^\d+$/).map(({ props }) => props.children)).toEqual(
        expectedCounts,
      ),
    );
    expect(listUnsavedData()).toEqual(expectedUnsaved);
  },
);

it('a response that predates a confirmed like does not undo it', async () => {
  mockEndpoint('likePost');
  await renderFeed();
  mockEndpoint('listFollowingFeed', async () => {
    setPostLiked(firstPost.id, true);
    await waitUntil('the like is confirmed', () => listUnsavedData().length === 0);
    return buildPage([firstPost, { ...secondPost, likeCount: 30 }]);
  });

  await act(() => invalidateEndpoints('listFollowingFeed'));
  await screen.findByText('30');
  expect(screen.getByRole('button', { name: 'Like, 11 likes' })).toBeSelected();
});

it('an expired session keeps the queue for the same account only', async () => {
  const likePost = mockEndpoint('likePost').mockRejectedValue(
    new ApiError('unauthenticated', 'expired'),
  );
  const { user } = await renderFeed();
  await pressButton('Like, 10 likes');
  await waitFor(() => expect(getCurrentUser()).toBeNull());

  await act(() => startSession({ token: 'second-token', user }));
  await waitFor(() => expect(likePost).toHaveBeenCalledTimes(2));
  await waitFor(() => expect(getCurrentUser()).toBeNull());

  await act(() => startSession({ token: 'other-token', user: buildOwnProfile() }));
  await screen.findByText('10');
  expect(listUnsavedData()).toEqual([]);
  expect(likePost).toHaveBeenCalledTimes(2);
});

it('signing out asks before it discards a change, then leaves nothing in storage', async () => {
  const readStorage = async () =>
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  const { user, services } = await renderFeed();
  await likeOffline(firstPost.id);
  await waitFor(async () => expect(await readStorage()).toContain(secondPost.id));

  await pressButton('Sign out');
  expect(await screen.findByText('This discards 1 unsent change.')).toBeOnTheScreen();
  await pressButton('Cancel');
  expect(getCurrentUser()).toEqual(user);

  await pressButton('Sign out');
  await pressButton('Discard and sign out');
  await waitFor(async () =>
    expect(await readStorage()).not.toMatch(
      new RegExp(`${user.id}|${firstPost.id}|${secondPost.id}`),
    ),
  );
  expect(await services.secretStore.getItem('riffcue.session-token')).toBeNull();
});

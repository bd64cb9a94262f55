import { randomUUID } from 'node:crypto';

import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { ApiError } from '@/api';
import { UserRow } from '@/features/follows';
import { GearPostsScreen } from '@/features/gear';
import { ProfileScreen, UserProfileScreen } from '@/features/profile';

import { buildOwnProfile, buildPage, buildPost, buildUser } from './support/builders';
import { mockEndpoint, setApiReachable } from './support/fake-api';
import { renderScreen } from './support/render-screen';
import { pressButton, pressControl } from './support/user-actions';
import { mockSmallWindow } from './support/window-size';

const findButton = (name) => screen.findByRole('button', { name });

async function renderUserProfile(user) {
  mockEndpoint('getUser', () => ({ user }));
  const result = await renderScreen(UserProfileScreen, {
    params: { userId: user.id },
    routeNames: ['LiveViewer'],
  });
  await screen.findByText('No posts yet');
  return result;
}

beforeEach(() => {
  mockEndpoint('listUserPosts', () => buildPage([]));
  mockEndpoint('listSavedPosts', () => buildPage([]));
});

describe('own profile', () => {
  it('shows the state of each unpublished post and an empty Saved list', async () => {
    const posts = ['uploading', 'processing', 'failed'].map((status) =>
      buildPost({ status, thumbnailUrl: null }),
    );
    mockEndpoint('listUserPosts', () => buildPage(posts));
    await renderScreen(ProfileScreen);
    for (const name of [/Uploading$/, /Processing$/, /Not posted$/]) {
      expect(await findButton(name)).toBeOnTheScreen();
    }

    await pressControl('tab', 'Saved');

    expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
  });

  it('loads the next page of followers at the end of the list', async () => {
    mockEndpoint('listFollowers', ({ query }) =>
      query.cursor
        ? buildPage([buildUser({ handle: 'second_page' })])
        : buildPage([buildUser()], 'next'),
    );
    await renderScreen(ProfileScreen, { user: buildOwnProfile({ followerCount: 2 }) });
    await pressButton('2 Followers');
    await fireEventAsync(await findButton('Follow @low_end'), 'endReached');
    expect(await findButton('Follow @second_page')).toBeOnTheScreen();
  });

  it('refetches the followers when their sheet is pulled down', async () => {
    const listFollowers = mockEndpoint('listFollowers', () => buildPage([]));
    await renderScreen(ProfileScreen);
    await pressButton('0 Followers');
    const emptyTitle = await screen.findByText('No followers yet');

    listFollowers.mockReturnValue(buildPage([buildUser()]));
    await fireEventAsync(emptyTitle, 'refresh');
    expect(await findButton('Follow @low_end')).toBeOnTheScreen();
  });

  it('tags a follower, and removes them after confirmation', async () => {
    const follower = buildUser({ isFollower: true });
    mockEndpoint('listFollowers', () => buildPage([follower]));
    const removeFollower = mockEndpoint('removeFollower');
    await renderScreen(ProfileScreen, { user: buildOwnProfile({ followerCount: 1 }) });

    await pressButton('1 Follower');
    expect(await findButton('Follow back @low_end')).toBeOnTheScreen();
    expect(screen.getByText('Follows you')).toBeOnTheScreen();
    await pressButton('Remove @low_end');
    expect(removeFollower).not.toHaveBeenCalled();
    await pressButton('Remove');

    expect(await screen.findByText('No followers yet')).toBeOnTheScreen();
    expect(removeFollower.mock.calls[0][0].params).toEqual({ id: follower.id });
  });
});

describe('another user’s profile', () => {
  it('shows a follow at once while the server is unreachable', async () => {
    await renderUserProfile(buildUser({ followerCount: 2417, isFollower: true }));
    expect(screen.getByText('Follows you')).toBeOnTheScreen();
    setApiReachable(false);

    await pressButton('Follow back @low_end');

    expect(await findButton('Following @low_end')).toBeOnTheScreen();
    expect(await findButton('2,418 Followers')).toBeOnTheScreen();
  });

  it('opens the live session from the avatar', async () => {
    const sessionId = randomUUID();
    const { getCurrentRoute } = await renderUserProfile(buildUser({ liveSessionId: sessionId }));
    await pressButton('Watch @low_end live');
    expect(getCurrentRoute()).toMatchObject({ name: 'LiveViewer', params: { sessionId } });
  });

  it('passes the profile link to the system share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const user = buildUser();
    await renderUserProfile(user);
    await pressButton('More options');
    await pressButton('Share profile');

    await waitFor(() =>
      expect(share).toHaveBeenCalledWith({
        message: `Hear @low_end on Riffcue: http://api.invalid/share/users/${user.id}`,
      }),
    );
  });

  it('says when the user does not exist', async () => {
    mockEndpoint('getUser').mockRejectedValue(new ApiError('not_found', 'user does not exist'));
    await renderScreen(UserProfileScreen, { params: { userId: randomUUID() } });
    expect(await screen.findByText('Player not found')).toBeOnTheScreen();
  });
});

it('the posts of a gear item open the Player', async () => {
  const post = buildPost();
  mockEndpoint('listGearPosts', () => buildPage([post]));
  const { getCurrentRoute } = await renderScreen(GearPostsScreen, {
    params: { gearId: randomUUID(), name: 'AC15' },
    routeNames: ['Player'],
  });
  await pressButton(`${post.caption}, by @low_end, 0 likes`);
  expect(getCurrentRoute()).toMatchObject({ name: 'Player', params: { postId: post.id } });
});

describe('a user row on a small screen with large text', () => {
  mockSmallWindow();

  it('follows from an icon that keeps the full accessible name', async () => {
    const followUser = mockEndpoint('followUser');
    await renderScreen(() => <UserRow user={buildUser({ isFollower: true })} />);
    expect(screen.queryByText('Follow back')).toBeNull();

    await pressButton('Follow back @low_end');
    await waitFor(() => expect(followUser).toHaveBeenCalledTimes(1));
  });
});

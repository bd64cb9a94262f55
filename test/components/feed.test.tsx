import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ApiError, invalidateEndpoints, queryClient, setIsOnline } from '@/api';
import { FeedScreen } from '@/features/feed';
import { removeCachedPost } from '@/features/posts';

import { buildPage, buildPost } from './support/builders';
import { mockEndpoint } from './support/fake-api';
import { fakeVideoPlayers } from './support/fake-expo-video';
import { renderScreen } from './support/render-screen';
import { pressButton } from './support/user-actions';

const PAGE_SIZE = { width: 390, height: 844 };
const buildNamedPost = (name: string) => buildPost({ caption: name, videoUrl: name });
const POSTS = ['a', 'b', 'c', 'd', 'e'].map(buildNamedPost);

async function renderFeed(respond: () => unknown) {
  const listFeed = mockEndpoint('listFollowingFeed', respond);
  mockEndpoint('listSuggestedUsers', () => buildPage([]));
  await renderScreen(FeedScreen);
  const layoutEvent = { nativeEvent: { layout: PAGE_SIZE } };
  await act(async () => fireEvent(screen.getByLabelText('Discover'), 'layout', layoutEvent));
  return listFeed;
}

async function scrollPager(pager: ReturnType<typeof screen.getByTestId>, pageIndex: number) {
  const contentSize = { ...PAGE_SIZE, height: POSTS.length * PAGE_SIZE.height };
  const contentOffset = { x: 0, y: pageIndex * PAGE_SIZE.height };
  await act(async () => {
    fireEvent(pager, 'contentSizeChange', contentSize.width, contentSize.height);
    fireEvent.scroll(pager, {
      nativeEvent: { contentOffset, contentSize, layoutMeasurement: PAGE_SIZE },
    });
  });
}

async function scrollToPage(pageIndex: number) {
  await scrollPager(await screen.findByTestId('feed-pager'), pageIndex);
}

/** expected lists the loaded videos in alphabetical order, the playing ones in upper case. */
function waitForPlayers(expected: string) {
  const describePlayers = () =>
    fakeVideoPlayers
      .map(({ source, playing }) => (playing ? source?.uri.toUpperCase() : source?.uri) ?? '')
      .sort((left, right) => left.localeCompare(right))
      .join('');
  return waitFor(() => expect(describePlayers()).toBe(expected));
}

it('plays the page on screen and preloads only its neighbours', async () => {
  await renderFeed(() => buildPage(POSTS));
  await scrollToPage(0);
  await waitForPlayers('Ab');
  await scrollToPage(0.6);
  await waitForPlayers('aBc');
  await scrollToPage(3);
  await waitForPlayers('cDe');
});

it('switches to the next video in the scroll event, before its page renders', async () => {
  await renderFeed(() => buildPage(POSTS));
  await scrollToPage(0);
  await waitForPlayers('Ab');
  const rendering = scrollPager(screen.getByTestId('feed-pager'), 0.6);
  const playingStates = fakeVideoPlayers.map(({ playing }) => playing);
  await rendering;
  expect(playingStates).toEqual([false, true]);
});

it('keeps the active post through a refetch, and moves on when it is deleted', async () => {
  const listFeed = await renderFeed(() => buildPage(POSTS));
  await scrollToPage(1);
  listFeed.mockReturnValue(buildPage([POSTS[0], buildNamedPost('f'), ...POSTS.slice(1)]));
  await act(() => invalidateEndpoints('listFollowingFeed'));
  await waitForPlayers('Bcf');
  await act(async () => removeCachedPost(queryClient, POSTS[1]!.id));
  await waitForPlayers('Cdf');
});

it('shows the newest post after a pull to refresh', async () => {
  const listFeed = await renderFeed(() => buildPage(POSTS));
  await scrollToPage(1);
  await scrollToPage(0);
  listFeed.mockReturnValue(buildPage([buildNamedPost('f'), ...POSTS]));
  await act(() => screen.getByTestId('feed-pager').props.refreshControl.props.onRefresh());
  await waitForPlayers('aF');
});

it('shows a skeleton, then an error whose retry leads to the empty state', async () => {
  let rejectRequest: (error: Error) => void = () => undefined;
  const listFeed = await renderFeed(() => new Promise((_, reject) => (rejectRequest = reject)));
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  await act(async () => rejectRequest(new ApiError('internal_error', 'The query failed')));
  listFeed.mockImplementation(() => buildPage([]));
  await pressButton('Retry');
  await screen.findByText('Follow players to fill your feed');
  await pressButton('Not now');
  expect(screen.queryByText('Post your first jam')).toBeNull();
});

it('waits for the network when nothing is cached', async () => {
  setIsOnline(false);
  await renderFeed(() => buildPage(POSTS));
  await screen.findByText('No network');
  await act(async () => setIsOnline(true));
  await waitForPlayers('A');
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { ApiError } from '@/api';
import { PlayerScreen } from '@/features/player';
import { PlayerPreferencesScreen, usePlayerPreferences } from '@/features/preferences';
import { clearAccountData } from '@/features/session/store/account-data';
import { createNativeVideoCache } from '@/services/native/video-cache';

import { buildOwnProfile, buildPost } from './support/builders';
import { mockEndpoint } from './support/fake-api';
import {
  clearVideoCacheAsync,
  fakeVideoPlayers,
  setVideoCacheSizeAsync,
} from './support/fake-expo-video';
import { renderScreen } from './support/render-screen';
import { pressButton, pressControl } from './support/user-actions';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const CHORD_MARKS = [
  { atMs: 0, chord: 'Am' },
  { atMs: 15_000, chord: 'Bb' },
];

async function renderPlayer(post = buildPost(), options = {}) {
  const getPost = mockEndpoint('getPost', () => ({ post }));
  const result = await renderScreen(PlayerScreen, { params: { postId: post.id }, ...options });
  if (post.status === 'published') await screen.findByLabelText('Pause video');
  return { ...result, getPost, player: fakeVideoPlayers[0]! };
}

function throwNotFound() {
  throw new ApiError('not_found', 'The post does not exist');
}

it.each([
  [29_999, true],
  [30_000, false],
])('sets the loop toggle of a %d ms post to %s', async (durationMs, isLooping) => {
  const { player } = await renderPlayer(buildPost({ durationMs }));
  expect(player).toMatchObject({
    loop: isLooping,
    playing: true,
    preservesPitch: true,
    keepScreenOnWhilePlaying: true,
  });
  await pressButton('Loop');
  expect(player.loop).toBe(!isLooping);
});

it('is silent in the background and releases the player when the screen is left', async () => {
  const { player } = await renderPlayer(buildPost(), { routeNames: ['UserProfile'] });
  for (const state of ['background', 'active'] as const) {
    AppState.currentState = state;
    const { calls } = jest.mocked(AppState.addEventListener).mock;
    await act(async () => calls.forEach(([, listener]) => listener(state)));
    expect(player.playing).toBe(state === 'active');
  }
  await pressButton('@low_end');
  expect(player.playing).toBe(false);
  expect(fakeVideoPlayers).toEqual([]);
});

it('offers Retry instead of Zoom while the video cannot play', async () => {
  const { player } = await renderPlayer();
  await pressButton('Chords and tab');

  await act(async () => player.setStatus('error'));
  await screen.findByText('Couldn’t play this video');
  expect(screen.queryByLabelText('Zoom in')).toBeNull();

  await pressButton('Retry');
  expect(await screen.findByLabelText('Zoom in')).toBeOnTheScreen();
});

it('reloads with a fresh URL after a playback error, and reports a deleted post', async () => {
  const post = buildPost();
  const { getPost, player } = await renderPlayer(post);
  const videoUrl = 'http://api.invalid/renewed.mp4';
  getPost.mockReturnValue({ post: { ...post, videoUrl } });
  await act(async () => player.setStatus('error'));
  await waitFor(() =>
    expect(fakeVideoPlayers).toMatchObject([{ source: { uri: videoUrl }, playing: true }]),
  );

  getPost.mockImplementation(throwNotFound);
  await act(async () => fakeVideoPlayers[0]!.setStatus('error'));
  expect(await screen.findByRole('heading', { name: 'This post is gone' })).toBeOnTheScreen();
});

it('reports the deletion of a post that stays open', async () => {
  const { getPost } = await renderPlayer(buildPost());
  getPost.mockImplementation(throwNotFound);
  await act(async () => jest.advanceTimersByTime(20_000));
  expect(await screen.findByRole('heading', { name: 'This post is gone' })).toBeOnTheScreen();
});

it('bounds the video cache, and clears it at sign-out once the last player is released', async () => {
  const services = { videoCache: createNativeVideoCache() };
  const { player } = await renderPlayer(buildPost(), { services });
  expect(setVideoCacheSizeAsync).toHaveBeenCalledWith(500 * 1024 * 1024);
  expect(player.source?.useCaching).toBe(true);
  clearVideoCacheAsync.mockClear();
  await act(clearAccountData);
  expect(clearVideoCacheAsync).not.toHaveBeenCalled();
  await screen.unmountAsync();
  await waitFor(() => expect(clearVideoCacheAsync).toHaveBeenCalledTimes(1));
});

it('shows only the active chord in the overlay, with the next one prerendered', async () => {
  const chordMarks = ['Am', 'C', 'G'].map((chord, index) => ({ atMs: index * 6000, chord }));
  await renderPlayer(buildPost({ chordMarks }));
  await pressButton('Pause video');
  const listDiagramChords = (includeHiddenElements: boolean) =>
    screen
      .getAllByLabelText(/ frets /, { includeHiddenElements })
      .map(({ props }) => (props['aria-label'] ?? props.accessibilityLabel).split(' ')[0]);
  expect([listDiagramChords(false), listDiagramChords(true)]).toEqual([['Am'], ['Am', 'C']]);
  expect(screen.getByText('C G')).toBeVisible();

  for (let stepCount = 0; stepCount < 3; stepCount += 1) {
    fireEvent(screen.getByLabelText('Video position'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
  }
  await act(() => jest.advanceTimersByTimeAsync(200));
  expect([listDiagramChords(false), listDiagramChords(true)]).toEqual([['C'], ['G', 'C']]);
});

it('seeks, slows down and counts in from the panel, with the screen awake', async () => {
  const { player } = await renderPlayer(buildPost({ chordMarks: CHORD_MARKS }));
  await pressButton('Chords and tab');
  expect(useKeepAwake).toHaveBeenCalled();
  await pressButton('Pause');
  await pressButton('B♭ at 0:15');
  await pressButton('Speed, 100%');
  await pressControl('radio', '25%');
  expect(screen.getByLabelText('Slower')).toBeDisabled();
  expect(player).toMatchObject({ currentTime: 15, playing: false });

  await pressButton('A–B loop');
  await pressButton('Play');
  expect(fakeVideoPlayers.map(({ playing }) => playing)).toEqual([false, true]);
  await waitFor(() => expect(player).toMatchObject({ playing: true, playbackRate: 0.25 }));
  expect(fakeVideoPlayers[1]?.playing).toBe(false);
});

it('offers Edit and Delete to the owner alone', async () => {
  await renderPlayer();
  await pressButton('Post options');
  await screen.findByLabelText('Hide overlays');
  expect(screen.queryByLabelText(/^(Edit|Delete)$/)).toBeNull();
  await screen.unmountAsync();

  const user = buildOwnProfile();
  const post = buildPost({ author: user });
  const { getCurrentRoute } = await renderPlayer(post, { user, routeNames: ['EditPost'] });
  await pressButton('Post options');
  await pressButton('Edit');
  expect(getCurrentRoute()).toMatchObject({ name: 'EditPost', params: { postId: post.id } });
});

it('shows an unpublished post as processing, then plays it', async () => {
  const post = buildPost();
  const { getPost } = await renderPlayer({ ...post, status: 'processing', videoUrl: null });
  await screen.findByRole('heading', { name: 'Processing' });
  getPost.mockReturnValue({ post });
  expect(await screen.findByLabelText('Pause video')).toBeOnTheScreen();
});

it('retries a failed post that has no upload job on this device', async () => {
  const post = buildPost();
  const retryPost = mockEndpoint('retryPost', () => ({ post }));
  const { getPost } = await renderPlayer({
    ...post,
    status: 'failed',
    failureCode: 'processing_failed',
  });
  await screen.findByText('Something went wrong on our side.');
  getPost.mockReturnValue({ post });

  await pressButton('Retry');

  expect(await screen.findByLabelText('Pause video')).toBeOnTheScreen();
  expect(retryPost.mock.lastCall[0].params).toEqual({ id: post.id });
});

it('stores the player preferences until sign-out', async () => {
  await renderScreen(PlayerPreferencesScreen);
  await pressControl('switch', 'Left-handed view');
  await pressControl('radio', 'Piano');
  expect(usePlayerPreferences.getState()).toMatchObject({
    isLeftHanded: true,
    diagramInstrument: 'piano',
  });
  await act(clearAccountData);
  expect(screen.getByLabelText('Left-handed view')).not.toBeChecked();
});

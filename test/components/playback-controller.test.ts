import { Platform } from 'react-native';

import { createPlaybackController } from '@/features/playback/engine/playback-controller';

import { FakeVideoPlayer, fakeVideoPlayers } from './support/fake-expo-video';

const SETTINGS = {
  startMs: 0,
  durationMs: 20_000,
  isLoopEnabled: false,
  hasCountIn: false,
  isSuspended: false,
};
const advanceTime = (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs);

function createFixture(settings = {}) {
  const controller = createPlaybackController({ ...SETTINGS, ...settings });
  const player = new FakeVideoPlayer({ uri: 'file:///video.mp4' });
  controller.attachPlayer(player);
  return { controller, player, getState: controller.stateStore.getState };
}

afterEach(() => {
  jest.clearAllTimers();
  fakeVideoPlayers.length = 0;
});

it('stops at durationMs, and restarts from 0 on the next play', async () => {
  const { controller, player, getState } = createFixture();
  controller.play();
  await advanceTime(21_000);
  expect(getState()).toMatchObject({ isPlaying: false, hasEnded: true });
  controller.play();
  await advanceTime(1000);
  expect(player.currentTime).toBeCloseTo(1);
});

it('loops a whole file natively and wraps the clock with it', async () => {
  const { controller, player } = createFixture({ isLoopEnabled: true });
  controller.play();
  await advanceTime(40_200);
  expect(player.loop).toBe(true);
  expect(controller.getPositionMs()).toBeCloseTo(200);
});

it('wraps the clock when the player loops just before the clock ends', async () => {
  const { controller, player } = createFixture({ isLoopEnabled: true });
  controller.play();
  await advanceTime(19_970);
  player.currentTime = 0;
  player.setStatus('loading');
  player.setStatus('readyToPlay');
  await advanceTime(200);
  expect(controller.getPositionMs()).toBeCloseTo(200, -1);
});

it('holds the clock behind the player by the frame lag, until the next seek', async () => {
  const { controller } = createFixture();
  controller.play();
  await advanceTime(1000);
  controller.setFrameLag(20);
  await advanceTime(2000);
  expect(controller.getPositionMs()).toBeCloseTo(2980);

  controller.seekTo(5000);
  await advanceTime(1000);
  expect(controller.getPositionMs()).toBeCloseTo(6000);
});

it('plays only the trim range, with positions relative to startMs', async () => {
  const trim = { startMs: 5000, durationMs: 4000, isLoopEnabled: true };
  const { controller, player } = createFixture(trim);
  expect(player.currentTime).toBe(5);
  controller.play();
  await advanceTime(5000);
  expect(player.currentTime).toBeCloseTo(6);
  expect(controller.getPositionMs()).toBeCloseTo(1000, -1);

  controller.pause();
  controller.updateSettings({ ...SETTINGS, ...trim, startMs: 4000 });
  expect(controller.getPositionMs()).toBeCloseTo(2000, -1);
  controller.updateSettings({ ...SETTINGS, ...trim, startMs: 10_000 });
  expect([controller.getPositionMs(), player.currentTime]).toEqual([0, 10]);
});

it('does not start a paused player when the rate changes', async () => {
  const { controller, player } = createFixture();
  controller.setPlaybackRate(0.5);
  expect(player.playing).toBe(false);
  controller.play();
  await advanceTime(2000);
  expect(controller.getPositionMs()).toBeCloseTo(1000);
});

it.each([
  ['web', 1000, [[1]], 1500],
  ['web', 19_980, [[0]], 500],
  ['android', 1000, [], 1500],
])(
  'on %s, a rate change at %i ms seeks to %j',
  async (platformName, positionMs, expectedSeeks, expectedPositionMs) => {
    const platform = jest.replaceProperty(Platform, 'OS', platformName);
    const { controller, player } = createFixture({ isLoopEnabled: true });
    controller.play();
    await advanceTime(positionMs);
    const setCurrentTime = jest.spyOn(player, 'currentTime', 'set');
    controller.setPlaybackRate(0.5);
    platform.restore();
    expect(setCurrentTime.mock.calls).toEqual(expectedSeeks);
    await advanceTime(1000);
    expect(controller.getPositionMs()).toBeCloseTo(expectedPositionMs);
  },
);

it('seeks to a last note 140 ms before the end of a loop', () => {
  const { controller } = createFixture({ isLoopEnabled: true });
  controller.play();
  controller.seekTo(19_860);
  expect(controller.getPositionMs()).toBe(19_860);
});

it('holds the clock and reports buffering during a stall', async () => {
  const { controller, player, getState } = createFixture();
  controller.play();
  await advanceTime(1000);
  player.setStatus('loading');
  await advanceTime(3000);
  expect(controller.getPositionMs()).toBeCloseTo(1000);
  expect(getState()).toMatchObject({ isPlaying: true, isBuffering: true });
  player.setStatus('readyToPlay');
  await advanceTime(100);
  expect(controller.getPositionMs()).toBeCloseTo(1100);
  expect(getState().isBuffering).toBe(false);
});

it('becomes paused when the system interrupts the player', async () => {
  const { controller, player, getState } = createFixture();
  controller.setPlaybackRate(0.7);
  controller.play();
  await advanceTime(1000);
  player.pause();
  await advanceTime(1000);
  expect(getState()).toMatchObject({ isPlaying: false, isBuffering: false });
});

it('waits for a count-in before each pass of a loop range', async () => {
  const { controller, player, getState } = createFixture({ hasCountIn: true });
  controller.play();
  controller.setLoopRange({ startMs: 4000, endMs: 6000 });
  for (let passCount = 0; passCount < 2; passCount += 1) {
    await advanceTime(3000);
    expect([getState().isCountingIn, player.playing, player.currentTime]).toEqual([true, false, 4]);
    controller.finishCountIn();
    await advanceTime(1900);
    expect(player.currentTime).toBeCloseTo(5.9);
  }
});

it('restarts a loop range before the player reaches endMs', async () => {
  const { controller, player } = createFixture();
  controller.play();
  controller.setLoopRange({ startMs: 4000, endMs: 6000 });
  await advanceTime(1980);
  expect(player.currentTime).toBeCloseTo(4, 1);
  expect(player.playing).toBe(true);
});

it('restarts a loop range by the position of the player, despite a frame lag', async () => {
  const { controller, player } = createFixture();
  controller.setPlaybackRate(0.25);
  controller.play();
  controller.setLoopRange({ startMs: 1000, endMs: 2000 });
  await advanceTime(1000);
  controller.setFrameLag(16);
  await advanceTime(2980);
  expect(player.currentTime).toBeCloseTo(1, 1);
});

it.each(['seekTo', 'scrubTo'])('wraps the clock after %s the end of a loop', async (method) => {
  const { controller, player } = createFixture({ isLoopEnabled: true });
  controller.play();
  await advanceTime(1000);
  controller[method](20_000);
  controller.endScrub();
  expect([controller.getPositionMs(), player.currentTime]).toEqual([0, 0]);
  await advanceTime(200);
  expect(controller.getPositionMs()).toBeCloseTo(200);
});

it('keeps the loop range for a seek inside it and clears it for one outside', () => {
  const { controller, getState } = createFixture();
  controller.setLoopRange({ startMs: 4000, endMs: 6000 });
  controller.seekTo(5000);
  expect(getState().loopRange).not.toBeNull();
  controller.seekTo(6000);
  expect(getState().loopRange).toBeNull();
});

it('is silent during a scrub and resumes from its last position', async () => {
  const { controller, player } = createFixture();
  controller.play();
  controller.scrubTo(3000);
  controller.scrubTo(8000);
  expect([player.playing, controller.getPositionMs()]).toEqual([false, 8000]);
  controller.endScrub();
  await advanceTime(1000);
  expect(player.currentTime).toBeCloseTo(9);
});

it('resumes at the same position and rate on a replacement player', async () => {
  const { controller, player } = createFixture();
  controller.setPlaybackRate(0.5);
  controller.play();
  await advanceTime(4000);
  controller.detachPlayer();
  const replacement = new FakeVideoPlayer({ uri: 'file:///video.mp4' });
  controller.attachPlayer(replacement);
  await advanceTime(2000);
  expect(player.playing).toBe(false);
  expect(replacement.currentTime).toBeCloseTo(3);
});

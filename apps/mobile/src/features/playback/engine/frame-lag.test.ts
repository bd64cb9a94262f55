import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { observeFrameLag } from './frame-lag';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function startVideo() {
  const callbacks = new Map();
  const video = Object.assign(new EventTarget(), {
    currentTime: 2,
    playbackRate: 0.5,
    paused: false,
    requestVideoFrameCallback: (callback) => callbacks.set(1, callback).size,
    cancelVideoFrameCallback: (callbackId) => callbacks.delete(callbackId),
  });
  const onLag = vi.fn();
  const stopObserving = observeFrameLag(video, onLag);
  video.dispatchEvent(new Event('playing'));
  vi.advanceTimersByTime(350);

  function presentFrame(mediaTime: number) {
    callbacks.get(1)?.(0, { mediaTime, expectedDisplayTime: performance.now() + 16 });
    callbacks.clear();
  }
  return { video, onLag, stopObserving, presentFrame };
}

it.each([
  [1.99, 18],
  [2.02, -12],
])('reports a frame at %d s as %d ms behind 2 s, every 500 ms', (mediaTime, expectedLagMs) => {
  const { onLag, presentFrame } = startVideo();
  presentFrame(mediaTime);
  presentFrame(mediaTime);
  expect(onLag.mock.calls).toEqual([[expect.closeTo(expectedLagMs)]]);

  vi.advanceTimersByTime(500);
  presentFrame(mediaTime);
  expect(onLag).toHaveBeenCalledTimes(2);
});

it.each([
  ['a seek', ({ video }) => video.dispatchEvent(new Event('seeked'))],
  ['a pause', ({ video }) => (video.paused = true)],
  ['stopObserving', ({ stopObserving }) => stopObserving()],
])('ignores the frame that directly follows %s', (_, interruptPlayback) => {
  const fixture = startVideo();
  interruptPlayback(fixture);
  fixture.presentFrame(1.99);
  expect(fixture.onLag).not.toHaveBeenCalled();
});

it('reports no lag at normal speed, without reading frames', () => {
  const { video, onLag, presentFrame } = startVideo();
  video.playbackRate = 1;
  video.dispatchEvent(new Event('ratechange'));
  vi.advanceTimersByTime(1000);
  presentFrame(1.99);
  expect(onLag.mock.calls).toEqual([[0]]);
});

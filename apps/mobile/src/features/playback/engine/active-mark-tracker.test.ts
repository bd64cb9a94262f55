import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { createActiveMarkTracker } from './active-mark-tracker';
import { createStoppedAnchor } from './clock-anchor';

const MARKS = [{ atMs: 1000 }, { atMs: 2000 }, { atMs: 3000 }];

function createTrackerFixture() {
  const anchorStore = createStore(() => createStoppedAnchor(0));
  const tracker = createActiveMarkTracker(anchorStore, MARKS);
  const unsubscribe = tracker.subscribe(() => undefined);
  const runClock = (positionMs: number, rate = 1, maximumMs = 90_000) =>
    anchorStore.setState({ positionMs, rate, maximumMs, minimumMs: 0, timestampMs: Date.now() });
  const stopClock = (positionMs: number) => anchorStore.setState(createStoppedAnchor(positionMs));
  return { getIndex: tracker.getIndex, runClock, stopClock, unsubscribe };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it.each([0.25, 1, 1.25])(
  'activates a mark 32 ms before its time, to offset rendering, at rate %d',
  (rate) => {
    const { getIndex, runClock } = createTrackerFixture();
    runClock(0, rate);
    vi.advanceTimersByTime(2000 / rate - 33);
    expect(getIndex()).toBe(0);
    vi.advanceTimersByTime(1);
    expect(getIndex()).toBe(1);
  },
);

it('follows a stopped clock to the millisecond', () => {
  const { getIndex, stopClock } = createTrackerFixture();
  expect(getIndex()).toBe(-1);
  stopClock(2000);
  expect(getIndex()).toBe(1);
  stopClock(1999);
  expect(getIndex()).toBe(0);
});

it('keeps the active mark through a small backward correction, but not a large one', () => {
  const { getIndex, runClock } = createTrackerFixture();
  runClock(1980);
  runClock(1950);
  expect(getIndex()).toBe(1);
  runClock(1500);
  expect(getIndex()).toBe(0);
});

it('does not activate the mark at the end of a loop range', () => {
  const { getIndex, runClock } = createTrackerFixture();
  runClock(1000, 1, 2999);
  vi.advanceTimersByTime(5000);
  expect(getIndex()).toBe(1);
});

it('leaves no timer after unsubscribing', () => {
  const { runClock, unsubscribe } = createTrackerFixture();
  runClock(0);
  unsubscribe();
  expect(vi.getTimerCount()).toBe(0);
});

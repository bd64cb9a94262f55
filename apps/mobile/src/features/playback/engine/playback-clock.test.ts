import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createPlaybackClock } from './playback-clock';

const TIME_EVENT_INTERVAL_MS = 500;

/** readPosition maps the milliseconds since set-up to the player's position. */
function createClockFixture(readPosition: (elapsedMs: number) => number) {
  const startTimestampMs = Date.now();
  const getExpectedMs = () => readPosition(Date.now() - startTimestampMs);
  const callbacks = {
    readPlayerPositionMs: vi.fn(getExpectedMs),
    onAdvance: vi.fn(),
    onStall: vi.fn(),
    onEnd: vi.fn(),
  };
  const clock = createPlaybackClock(callbacks);
  setInterval(() => clock.reportPosition(getExpectedMs()), TIME_EVENT_INTERVAL_MS);

  function collectSamples(durationMs: number) {
    return Array.from({ length: durationMs / 10 }, () => {
      vi.advanceTimersByTime(10);
      const positionMs = clock.getPositionMs();
      return { positionMs, errorMs: Math.abs(positionMs - getExpectedMs()) };
    });
  }
  const measureMaximumErrorMs = (durationMs: number) =>
    Math.max(...collectSamples(durationMs).map((sample) => sample.errorMs));
  return { clock, collectSamples, measureMaximumErrorMs, ...callbacks };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it.each([0.25, 0.5, 1, 1.25])('follows the player between time events at rate %d', (rate) => {
  const { clock, measureMaximumErrorMs } = createClockFixture((elapsedMs) => elapsedMs * rate);
  clock.start(rate, 90_000);
  vi.advanceTimersByTime(40);
  expect(measureMaximumErrorMs(5000)).toBeLessThan(1);
});

it('does not run ahead of a player that starts 180 ms late', () => {
  const fixture = createClockFixture((elapsedMs) => Math.max(0, elapsedMs - 180));
  fixture.clock.start(1, 90_000);
  expect(fixture.measureMaximumErrorMs(1000)).toBeLessThanOrEqual(16);
  expect(fixture.onAdvance).toHaveBeenCalledOnce();
});

it('leads a player that waits after its first audio buffer by at most 24 ms', () => {
  const fixture = createClockFixture((elapsedMs) =>
    Math.max(Math.min(elapsedMs, 21), elapsedMs - 200),
  );
  fixture.clock.start(1, 90_000);
  expect(fixture.measureMaximumErrorMs(300)).toBe(24);
  expect(fixture.measureMaximumErrorMs(1000)).toBeLessThan(1);
});

it('does not read the player during steady playback', () => {
  const { clock, readPlayerPositionMs } = createClockFixture((elapsedMs) => elapsedMs);
  clock.start(1, 90_000);
  vi.advanceTimersByTime(1000);
  readPlayerPositionMs.mockClear();
  vi.advanceTimersByTime(30_000);
  expect(readPlayerPositionMs).not.toHaveBeenCalled();
});

it('holds the seek target while the player still reports its old position', () => {
  const { clock, measureMaximumErrorMs } = createClockFixture((elapsedMs) =>
    elapsedMs < 100 ? 20_000 + elapsedMs : 4900 + elapsedMs,
  );
  clock.stop(5000);
  clock.start(1, 90_000);
  vi.advanceTimersByTime(99);
  expect(clock.getPositionMs()).toBe(5000);
  vi.advanceTimersByTime(40);
  expect(measureMaximumErrorMs(1000)).toBeLessThan(1);
});

it('ignores a time event that was delayed in the JS queue', () => {
  const { clock } = createClockFixture((elapsedMs) => elapsedMs);
  clock.start(1, 90_000);
  vi.advanceTimersByTime(2100);
  clock.reportPosition(1500);
  vi.advanceTimersByTime(100);
  expect(clock.getPositionMs()).toBe(2200);
});

it('never steps back while correcting for a player that runs 3% slow', () => {
  const { clock, collectSamples } = createClockFixture((elapsedMs) => elapsedMs * 0.97);
  clock.start(1, 90_000);
  const samples = collectSamples(10_000);
  const positionsMs = samples.map((sample) => sample.positionMs);
  expect(positionsMs).toEqual([...positionsMs].sort((left, right) => left - right));
  expect(Math.max(...samples.map((sample) => sample.errorMs))).toBeLessThan(22);
});

it('calls onEnd on arrival at endMs and stays before endMs', () => {
  const { clock, onEnd } = createClockFixture((elapsedMs) => elapsedMs * 0.5);
  clock.start(0.5, 1100);
  vi.advanceTimersByTime(2190);
  expect(onEnd).not.toHaveBeenCalled();
  vi.advanceTimersByTime(100);
  expect(onEnd).toHaveBeenCalledOnce();
  expect(clock.getPositionMs()).toBe(1099);
});

it('calls onStall until the player advances, then follows it', () => {
  const fixture = createClockFixture((elapsedMs) => Math.max(0, elapsedMs - 2000));
  fixture.clock.start(1, 90_000);
  vi.advanceTimersByTime(400);
  expect(fixture.onStall).not.toHaveBeenCalled();
  vi.advanceTimersByTime(1700);
  expect(fixture.onStall).toHaveBeenCalled();
  fixture.onStall.mockClear();
  expect(fixture.measureMaximumErrorMs(1000)).toBeLessThan(1);
  expect(fixture.onStall).not.toHaveBeenCalled();
});

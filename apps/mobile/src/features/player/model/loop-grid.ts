import { findActiveMarkIndex } from '@riffcue/music';

import type { LoopRange } from '@/features/playback';
import { clamp } from '@/lib/clamp';

const MIN_LOOP_DURATION_MS = 500;
/** A bar line and a chord change this close together are one musical instant. */
const MERGE_DISTANCE_MS = 150;
/** A dragged edge further than this from every snap point stays where it is dropped. */
const SNAP_DISTANCE_MS = 2500;
const FALLBACK_STEP_MS = 1000;
const FALLBACK_BAR_DURATION_MS = 2400;
const BEATS_PER_BAR = 4;
const MIN_COUNT_IN_BEAT_MS = 375;
const MAX_COUNT_IN_BEAT_MS = 1000;

export type LoopEdge = keyof LoopRange;

export interface LoopGrid {
  /** Rising positions of bar lines, or of chord changes when the post has no synced bars. */
  barTimesMs: readonly number[];
  /** Rising positions that a loop edge snaps to, from 0 to durationMs. */
  snapPointsMs: readonly number[];
  durationMs: number;
}

export function createLoopGrid(
  chordTimesMs: readonly number[],
  barTimesMs: readonly number[],
  durationMs: number,
): LoopGrid {
  const isDistinct = (timeMs: number, otherTimesMs: readonly number[]): boolean =>
    otherTimesMs.every((otherMs) => Math.abs(otherMs - timeMs) > MERGE_DISTANCE_MS);
  const musicalTimesMs = [
    ...chordTimesMs,
    ...barTimesMs.filter((timeMs) => isDistinct(timeMs, chordTimesMs)),
  ];
  const innerTimesMs =
    musicalTimesMs.length > 1
      ? musicalTimesMs
      : Array.from(
          { length: Math.round(durationMs / FALLBACK_STEP_MS) },
          (_, index) => index * FALLBACK_STEP_MS,
        );
  const outerTimesMs = [0, durationMs].filter((timeMs) => isDistinct(timeMs, innerTimesMs));
  return {
    barTimesMs: barTimesMs.length > 1 ? barTimesMs : chordTimesMs,
    snapPointsMs: [...innerTimesMs, ...outerTimesMs].sort((left, right) => left - right),
    durationMs,
  };
}

function snapPosition({ snapPointsMs, durationMs }: LoopGrid, positionMs: number): number {
  const getDistance = (timeMs: number): number => Math.abs(timeMs - positionMs);
  const nearestMs = snapPointsMs.reduce((bestMs, timeMs) =>
    getDistance(timeMs) < getDistance(bestMs) ? timeMs : bestMs,
  );
  return getDistance(nearestMs) <= SNAP_DISTANCE_MS
    ? nearestMs
    : Math.round(clamp(positionMs, 0, durationMs));
}

function isValidRange({ startMs, endMs }: LoopRange): boolean {
  return endMs - startMs >= MIN_LOOP_DURATION_MS;
}

/** Returns the bar that contains positionMs and the next one, or the last two bars. */
export function createDefaultLoopRange(grid: LoopGrid, positionMs: number): LoopRange {
  const { barTimesMs, durationMs } = grid;
  const bars = barTimesMs.map((atMs) => ({ atMs }));
  const barIndex = Math.min(Math.max(0, findActiveMarkIndex(bars, positionMs)), bars.length - 2);
  const fallbackDurationMs = 2 * FALLBACK_BAR_DURATION_MS;
  const startMs =
    barTimesMs[barIndex] ?? Math.max(0, Math.min(positionMs, durationMs - fallbackDurationMs));
  const endMs =
    barIndex < 0 ? startMs + fallbackDurationMs : (barTimesMs[barIndex + 2] ?? durationMs);
  const range = { startMs: snapPosition(grid, startMs), endMs: snapPosition(grid, endMs) };
  return isValidRange(range) ? range : { startMs: 0, endMs: durationMs };
}

/** Returns range with edge snapped near positionMs, or null if that leaves too short a loop. */
export function moveLoopEdge(
  grid: LoopGrid,
  range: LoopRange,
  edge: LoopEdge,
  positionMs: number,
): LoopRange | null {
  const movedRange = { ...range, [edge]: snapPosition(grid, positionMs) };
  return isValidRange(movedRange) ? movedRange : null;
}

/** Returns range with edge at the adjacent snap point, or null if there is no room to move. */
export function stepLoopEdge(
  grid: LoopGrid,
  range: LoopRange,
  edge: LoopEdge,
  direction: -1 | 1,
): LoopRange | null {
  const positionMs = grid.snapPointsMs
    .filter((timeMs) => (timeMs - range[edge]) * direction > 0)
    .at(direction > 0 ? 0 : -1);
  return positionMs === undefined ? null : moveLoopEdge(grid, range, edge, positionMs);
}

/**
 * Returns the wall time between count-in clicks: a quarter of the median bar at playbackRate,
 * halved or doubled into a range that is easy to count along with.
 */
export function computeCountInBeatMs({ barTimesMs }: LoopGrid, playbackRate: number): number {
  const barDurationsMs = barTimesMs
    .slice(1)
    .map((timeMs, index) => timeMs - (barTimesMs[index] ?? 0))
    .filter((barDurationMs) => barDurationMs > 0)
    .sort((left, right) => left - right);
  const medianMs = barDurationsMs[Math.floor((barDurationsMs.length - 1) / 2)];
  let beatMs = (medianMs ?? FALLBACK_BAR_DURATION_MS) / BEATS_PER_BAR / playbackRate;
  while (beatMs < MIN_COUNT_IN_BEAT_MS) beatMs *= 2;
  while (beatMs > MAX_COUNT_IN_BEAT_MS) beatMs /= 2;
  return beatMs;
}

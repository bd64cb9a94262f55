import type { Segment } from './segment-decoder';
import { getRootPitchClass } from './triads';
import type { Frames } from '../signal/frames';
import { createVector } from '../signal/vector';

export const THIRD_INTERVALS = [3, 4];

/** Returns the triad segment's note probabilities, indexed by semitones above its root. */
export function listIntervalFrames(
  { stateIndex, startFrame, endFrame }: Segment,
  pitchClassFrames: Frames,
): Frames {
  const rootPitchClass = getRootPitchClass(stateIndex);
  return pitchClassFrames
    .slice(startFrame, endFrame)
    .map((frame) => createVector(12, (interval) => frame[(rootPitchClass + interval) % 12] ?? 0));
}

export function findStrongestInterval(
  probabilities: Float32Array,
  intervals: readonly number[],
): number {
  return Math.max(...intervals.map((interval) => probabilities[interval] ?? 0));
}

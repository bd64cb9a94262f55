import type { Segment } from '../chords/segment-decoder';
import { getRootPitchClass } from '../chords/triads';
import type { Frames } from '../signal/frames';
import { createVector } from '../signal/vector';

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

export function findStrongerThird(probabilities: Float32Array): number {
  return Math.max(probabilities[3] ?? 0, probabilities[4] ?? 0);
}

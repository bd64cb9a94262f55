import { getRootPitchClass } from '../chords/triads';
import { createVector } from '../signal/vector';

/** Returns the pitch classes' probabilities, indexed by semitones above the triad's root. */
export function rotateToRoot(probabilities: Float32Array, triadIndex: number): Float32Array {
  const rootPitchClass = getRootPitchClass(triadIndex);
  return createVector(12, (interval) => probabilities[(rootPitchClass + interval) % 12] ?? 0);
}

export function findStrongerThird(probabilities: Float32Array): number {
  return Math.max(probabilities[3] ?? 0, probabilities[4] ?? 0);
}

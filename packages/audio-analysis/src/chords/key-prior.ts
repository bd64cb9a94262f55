import type { Segment } from './segment-decoder';
import { getTriadIndex, TRIAD_COUNT } from './triads';
import { type Frames, getFrame } from '../signal/frames';
import { addScaled, copyVector, findMaximumIndex } from '../signal/vector';

/** The triads of a major key and of its relative minor. III is the minor key's dominant. */
const KEY_DEGREES = [
  { semitones: 0, isMinor: false, weight: 1 },
  { semitones: 2, isMinor: true, weight: 0.9 },
  { semitones: 4, isMinor: true, weight: 0.9 },
  { semitones: 4, isMinor: false, weight: 0.3 },
  { semitones: 5, isMinor: false, weight: 1 },
  { semitones: 7, isMinor: false, weight: 1 },
  { semitones: 9, isMinor: true, weight: 0.9 },
];
/** About 20 s to either side, so that the key follows a modulation. */
const KEY_RADIUS_FRAMES = 430;

const KEY_PROFILES = Array.from({ length: 12 }, (_, tonicPitchClass) => {
  const profile = new Float32Array(TRIAD_COUNT);
  for (const { semitones, isMinor, weight } of KEY_DEGREES) {
    profile[getTriadIndex(tonicPitchClass + semitones, isMinor)] = weight;
  }
  return profile;
});

function findKeyProfile(segments: readonly Segment[], centerFrame: number): Float32Array {
  const keyScores = KEY_PROFILES.map((profile) =>
    segments.reduce((sum, { stateIndex, startFrame, endFrame }) => {
      const overlapFrames =
        Math.min(endFrame, centerFrame + KEY_RADIUS_FRAMES) -
        Math.max(startFrame, centerFrame - KEY_RADIUS_FRAMES);
      return sum + Math.max(0, overlapFrames) * (profile[stateIndex] ?? 0);
    }, 0),
  );
  return getFrame(KEY_PROFILES, findMaximumIndex(keyScores));
}

/** Returns frameScores plus keyBonus for the triads of the key that best fits the nearby segments. */
export function applyKeyPrior(
  frameScores: Frames,
  segments: readonly Segment[],
  keyBonus: number,
): Frames {
  return segments.flatMap(({ startFrame, endFrame }) => {
    const profile = findKeyProfile(segments, (startFrame + endFrame) / 2);
    return frameScores
      .slice(startFrame, endFrame)
      .map((scores) => addScaled(copyVector(scores), profile, keyBonus));
  });
}

import type { Segment } from './segment-decoder';
import { getTriadIndex, TRIAD_COUNT } from './triads';
import { computeMeanFrame, type Frames, getFrame } from '../signal/frames';
import { addScaled, copyVector, findMaximum, findMaximumIndex } from '../signal/vector';

/** The triads of a major key and of its relative minor. III is the minor key's dominant. */
const KEY_DEGREES = [
  { semitones: 0, isMinor: false, weight: 1 },
  { semitones: 2, isMinor: true, weight: 0.9 },
  { semitones: 4, isMinor: true, weight: 0.9 },
  { semitones: 4, isMinor: false, weight: 0.7 },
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

/**
 * Returns frameScores plus keyBonus for the triads of the local key. That is the key under which
 * the nearby segments score highest, each with its best triad, so a chord without a third supports
 * the keys of both its major and its minor triad.
 */
export function applyKeyPrior(
  frameScores: Frames,
  segments: readonly Segment[],
  keyBonus: number,
): Frames {
  const keyFits = segments.map(({ startFrame, endFrame }) => {
    const meanScores = computeMeanFrame(frameScores, startFrame, endFrame);
    return Float32Array.from(KEY_PROFILES, (profile) =>
      findMaximum(addScaled(copyVector(meanScores), profile, keyBonus)),
    );
  });
  const findKeyProfile = (centerFrame: number): Float32Array => {
    const keyScores = new Float32Array(KEY_PROFILES.length);
    segments.forEach(({ startFrame, endFrame }, index) => {
      const overlapFrames =
        Math.min(endFrame, centerFrame + KEY_RADIUS_FRAMES) -
        Math.max(startFrame, centerFrame - KEY_RADIUS_FRAMES);
      addScaled(keyScores, getFrame(keyFits, index), Math.max(0, overlapFrames));
    });
    return getFrame(KEY_PROFILES, findMaximumIndex(keyScores));
  };

  return segments.flatMap(({ startFrame, endFrame }) => {
    const profile = findKeyProfile((startFrame + endFrame) / 2);
    return frameScores
      .slice(startFrame, endFrame)
      .map((scores) => addScaled(copyVector(scores), profile, keyBonus));
  });
}

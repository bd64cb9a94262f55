import { expect, it } from 'vitest';

import { applyKeyPrior } from './key-prior';
import { formatTriad, getTriadIndex, TRIAD_COUNT } from './triads';
import { findMaximumIndex } from '../signal/vector';

it('gives chords without a third the modes of the key that their roots imply', () => {
  const roots = [0, 7, 9, 4, 5, 2];
  const frameScores = roots.map((root) => {
    const scores = new Float32Array(TRIAD_COUNT);
    // The overtones of a root slightly favour its major triad.
    scores.set([5.1, 5], getTriadIndex(root, false));
    return scores;
  });
  const segments = roots.map((root, frame) => ({
    stateIndex: getTriadIndex(root, false),
    startFrame: frame,
    endFrame: frame + 1,
  }));

  const triads = applyKeyPrior(frameScores, segments, 1).map((scores) =>
    formatTriad(findMaximumIndex(scores)),
  );

  expect(triads).toEqual(['C', 'G', 'Am', 'Em', 'F', 'Dm']);
});

import { expect, it } from 'vitest';

import { listBarPeriods } from './bar-periods';
import { trackBars } from './track-bars';

const FRAME_COUNT = 300;

/** Tracks bars in audio that has an accent, but no chord, on each of accentFrames. */
function trackAccents(accentFrames: number[]) {
  const attacks = Float32Array.from({ length: FRAME_COUNT }, (_, frame) =>
    Number(accentFrames.includes(frame)),
  );
  const changeLogOdds = attacks.map((attack) => 10 * attack - 5);
  const triadScores = Array.from(attacks, () => new Float32Array(1));
  return [...trackBars(listBarPeriods([attacks]), changeLogOdds, triadScores)].toSorted(
    (left, right) => left - right,
  );
}

it('keeps a bar line that has no accent, and skips an accent within a bar', () => {
  expect(trackAccents([10, 50, 90, 105, 170, 210, 250, 290])).toEqual([
    10, 50, 90, 130, 170, 210, 250, 290,
  ]);
});

it.each([
  ['a drifting tempo', [10, 49, 88, 128, 168, 208, 249, 290]],
  ['a bar with an extra beat', [5, 45, 85, 125, 175, 215, 255, 295]],
])('follows %s', (_name, accentFrames) => {
  expect(trackAccents(accentFrames)).toEqual(accentFrames);
});

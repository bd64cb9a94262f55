import { describe, expect, test } from 'vitest';

import { decodeSegments, type SegmentPriors } from './segment-decoder';

/** Each digit of pattern is the state that scores 1 in that frame; `-` scores no state. */
function decodePattern(
  pattern: string,
  changePenalty: number,
  priors: Partial<SegmentPriors> = {},
) {
  const frameScores = [...pattern].map((digit) =>
    Float32Array.from('012', (state) => Number(state === digit)),
  );
  const changePenalties = new Float32Array(pattern.length).fill(changePenalty);
  return decodeSegments(frameScores, { changePenalties, ...priors })
    .map(({ stateIndex, startFrame, endFrame }) => String(stateIndex).repeat(endFrame - startFrame))
    .join('');
}

describe('decodeSegments', () => {
  test('changes state only where the gain exceeds the penalty', () => {
    expect(decodePattern('0001002222', 0.4)).toBe('0001002222');
    expect(decodePattern('0001002222', 1)).toBe('0000002222');
  });

  test('breaks a tie between states with transitionBonuses', () => {
    expect(decodePattern('0000121212', 2, { transitionBonuses: [[], [], [0.5]] })).toBe(
      '0000222222',
    );
  });

  test('enters a state from the runner-up when the transition from the best state is forbidden', () => {
    expect(decodePattern('0100101222222', 2.5, { transitionBonuses: [[], [], [-Infinity]] })).toBe(
      '1111111222222',
    );
  });

  test('places an uncertain boundary by durationBonuses', () => {
    expect(
      decodePattern('000----111', 2, { durationBonuses: [{ frameCount: 5, bonus: 0.5 }] }),
    ).toBe('0000011111');
  });
});

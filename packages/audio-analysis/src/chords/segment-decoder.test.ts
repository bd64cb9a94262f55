import { describe, expect, it } from 'vitest';

import { decodeSegments } from './segment-decoder';

/** Each digit of pattern is the state that scores 1 in that frame; `-` scores no state. */
function decodePattern(
  pattern: string,
  getChangePenalty: (frame: number) => number,
  transitionPenalties: number[][] = [],
) {
  const frameScores = [...pattern].map((digit) =>
    Float32Array.from('012', (state) => Number(state === digit)),
  );
  return decodeSegments(
    frameScores,
    Float32Array.from(pattern, (_, frame) => getChangePenalty(frame)),
    transitionPenalties.map((row) => Float32Array.from(row)),
  )
    .map(({ stateIndex, startFrame, endFrame }) => String(stateIndex).repeat(endFrame - startFrame))
    .join('');
}

describe('decodeSegments', () => {
  it('changes state only where the gain exceeds the penalty', () => {
    expect(decodePattern('0001002222', () => 0.4)).toBe('0001002222');
    expect(decodePattern('0001002222', () => 1)).toBe('0000002222');
  });

  it('breaks a tie between states with transitionPenalties', () => {
    expect(decodePattern('0000212121', () => 2, [[0, 0.5, 0]])).toBe('0000222222');
  });

  it('enters a state from the runner-up when the transition from the best state is forbidden', () => {
    expect(decodePattern('0100101222222', () => 2.5, [[0, 0, Infinity]])).toBe('1111111222222');
  });

  it('places an uncertain boundary on the frame with the lowest change penalty', () => {
    expect(decodePattern('000----111', (frame) => (frame === 5 ? 1 : 2))).toBe('0000011111');
  });
});

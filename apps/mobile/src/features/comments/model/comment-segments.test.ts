import fc from 'fast-check';
import { expect, it } from 'vitest';

import { splitCommentText } from './comment-segments';

function listPositions(text: string, durationMs: number) {
  return splitCommentText(text, durationMs).flatMap(({ positionMs }) => positionMs ?? []);
}

it.each([
  ['the change at 0:12.', [12_000]],
  ['0:00', [0]],
  ['(00:05–1:30)', [5000, 90_000]],
  ['best bit:0:10.5, at 0:11: wow', [10_500, 11_000]],
  ['ここ0：07が好き', [7000]],
  ['1:31 is past the end', []],
  ['1:00:10, 0:75, 3:2, 0:123 and 100:10', []],
])('finds the times in "%s"', (text, expected) => {
  expect(listPositions(text, 90_000)).toEqual(expected);
});

it('keeps all text and never links past durationMs', () => {
  const texts = fc.string({
    unit: fc.constantFrom('0', '1', '59', '0:', ':', '.', ' ', '\n', '🎸'),
    maxLength: 40,
  });
  fc.assert(
    fc.property(texts, fc.nat(90_000), (text, durationMs) => {
      expect(
        splitCommentText(text, durationMs)
          .map((segment) => segment.text)
          .join(''),
      ).toBe(text);
      expect(Math.max(...listPositions(text, durationMs))).toBeLessThanOrEqual(durationMs);
    }),
    { seed: 1, numRuns: 500 },
  );
});

import { expect, it } from 'vitest';

import { fitBlockLabel } from './block-label';

it.each([
  ['A7sus4', 70, 'A7sus4', false],
  ['A7sus4', 50, 'A7sus4', true],
  ['A7sus4', 42, 'A…', true],
  ['F♯m7', 25, 'F♯…', true],
  ['F♯m7', 20, '', true],
  ['F♯', 12, '', true],
  ['Bar 4', 60, 'Bar 4', false],
  ['Bar 4, note 6', 130, 'Bar 4, note 6', false],
  ['Bar 4, note 6', 30, '4·6', true],
])('fits %s into %d px as "%s"', (label, widthPx, text, isNarrow) => {
  expect(fitBlockLabel(label, widthPx)).toEqual({ text, isNarrow });
});

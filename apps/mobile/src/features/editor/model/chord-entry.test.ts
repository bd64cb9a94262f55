import { CHORD_FORMAT_HINT } from '@riffcue/contracts';
import { expect, it } from 'vitest';

import { parseChordEntry } from './chord-entry';

it('accepts a progression as typed', () => {
  expect(parseChordEntry('f#m, D4 | B♭maj7')).toEqual({
    chords: ['F#m', 'Dsus4', 'Bbmaj7'],
    error: null,
  });
});

it.each(['H7', 'C##', 'Cmm', 'Bad', 'Chorus'])('names %s and gives the format hint', (text) => {
  expect(parseChordEntry(text).error).toBe(`“${text}” isn’t a chord. ${CHORD_FORMAT_HINT}`);
});

it.each([
  [CHORD_FORMAT_HINT, '  '],
  ['Max 200 chords', 'C G Am x67'],
  [expect.stringMatching(/^Max 5,?000 characters/), 'C '.repeat(100_000)],
])('refuses with %s', (expected, text) => {
  expect(parseChordEntry(text).error).toEqual(expected);
});

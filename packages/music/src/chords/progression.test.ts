import { describe, expect, it } from 'vitest';

import { parseChordLine, parseProgression } from './progression';

describe('parseProgression', () => {
  it.each([
    'Am G/B C F',
    'am, g/b, c, f',
    'Am-G/B-C-F',
    'Am – G/B — C → F',
    '||: Am / / | G/B % | C . | F :||',
    'Verse 1: Am\u00a0G/B\t(C) F*',
    '[Chorus]\r\n[ch]Am[/ch]     [ch]G/B[/ch]\r\nA day at a time\r\nC   N.C.   F\r\nAnd I am done',
    'A [Am]day at a [G/B]time, [C]and I am [F]done',
  ])('reads %j', (text) => {
    expect(parseProgression(text)).toEqual({ chords: ['Am', 'G/B', 'C', 'F'], invalidTokens: [] });
  });

  it('expands repeat marks', () => {
    expect(parseProgression('C G x2 F (2x)').chords).toEqual(['C', 'G', 'C', 'G', 'F', 'F']);
  });

  it('keeps commas and hyphens that belong to a suffix', () => {
    expect(parseProgression('D-7,G7(9,13),Bm7/5-').chords).toEqual(['Dm7', 'G13', 'Bm7b5']);
  });

  it.each([
    ['Am H7 C', ['H7']],
    ['Am C\nH7', ['H7']],
    ['Am C\nCmm', ['Cmm']],
    ['Am C\nG Fmja7', ['Fmja7']],
    ['Chorus', ['Chorus']],
  ])('reports the invalid tokens of %j', (text, expected) => {
    expect(parseProgression(text).invalidTokens).toEqual(expected);
  });
});

it.each([
  'A day',
  'a',
  'Q  E  E',
  'Tuning: E A D G B E',
  'Key: G',
  'Right hand: E E F G',
  'L.H.: C G C',
  'Melody: A B C',
  'Notes: C E G',
  'Scale: A C D E G',
  'E|-------|',
  'G  3-2-0-0-3-3',
  '',
])('parseChordLine rejects %j', (line) => {
  expect(parseChordLine(line)).toBeNull();
});

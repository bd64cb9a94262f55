import { describe, expect, it } from 'vitest';

import { parseChordLine } from './chord-line';
import { parseProgression } from './progression';

describe('parseProgression', () => {
  it.each([
    'Am G/B C F',
    'am, g/b, c, f',
    'Am-G/B-C-F',
    'Am – G/B — C → F',
    '|| Am / / | G/B % | C . | F ||',
    'Verse 1: Am\u00a0G/B\t(C) F*',
    '[Chorus]\r\n[ch]Am[/ch]     [ch]G/B[/ch]\r\nA day at a time\r\nC   N.C.   F\r\nAnd I am done',
    'A [Am]day at a [G/B]time, [C]and I am [F]done',
    'A minor, G/B, C major, F',
    'Am/// G/B/ C/ F//',
    'Am...G/B…C·F',
    'Am，G/B、C｜F',
    '**Am** "G/B" “C” F',
    'Intro Am G/B Verse 1 - C (Chorus) F',
    'Verse: Am G/B Chorus: C F',
    'Am G/B C\nOutro F',
    'Am G/B\nKey change: C F',
    '1. Am G/B\n2) C F',
    '[A]\nAm G/B\n\n[B]\nC F',
    'A: Am G/B\nB: C F',
    '[A] | Am | G/B |\n[B] | C | F |',
    'Right hand: D D D D\nR.H.: E E F G\nAm G/B C F',
    'Key center: G\nAm G/B C F',
    'RH: Am G/B\nRh Gtr: C F',
    ...[
      'capo 2',
      'D E F# G A B C#',
      'Standard tuning: E A D G B E',
      'relative minor: Em',
      '2 sharps (F#, C#)',
      'Drop D (D A D G B E)',
    ].map((remark) => `Key of D - ${remark}\nAm G/B C F`),
    ...['C#m:', 'G♭:', 'B flat major:', 'G (capo 2):', 'G -', 'D dorian:', 'G chords:'].map(
      (key) => `Key of ${key} Am G/B C F`,
    ),
    '[Am]\nA day at a [G/B]time\n[C] [F]',
    'Key: G\nCapo: 2\nTuning: E A D G B E\n\nAm G/B C F',
    'Am G/B C F\ne|-----|\nB|--1--|\nG|-----|\nD|-----|',
    'Am G/B\nDo do do\nC F\nGo, go!',
    'Am G/B\nE a vida\nC F\nAm I a',
  ])('reads %j', (text) => {
    expect(parseProgression(text)).toEqual({ chords: ['Am', 'G/B', 'C', 'F'], invalidTokens: [] });
  });

  it.each([
    ['C G x2 F (2x)', 'C G C G F F'],
    ['C G x 2', 'C G C G'],
    ['C Gx2', 'C G C G'],
    ['C G (2 times)', 'C G C G'],
    ['C G7 x 2', 'C G7 C G7'],
    ['C G7x2', 'C G7 C G7'],
    ['C G [x2]', 'C G C G'],
    ['[C] [G] x2', 'C G C G'],
    ['F\nC G\nx2', 'F C G C G'],
    ['F (C G) x2 D', 'F C G C G D'],
    ['F |: C G :| D', 'F C G C G D'],
    ['F ||: C | G :|| x3', 'F C G C G C G'],
    ['|: C G :| 3x', 'C G C G C G'],
    ['|: C G :| (3x)', 'C G C G C G'],
    ['F (C G) 2x', 'F C G C G'],
    ['1. (C G) x2', 'C G C G'],
    ['A: |: C G :|\nB: |: Am F :|', 'C G C G Am F Am F'],
  ])('expands the repeats of %j', (text, expected) => {
    expect(parseProgression(text)).toEqual({ chords: expected.split(' '), invalidTokens: [] });
  });

  it.each([
    ['F sharp minor', ['F#m']],
    ['C maj 7', ['Cmaj7']],
    ['B flat E flat', ['Bb', 'Eb']],
    ['Am7 (b5) D7 b9', ['Am7b5', 'D7b9']],
    ['E7(b9 13) A', ['E13b9', 'A']],
    ['G|--2--|\nD|--0--|', []],
    ['e5 b5 a b', ['E5', 'B5', 'A', 'B']],
    ['G - D + A / B', ['G', 'D', 'A', 'B']],
    ['C Do Em', ['C', 'Ddim', 'Em']],
    ['Go', ['Gdim']],
  ])('finds the chord boundaries of %j', (text, chords) => {
    expect(parseProgression(text)).toEqual({ chords, invalidTokens: [] });
  });

  it('repeats the chords before a bracketed remark', () => {
    expect(parseProgression('Am G C (palm muted) 2x').chords.join(' ')).toBe('Am G C Am G C');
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
    ['A [G]day at a [H7]time', ['[H7]']],
    ['G 2 C (4)', ['2', '(4)']],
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

it.each([
  ['|: C G :|: Am F :|', 'C G C G Am F Am F'],
  ['||: C | G :||: Am | F :||', 'C G C G Am F Am F'],
  ['(C G) x2 Chorus: Am F', 'C G C G Am F'],
  ['Key of G: G C D', 'G C D'],
  ['Key of G\nC D', 'C D'],
  ['Left hand: C G\nAm F', 'C G Am F'],
])('keeps every chord of %j', (text, expectedChords) => {
  expect(parseProgression(text)).toEqual({ chords: expectedChords.split(' '), invalidTokens: [] });
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getPitchClass } from '../pitch';
import { formatChordSymbol, parseChordSymbol } from './chord-symbol';

describe('parseChordSymbol', () => {
  it.each([
    ['f#m', 'F#m', 'F# A C#'],
    ['B♭maj7', 'Bbmaj7', 'Bb D F A'],
    ['CΔ7', 'Cmaj7', 'C E G B'],
    ['CΔ', 'Cmaj7', 'C E G B'],
    ['G#º', 'G#dim', 'G# B D'],
    ['C°7', 'Cdim7', 'C Eb Gb A'],
    ['F7M', 'Fmaj7', 'F A C E'],
    ['F7M(9)', 'Fmaj9', 'F A C E G'],
    ['D6/9', 'D69', 'D F# A B E'],
    ['Bm7b5', 'Bm7b5', 'B D F A'],
    ['Bø', 'Bm7b5', 'B D F A'],
    ['Bm5-/7', 'Bm7b5', 'B D F A'],
    ['D4', 'Dsus4', 'D G A'],
    ['A7/4', 'A7sus4', 'A D E G'],
    ['D7/9', 'D9', 'D F# A C E'],
    ['E7(#9)', 'E7#9', 'E G# B D G'],
    ['G7(b9,13)', 'G13b9', 'G B D F Ab E'],
    ['C7+', 'C7#5', 'C E G# Bb'],
    ['C7+/9', 'Cmaj9', 'C E G B D'],
    ['C9+', 'C9#5', 'C E G# Bb D'],
    ['C7(13-)', 'C7b13', 'C E Bb Ab'],
    ['C+', 'Caug', 'C E G#'],
    ['C(b5)', 'C(b5)', 'C E Gb'],
    ['C(9)', 'Cadd9', 'C E G D'],
    ['C11', 'C11', 'C G Bb D F'],
    ['Am(maj7)', 'Ammaj7', 'A C E G#'],
    ['A-7', 'Am7', 'A C E G'],
    [' A minor ', 'Am', 'A C E'],
    ['CMAJ7', 'Cmaj7', 'C E G B'],
    ['B flat', 'Bb', 'Bb D F'],
    ['C-sharp minor', 'C#m', 'C# E G#'],
    ['C major 7', 'Cmaj7', 'C E G B'],
    ['Cmaj(7)', 'Cmaj7', 'C E G B'],
    ['Dsus(2)', 'Dsus2', 'D E A'],
    ['CM 7', 'Cmaj7', 'C E G B'],
    ['D sus 2', 'Dsus2', 'D E A'],
    ['Cadd 9', 'Cadd9', 'C E G D'],
    ['Ｄｍ⁷\u200b', 'Dm7', 'D F A C'],
    ['bb', 'Bb', 'Bb D F'],
    ['E5', 'E5', 'E B'],
    ['am/f#', 'Am/F#', 'A C E F#'],
  ])('stores %s as %s with the notes %s', (text, symbol, notes) => {
    const chord = parseChordSymbol(text)!;
    expect(chord.symbol).toBe(symbol);
    expect(new Set(chord.pitchClasses)).toEqual(new Set(notes.split(' ').map(getPitchClass)));
  });

  it.each([
    ...['H7', 'C##', 'Cbb', 'C##5', 'Cmm', 'Bad', 'Chorus', '', 'N.C.', 'G/H', 'C/', 'C77', 'C8'],
    ...['Am G', 'flat', 'Cconstructor', 'Csus6', 'C#m7b5add11/G#', `C${'7'.repeat(100_000)}`],
  ])('rejects invalid text %#', (text) => {
    expect(parseChordSymbol(text)).toBeNull();
  });

  it('returns a stored symbol that fits the format and parses to the same chord', () => {
    const fragments =
      'm maj M dim aug sus add no3 no5 2 4 5 6 7 9 11 13 b # + - / ( ) Δ º /E'.split(' ');
    const suffixes = fc.array(fc.constantFrom(...fragments), { maxLength: 6 });
    fc.assert(
      fc.property(fc.constantFrom('C', 'f#', 'B♭'), suffixes, (root, suffix) => {
        const chord = parseChordSymbol(root + suffix.join(''));
        fc.pre(chord !== null);
        expect(chord.symbol).toMatch(/^(?=.{1,12}$)[A-G][#b]?[a-z\d#()]*(\/[A-G][#b]?)?$/);
        expect(parseChordSymbol(chord.symbol)).toEqual(chord);
      }),
      { seed: 1, numRuns: 5000 },
    );
  });
});

it.each([
  ['Bbm7b5/Ab', 'B♭m7♭5/A♭'],
  ['F#69', 'F♯6/9'],
])('formatChordSymbol displays %s as %s', (symbol, expected) => {
  expect(formatChordSymbol(symbol)).toBe(expected);
});

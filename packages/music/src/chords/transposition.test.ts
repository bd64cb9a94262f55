import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { toPitchClass } from '../pitch';
import { parseChordSymbol } from './chord-symbol';
import { detectKey, formatKey } from './key';
import { respellChords, transposeChords } from './transposition';

describe('detectKey', () => {
  it.each([
    ['G D Em C', 'G major'],
    ['Am G F E7', 'A minor'],
    ['Dm7 G7 Cmaj7', 'C major'],
    ['E7 A7 E7 B7', 'E major'],
    ['Bb Eb F Bb', 'B♭ major'],
  ])('finds %s to be in %s', (progression, expected) => {
    expect(formatKey(detectKey(progression.split(' '))!)).toBe(expected);
  });

  it('returns null without chords', () => {
    expect(detectKey([])).toBeNull();
  });
});

describe('transposeChords', () => {
  it.each([
    ['C F G Am', 5, 'F Bb C Dm'],
    ['C Am F G/B', 4, 'E C#m A B/D#'],
    ['C Bb F C', 7, 'G F C G'],
    ['D D#dim Em A7 D', -2, 'C C#dim Dm G7 C'],
    ['Bm F#/A# Bm', -2, 'Am E/G# Am'],
    ['G C D', -1, 'F# B C#'],
    ['F A# C', 12, 'F A# C'],
  ])('moves %s by %i to %s', (progression, semitones, expected) => {
    expect(transposeChords(progression.split(' '), semitones).join(' ')).toBe(expected);
  });

  it('moves every note of every chord by semitones', () => {
    const notes = fc.constantFrom(...'C C# Db D Eb E F F# G Ab A Bb B'.split(' '));
    const symbols = fc
      .tuple(notes, fc.constantFrom('', 'm', '7', 'dim', 'aug', 'm7b5', '5', '9'), fc.option(notes))
      .map(([root, suffix, bass]) => root + suffix + (bass ? `/${bass}` : ''));
    fc.assert(
      fc.property(fc.array(symbols), fc.integer({ min: -12, max: 12 }), (chords, semitones) => {
        expect(
          transposeChords(chords, semitones).map(
            (symbol) => parseChordSymbol(symbol)!.pitchClasses,
          ),
        ).toEqual(
          chords.map((symbol) =>
            parseChordSymbol(symbol)!.pitchClasses.map((note) => toPitchClass(note + semitones)),
          ),
        );
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

it('respellChords spells chords for their key', () => {
  expect(respellChords(['F', 'A#', 'C', 'F'])).toEqual(['F', 'Bb', 'C', 'F']);
});

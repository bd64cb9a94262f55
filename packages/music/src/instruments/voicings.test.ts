import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { suggestCapoFret } from './capo';
import { findBassChordTones, findPianoKeys } from './chord-tones';
import { parseTuning, STANDARD_GUITAR_MIDI_NOTES } from './tuning';
import { findChordVoicings } from './voicings';
import { parseChordSymbol } from '../chords/chord-symbol';

const ROOTS = 'C C# D Eb E F F# G Ab A Bb B'.split(' ');

function findFirstFrets(symbol, tuning, instrument = 'guitar') {
  const [voicing] = findChordVoicings(symbol, parseTuning(tuning, instrument)!.openStringMidiNotes);
  return voicing.frets.map((fret) => fret ?? 'x').join('');
}

function listPitchClasses(frets, openStringMidiNotes) {
  return frets.flatMap((fret, index) =>
    fret === null ? [] : (openStringMidiNotes[index] + fret) % 12,
  );
}

describe('findChordVoicings', () => {
  it.each([
    ['Standard', 'C=x32010 G=320003 D=xx0232 Am=x02210 Em=022000 B7=x21202 Fmaj7=xx3210'],
    ['Standard', 'F=133211 Bm=x24432 F#m=244222 Bb=x13331 C#m=x46654 G5=355xxx'],
    ['Standard', 'G/B=x20033 D/F#=2x0232 Bm7b5=x2323x E7#9=x7678x Dsus4=xx0233'],
    ['Drop D', 'D5=000xxx E5=222xxx G5=555xxx Em=222000 A=x02220'],
    ['DADGAD', 'Dsus4=000000'],
    ['Open G', 'G=x00000 C=x55555'],
    ['BEADGBE', 'C=xx32010'],
  ])('puts the familiar voicing first in %s: %s', (tuning, cases) => {
    const symbols = cases.split(' ').map((entry) => entry.split('=')[0]);
    expect(symbols.map((symbol) => `${symbol}=${findFirstFrets(symbol, tuning)}`).join(' ')).toBe(
      cases,
    );
  });

  it('allows inversions on a ukulele', () => {
    expect(['C', 'F', 'G'].map((symbol) => findFirstFrets(symbol, 'GCEA', 'other'))).toEqual([
      '0003',
      '2010',
      '0232',
    ]);
  });

  it('marks a barre only where one is played', () => {
    const findBarre = (symbol) => findChordVoicings(symbol, STANDARD_GUITAR_MIDI_NOTES)[0].barre;
    expect(findBarre('Bm')).toEqual({ fret: 2, firstStringIndex: 1, lastStringIndex: 5 });
    expect(findBarre('D')).toBeNull();
  });

  it.each(['Standard', 'Drop D', 'DADGAD', 'Open G'])(
    'voices every triad completely over its root in %s',
    (tuning) => {
      const { openStringMidiNotes } = parseTuning(tuning, 'guitar')!;
      for (const symbol of ROOTS.flatMap((root) => [root, `${root}m`])) {
        const chord = parseChordSymbol(symbol)!;
        const notes = listPitchClasses(
          findChordVoicings(symbol, openStringMidiNotes)[0].frets,
          openStringMidiNotes,
        );
        expect(notes[0], symbol).toBe(chord.rootPitchClass);
        expect(new Set(notes), symbol).toEqual(new Set(chord.pitchClasses));
      }
    },
  );

  it('finds voicings of only chord tones, for four fingers over four frets, in any tuning', () => {
    const suffixes = fc.constantFrom(
      '',
      'm',
      '5',
      '7',
      'maj9',
      'm7b5',
      '13b9',
      'm11',
      'dim7',
      'm/G',
      '7/F#',
    );
    const tunings = fc
      .array(fc.integer({ min: -2, max: 2 }), { minLength: 4, maxLength: 8 })
      .map((offsets) => offsets.map((offset, index) => 35 + 5 * index + offset));
    fc.assert(
      fc.property(fc.constantFrom(...ROOTS), suffixes, tunings, (root, suffix, tuning) => {
        const { pitchClasses } = parseChordSymbol(root + suffix)!;
        const voicings = findChordVoicings(root + suffix, tuning);
        expect(voicings.length).toBeGreaterThan(0);
        for (const { frets, barre } of voicings) {
          const pressedFrets = frets.filter(Boolean);
          expect(pitchClasses).toEqual(expect.arrayContaining(listPitchClasses(frets, tuning)));
          expect(Math.max(...pressedFrets) - Math.min(...pressedFrets)).toBeLessThanOrEqual(3);
          expect(pressedFrets.filter((fret) => fret !== barre?.fret).length).toBeLessThanOrEqual(
            barre ? 3 : 4,
          );
        }
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  it('returns no voicing for an invalid symbol', () => {
    expect(findChordVoicings('H7', STANDARD_GUITAR_MIDI_NOTES)).toEqual([]);
  });
});

it('findBassChordTones marks the slash bass among the chord tones', () => {
  expect(findBassChordTones('G/B', [28, 33, 38, 43])).toEqual([
    { stringIndex: 0, fret: 3, isBassNote: false },
    { stringIndex: 1, fret: 2, isBassNote: true },
    { stringIndex: 2, fret: 0, isBassNote: false },
    { stringIndex: 3, fret: 0, isBassNote: false },
    { stringIndex: 3, fret: 4, isBassNote: true },
  ]);
});

it('findPianoKeys stacks the chord over its bass note', () => {
  expect(findPianoKeys('Am7')).toEqual([9, 12, 16, 19]);
  expect(findPianoKeys('C/E')).toEqual([4, 7, 12]);
});

it.each([
  ['Bb F Gm Eb', 0, 3],
  ['Ab Eb Fm Db', 0, 1],
  ['G D Em C', 0, 0],
  ['F# C# D#m B', 3, 2],
])('suggestCapoFret moves %s from capo %i to capo %i', (progression, capoFret, expected) => {
  expect(suggestCapoFret(progression.split(' '), capoFret)).toBe(expected);
});

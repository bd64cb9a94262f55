import { parseChord } from '../chords/chord-symbol';
import { toPitchClass } from '../pitch';

/** With open strings, the first four frets of strings in fourths hold every pitch class. */
const FIRST_POSITION_FRETS = [0, 1, 2, 3, 4];

interface BassChordTone {
  /** Counted from the bass side. */
  stringIndex: number;
  fret: number;
  /** True for the note that the bass plays under the chord: its slash bass, or else its root. */
  isBassNote: boolean;
}

/** Lists the notes of symbol in first position. */
export function findBassChordTones(
  symbol: string,
  openStringMidiNotes: readonly number[],
): BassChordTone[] {
  const chord = parseChord(symbol);
  if (!chord) return [];
  const bassPitchClass = chord.bassPitchClass ?? chord.rootPitchClass;
  return openStringMidiNotes.flatMap((openMidiNote, stringIndex) =>
    FIRST_POSITION_FRETS.flatMap((fret) => {
      const pitchClass = toPitchClass(openMidiNote + fret);
      return chord.pitchClasses.includes(pitchClass)
        ? [{ stringIndex, fret, isBassNote: pitchClass === bassPitchClass }]
        : [];
    }),
  );
}

/** Returns symbol in close position over its bass note, as ascending semitones above a C. */
export function findPianoKeys(symbol: string): number[] {
  const chord = parseChord(symbol);
  if (!chord) return [];
  const lowestKey = chord.bassPitchClass ?? chord.rootPitchClass;
  return chord.pitchClasses
    .map((pitchClass) => lowestKey + toPitchClass(pitchClass - lowestKey))
    .sort((left, right) => left - right);
}

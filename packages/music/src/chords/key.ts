import { simplify, transpose } from '@tonaljs/note';

import { computeSum, findMinimumBy } from '../collections';
import { SEMITONES_PER_OCTAVE, toPitchClass } from '../pitch';
import type { ChordQuality } from './chord-formula';
import { type Chord, formatChordSymbol, parseChord } from './chord-symbol';

export interface Key {
  tonicPitchClass: number;
  mode: 'major' | 'minor';
}

const TONIC_NAMES_BY_MODE = {
  major: 'C Db D Eb E F F# G Ab A Bb B'.split(' '),
  minor: 'C C# D Eb E F F# G G# A Bb B'.split(' '),
};
/** Interval names by semitones above the tonic; borrowed degrees are flats, except the tritone. */
const SCALE_INTERVALS = '1P 2m 2M 3m 3M 4P 4A 5P 6m 6M 7m 7M'.split(' ');

/** The semitones above the tonic on which each triad is diatonic. */
const DIATONIC_ROOTS: Record<Key['mode'], Partial<Record<ChordQuality, number[]>>> = {
  major: { major: [0, 5, 7], minor: [2, 4, 9], diminished: [11] },
  minor: { major: [3, 7, 8, 10], minor: [0, 5, 7], diminished: [2, 11] },
};
const SCALES = { major: [0, 2, 4, 5, 7, 9, 11], minor: [0, 2, 3, 5, 7, 8, 10] };

const ALL_KEYS = (['major', 'minor'] as const).flatMap((mode) =>
  Array.from({ length: SEMITONES_PER_OCTAVE }, (_, tonicPitchClass) => ({ tonicPitchClass, mode })),
);

function isTonicChord(chord: Chord | undefined, key: Key): boolean {
  const oppositeMode = key.mode === 'major' ? 'minor' : 'major';
  return chord?.rootPitchClass === key.tonicPitchClass && chord.quality !== oppositeMode;
}

function scoreChord(chord: Chord, key: Key): number {
  const getDegree = (pitchClass: number): number => toPitchClass(pitchClass - key.tonicPitchClass);
  const scale = SCALES[key.mode];
  const diatonicRoots = DIATONIC_ROOTS[key.mode][chord.quality] ?? scale;
  const scaleTones = chord.pitchClasses.filter((pitchClass) =>
    scale.includes(getDegree(pitchClass)),
  );
  return (
    scaleTones.length / chord.pitchClasses.length +
    (diatonicRoots.includes(getDegree(chord.rootPitchClass)) ? 1 : 0) +
    (isTonicChord(chord, key) ? 0.4 : 0)
  );
}

/** Returns the most likely key of symbols, each weighted by its entry in weights (default 1). */
export function detectKey(symbols: readonly string[], weights?: readonly number[]): Key | null {
  const weightBySymbol = new Map<string, number>();
  symbols.forEach((symbol, index) => {
    weightBySymbol.set(symbol, (weightBySymbol.get(symbol) ?? 0) + (weights?.[index] ?? 1));
  });
  const entries = [...weightBySymbol].flatMap(([symbol, weight]) => {
    const chord = parseChord(symbol);
    return chord ? [{ chord, weight }] : [];
  });
  if (entries.length === 0) return null;

  const totalWeight = computeSum(entries.map(({ weight }) => weight));
  const lastChord = parseChord(symbols[symbols.length - 1] ?? '') ?? undefined;
  const scoreKey = (key: Key): number =>
    computeSum(entries.map(({ chord, weight }) => weight * scoreChord(chord, key))) +
    (isTonicChord(entries[0]?.chord, key) ? 0.15 * totalWeight : 0) +
    (isTonicChord(lastChord, key) ? 0.08 * totalWeight : 0);
  return findMinimumBy(ALL_KEYS, (key) => -scoreKey(key)) ?? null;
}

function getTonicName({ tonicPitchClass, mode }: Key): string {
  return TONIC_NAMES_BY_MODE[mode][tonicPitchClass] ?? 'C';
}

export function formatKey(key: Key): string {
  return `${formatChordSymbol(getTonicName(key))} ${key.mode}`;
}

/** Names the note semitones above noteName, without a double accidental, Cb, Fb, B# or E#. */
export function spellInterval(
  noteName: string,
  semitones: number,
  intervalNames: readonly string[],
): string {
  return simplify(transpose(noteName, intervalNames[toPitchClass(semitones)] ?? '1P'));
}

export function spellPitchClass(
  pitchClass: number,
  key: Key,
  intervalNames: readonly string[] = SCALE_INTERVALS,
): string {
  return spellInterval(getTonicName(key), pitchClass - key.tonicPitchClass, intervalNames);
}

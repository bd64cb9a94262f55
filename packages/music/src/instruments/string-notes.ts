import { midi } from '@tonaljs/note';

import { computeMean, findMinimumBy } from '../collections';
import {
  capitalizeNoteName,
  getPitchClass,
  listAscendingIntervals,
  SEMITONES_PER_OCTAVE,
  toPitchClass,
} from '../pitch';

export const MIN_STRING_COUNT = 4;
export const MAX_STRING_COUNT = 8;

const PERFECT_FOURTH = 5;
const MIDI_G3 = 55;
const UKULELE_INTERVALS = '5,4,5';
const SEPARATOR_PATTERN = /[\s,./|–—-]/g;

/** Open strings from the bass side. */
export interface StringNotes {
  openStringMidiNotes: number[];
  stringNames: string[];
}

/** Strings in fourths that are listed from the treble side appear to ascend in fifths. */
export function isTrebleFirst(noteNames: readonly string[]): boolean {
  return computeMean(listAscendingIntervals(noteNames)) > 6.5;
}

/** Returns the lowest MIDI note that the first string of such an instrument is tuned to. */
function getLowestMidiNote(instrument: string, stringCount: number): number {
  if (instrument === 'bass') return 21;
  return { 4: 48, 5: 38, 6: 33, 7: 30 }[stringCount] ?? 25;
}

/** Assigns octaves to stringNames, which run from the bass side. */
export function inferMidiNotes(stringNames: readonly string[], instrument: string): number[] {
  const lowestMidiNote = getLowestMidiNote(instrument, stringNames.length);
  const firstMidiNote =
    lowestMidiNote + toPitchClass(getPitchClass(stringNames[0] ?? 'E') - lowestMidiNote);
  const intervals = listAscendingIntervals(stringNames);
  let midiNote = firstMidiNote;
  const upperMidiNotes = intervals.map((interval) => (midiNote += interval));
  const isReentrant = firstMidiNote >= MIDI_G3 - 2 && intervals.join() === UKULELE_INTERVALS;
  return [firstMidiNote + (isReentrant ? SEMITONES_PER_OCTAVE : 0), ...upperMidiNotes];
}

function removeOctave(note: string): string {
  return note.replace(/\d/, '');
}

/** A lowercase `b` is a flat or the note B; the reading that is closer to fourths wins. */
function splitNotes(text: string): string[] | undefined {
  const readings = [/[A-Ga-g][#b]?\d?/g, /[A-Ga-g]#?\d?/g]
    .map((pattern): string[] => text.match(pattern) ?? [])
    .filter((notes) => notes.join('') === text.replace(SEPARATOR_PATTERN, ''))
    .filter((notes) => notes.length >= MIN_STRING_COUNT && notes.length <= MAX_STRING_COUNT)
    .map((notes) => notes.map(capitalizeNoteName));
  const wordCount = text.split(SEPARATOR_PATTERN).filter(Boolean).length;
  return (
    readings.find((notes) => notes.length === wordCount) ??
    findMinimumBy(readings, (notes) =>
      computeMean(
        listAscendingIntervals(notes.map(removeOctave)).map((interval) =>
          Math.abs(interval - PERFECT_FOURTH),
        ),
      ),
    )
  );
}

/** Returns notes from the bass side, without digits that number the strings, as in `E1 B2 G3`. */
function orderFromBassSide(notes: readonly string[], instrument: string): string[] {
  const names = notes.map(removeOctave);
  const reversedNames = [...names].reverse();
  if (notes.every((note, index) => note.endsWith(String(index + 1)))) return reversedNames;
  if (notes.every((note, index) => note.endsWith(String(notes.length - index)))) return names;
  // Mandolins and other instruments really ascend in fifths.
  const isReversed =
    instrument === 'other'
      ? listAscendingIntervals(reversedNames).join().endsWith(UKULELE_INTERVALS)
      : isTrebleFirst(names);
  return isReversed ? [...notes].reverse() : [...notes];
}

/** Parses a list of open strings such as `DADGAD`, `Eb Ab Db Gb` or `G4 C4 E4 A4`. */
export function parseStringNotes(text: string, instrument: string): StringNotes | null {
  const typedNotes = splitNotes(text);
  if (!typedNotes) return null;
  const notes = orderFromBassSide(typedNotes, instrument);
  const stringNames = notes.map(removeOctave);
  const typedMidiNotes = notes.flatMap((note) => midi(note) ?? []);
  return {
    stringNames,
    openStringMidiNotes:
      typedMidiNotes.length === notes.length
        ? typedMidiNotes
        : inferMidiNotes(stringNames, instrument),
  };
}

import { parseChordSymbol, transposeChords } from '@riffcue/music';

import type { ChordSpan } from './chord-recall';
import { createRandom, pickRandomItem, type Random } from './random';
import type { NoteEvent, Voice } from '../../../dev/demo/synthesis';

export type Arrangement = 'piano' | 'band' | 'strummed' | 'fingerpicked' | 'overdriven';

export interface Song {
  notes: NoteEvent[];
  spans: ChordSpan[];
  durationMs: number;
}

export interface SongOptions {
  barMs?: number;
  /** Each bar is longer or shorter than barMs by up to this share. */
  barVariation?: number;
  startMs?: number;
  detuneCents?: number;
  seed?: number;
}

/** A note whose position and length are in beats of a four-beat bar. */
type BarNote = [voice: Voice, midiNote: number, beat: number, beatCount: number, velocity: number];

interface Harmony {
  rootPitchClass: number;
  pitchClasses: readonly number[];
}

const STRUM_BEATS_PER_STRING = 0.015;

export function raiseToRange(pitchClass: number, lowestMidiNote: number): number {
  return lowestMidiNote + ((pitchClass + 120 - lowestMidiNote) % 12);
}

/** Returns the root on a bass string and the chord's tones in the octave that lies above it. */
function voiceForGuitar({ rootPitchClass, pitchClasses }: Harmony): number[] {
  const root = raiseToRange(rootPitchClass, 40);
  const upperNotes = pitchClasses.map((pitchClass) => raiseToRange(pitchClass, root + 7));
  return [root, ...upperNotes.toSorted((left, right) => left - right)];
}

function strumChord(voice: Voice, harmony: Harmony, beats: readonly number[]): BarNote[] {
  return beats.flatMap((beat, index) =>
    voiceForGuitar(harmony).map((midiNote, stringIndex): BarNote => {
      const delay = STRUM_BEATS_PER_STRING * stringIndex;
      return [
        voice,
        midiNote,
        beat + delay,
        (beats[index + 1] ?? 4) - beat - delay,
        beat === 0 ? 0.8 : 0.6,
      ];
    }),
  );
}

/** Returns chord tones on the beats, with the ninth as a passing note between two of them. */
function composeMelody(
  voice: Voice,
  harmony: Harmony,
  lowestMidiNote: number,
  random: Random,
): BarNote[] {
  return [0, 1, 1.5, 2, 3].map((beat, index, beats): BarNote => {
    const pitchClass =
      beat === 1.5 ? harmony.rootPitchClass + 2 : pickRandomItem(harmony.pitchClasses, random);
    return [
      voice,
      raiseToRange(pitchClass, lowestMidiNote),
      beat,
      (beats[index + 1] ?? 4) - beat,
      0.6,
    ];
  });
}

const DRUM_BAR: BarNote[] = [
  ...[0, 2, 2.5].map((beat): BarNote => ['kick', 0, beat, 0.5, 0.8]),
  ...[1, 3].map((beat): BarNote => ['snare', 0, beat, 0.5, 0.7]),
  ...[0, 0.5, 1, 1.5, 2, 2.5, 3].map((beat): BarNote => ['hiHat', 0, beat, 0.5, 0.5]),
  ['tom', 0, 3.5, 0.5, 0.7],
];

const ARRANGERS: Record<Arrangement, (harmony: Harmony, random: Random) => BarNote[]> = {
  piano: (harmony, random) => {
    const lowestMidiNote = Math.round(random(53, 62));
    return [
      ['piano', raiseToRange(harmony.rootPitchClass, 36), 0, 4, 0.8],
      ...[0, 2].flatMap((beat) =>
        harmony.pitchClasses.map((pitchClass): BarNote => [
          'piano',
          raiseToRange(pitchClass, lowestMidiNote),
          beat,
          2,
          0.55,
        ]),
      ),
      ...composeMelody('piano', harmony, 72, random),
    ];
  },
  band: (harmony, random) => [
    ...strumChord('acousticGuitar', harmony, [0, 1, 1.5, 2.5, 3]),
    ...[0, 0, 7, 0].map((interval, beat): BarNote => [
      'bass',
      raiseToRange(harmony.rootPitchClass + interval, 28),
      beat,
      1,
      0.8,
    ]),
    ...composeMelody('vocal', harmony, 59, random),
    ...DRUM_BAR,
  ],
  strummed: (harmony) => strumChord('acousticGuitar', harmony, [0, 1, 1.5, 2.5, 3]),
  fingerpicked: (harmony) =>
    [0, 2].flatMap((startBeat) =>
      voiceForGuitar(harmony).map((midiNote, index, { length }): BarNote => {
        const delay = (2 * index) / length;
        return [
          'acousticGuitar',
          midiNote,
          startBeat + delay,
          startBeat === 0 ? 2 : 2 - delay,
          0.7,
        ];
      }),
    ),
  overdriven: (harmony) => strumChord('electricGuitar', harmony, [0, 1, 2, 2.5, 3]),
};

function placeBar(barNotes: readonly BarNote[], startMs: number, barMs: number): NoteEvent[] {
  return barNotes.map(([voice, midiNote, beat, beatCount, velocity]) => ({
    voice,
    midiNote,
    atMs: startMs + (beat * barMs) / 4,
    durationMs: (beatCount * barMs) / 4,
    velocity,
  }));
}

/** Arranges one bar for each chord. */
export function arrangeSong(
  chords: readonly string[],
  arrangement: Arrangement,
  { barMs = 2000, barVariation = 0, startMs = 500, detuneCents = 0, seed = 1 }: SongOptions = {},
): Song {
  const random = createRandom(seed);
  const randomTiming = createRandom(seed);
  let endMs = startMs;
  const spans = chords.map((chord) => {
    const barStartMs = endMs;
    endMs += barMs * (1 + randomTiming(-barVariation, barVariation));
    return { chord, startMs: barStartMs, endMs };
  });
  const notes = spans.flatMap((span) =>
    placeBar(
      ARRANGERS[arrangement](parseChordSymbol(span.chord)!, random),
      span.startMs,
      span.endMs - span.startMs,
    ),
  );
  return {
    notes: notes.map((note) => ({
      ...note,
      midiNote: note.midiNote + detuneCents / 100,
      velocity: note.velocity * random(0.8, 1.2),
    })),
    spans,
    durationMs: endMs + 300,
  };
}

export function arrangeDrums(barCount: number, barMs: number): NoteEvent[] {
  return Array.from({ length: barCount }, (_, index) =>
    placeBar(DRUM_BAR, index * barMs, barMs),
  ).flat();
}

/** Arranges progression, a list of chords between spaces, in a random key and tempo. */
export function arrangeRandomSong(
  progression: string,
  arrangement: Arrangement,
  seed: number,
  options?: SongOptions,
): Song {
  const random = createRandom(seed);
  const chords = transposeChords(progression.split(' '), Math.floor(random(0, 12)));
  return arrangeSong(chords, arrangement, { barMs: random(1400, 2600), seed, ...options });
}

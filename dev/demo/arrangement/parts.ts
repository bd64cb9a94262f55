import { getSoundingOffset, parseChordSymbol, parseTab, parseTuning } from '@riffcue/music';

import type { DemoPiece } from '../pieces';
import type { NoteEvent } from '../synthesis';

export interface PerformedNote extends NoteEvent {
  /** Present for notes on the fretboard that the clip shows. */
  position?: { stringIndex: number; fret: number };
}

const STRUM_INTERVAL_MS = 9;
const MAX_RING_BEATS = 4;
const BASS_REGISTER_MIDI_NOTE = 41;
const CHORD_REGISTER_MIDI_NOTE = 58;

export function convertBeatsToMs(piece: DemoPiece, beats: number): number {
  return Math.round((beats * 60_000) / piece.tempoBpm);
}

export function getChordBeats({ beatCount, chords }: DemoPiece): number {
  return beatCount / (chords?.length ?? 1);
}

/** Returns the start of item `index` when the items' lengths repeat lengthsInBeats cyclically. */
export function getStartBeat(lengthsInBeats: number[], index: number): number {
  return Array.from(
    { length: index },
    (_, previousIndex) => lengthsInBeats[previousIndex % lengthsInBeats.length] ?? 0,
  ).reduce((sum, beats) => sum + beats, 0);
}

function listTabNotes(piece: DemoPiece): PerformedNote[] {
  if (!piece.tab) return [];
  const { text, voice, eventBeats } = piece.tab;
  const { tuning, instrument, capoFret = 0 } = piece.details;
  const openStringMidiNotes = parseTuning(tuning, instrument)?.openStringMidiNotes ?? [];
  const isLetRing = voice === 'acousticGuitar' || voice === 'ukulele';

  const notes = parseTab(text).events.flatMap((event, eventIndex) => {
    const startBeat = getStartBeat(eventBeats, eventIndex);
    const isUpstroke = !Number.isInteger(startBeat);
    const beats = isLetRing
      ? Math.min(MAX_RING_BEATS, getChordBeats(piece) - (startBeat % getChordBeats(piece)))
      : getStartBeat(eventBeats, eventIndex + 1) - startBeat;
    const timing = {
      atMs: convertBeatsToMs(piece, startBeat),
      durationMs: convertBeatsToMs(piece, beats),
      velocity: isUpstroke ? 0.75 : 0.95,
    };

    return event.notes
      .toSorted((left, right) => (left.stringIndex - right.stringIndex) * (isUpstroke ? 1 : -1))
      .map(({ stringIndex, fret }, strumIndex): PerformedNote => {
        const drumVoice = Array.isArray(voice) ? voice[stringIndex] : undefined;
        if (drumVoice) return { ...timing, voice: drumVoice, midiNote: 0 };
        const openMidiNote = openStringMidiNotes.at(-1 - stringIndex);
        if (Array.isArray(voice) || fret === null || openMidiNote === undefined) {
          throw new Error(
            `${piece.name}: event ${eventIndex} has no sound on string ${stringIndex}`,
          );
        }
        return {
          ...timing,
          voice,
          atMs: timing.atMs + strumIndex * STRUM_INTERVAL_MS,
          midiNote: openMidiNote + capoFret + fret,
          position: { stringIndex, fret },
        };
      });
  });

  // A string sounds one note at a time.
  return notes.map((note, index) => {
    const next = notes
      .slice(index + 1)
      .find((other) => other.position?.stringIndex === note.position?.stringIndex);
    return { ...note, durationMs: Math.min(note.durationMs, (next?.atMs ?? Infinity) - note.atMs) };
  });
}

/** Returns the lowest MIDI note at or above lowestMidiNote that has pitchClass. */
function placeInRegister(pitchClass: number, lowestMidiNote: number): number {
  return lowestMidiNote + ((pitchClass - lowestMidiNote + 120) % 12);
}

function listCompingNotes(piece: DemoPiece): PerformedNote[] {
  if (!piece.comping || !piece.chords) return [];
  const { voice, offsetBeats } = piece.comping;
  const { tuning, instrument, capoFret = 0 } = piece.details;
  const semitones = getSoundingOffset(parseTuning(tuning, instrument), capoFret);
  const chordBeats = getChordBeats(piece);

  return piece.chords.flatMap((symbol, chordIndex) => {
    const chord = parseChordSymbol(symbol);
    if (!chord) throw new Error(`${piece.name}: chord "${symbol}" does not parse`);
    const midiNotes = [
      placeInRegister(chord.rootPitchClass + semitones, BASS_REGISTER_MIDI_NOTE),
      ...chord.pitchClasses.map((pitchClass) =>
        placeInRegister(pitchClass + semitones, CHORD_REGISTER_MIDI_NOTE),
      ),
    ];
    return offsetBeats.flatMap((offset, offsetIndex) =>
      midiNotes.map((midiNote) => ({
        voice,
        midiNote,
        atMs: convertBeatsToMs(piece, chordIndex * chordBeats + offset),
        durationMs: convertBeatsToMs(
          piece,
          (offsetBeats[offsetIndex + 1] ?? chordBeats) - offset - 0.1,
        ),
        velocity: offsetIndex === 0 ? 0.45 : 0.35,
      })),
    );
  });
}

function listMelodyNotes(piece: DemoPiece): PerformedNote[] {
  if (!piece.melody) return [];
  const { voice, midiNotes, noteBeats } = piece.melody;
  const getStartMs = (index: number): number =>
    convertBeatsToMs(piece, getStartBeat(noteBeats, index));
  return midiNotes.map((midiNote, index) => ({
    voice,
    midiNote,
    atMs: getStartMs(index),
    durationMs: 0.92 * (getStartMs(index + 1) - getStartMs(index)),
    velocity: 0.95,
  }));
}

function listBackbeatNotes(piece: DemoPiece): PerformedNote[] {
  if (!piece.hasBackbeat) return [];
  return Array.from({ length: piece.beatCount }, (_, beat): PerformedNote[] => {
    const hit = { midiNote: 0, atMs: convertBeatsToMs(piece, beat), durationMs: 0 };
    return [
      { ...hit, voice: beat % 2 === 0 ? 'kick' : 'snare', velocity: 0.4 },
      { ...hit, voice: 'hiHat', velocity: 0.3 },
      { ...hit, voice: 'hiHat', velocity: 0.2, atMs: convertBeatsToMs(piece, beat + 0.5) },
    ];
  }).flat();
}

/** Returns the notes of every part for one pass of piece. */
export function listPassNotes(piece: DemoPiece): PerformedNote[] {
  return [listTabNotes, listCompingNotes, listMelodyNotes, listBackbeatNotes].flatMap((listNotes) =>
    listNotes(piece),
  );
}

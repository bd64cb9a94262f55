import { LOWEST_MIDI_NOTE, SEMITONE_COUNT } from '../features/semitones';
import { allocateVector, normalizeVector } from '../signal/vector';

/** The MIDI notes of each event in written order; empty for an event of muted strings. */
export type EventMidiNotes = readonly (readonly number[])[];

/** Semitones from a note to its first eight harmonics. */
const HARMONIC_OFFSETS = [0, 12, 19, 24, 28, 31, 34, 36];
const HARMONIC_DECAY = 0.85;

/** Returns the semitone spectrum that midiNotes are expected to have, at unit length. */
export function createEventTemplate(midiNotes: readonly number[]): Float32Array {
  const template = allocateVector(SEMITONE_COUNT);
  for (const midiNote of midiNotes) {
    HARMONIC_OFFSETS.forEach((offset, index) => {
      const bin = Math.round(midiNote) - LOWEST_MIDI_NOTE + offset;
      template[bin] = Math.max(template[bin] ?? 0, HARMONIC_DECAY ** index);
    });
  }
  return normalizeVector(template);
}

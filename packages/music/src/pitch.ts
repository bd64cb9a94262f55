import { chroma } from '@tonaljs/note';

export const SEMITONES_PER_OCTAVE = 12;

/** Reduces a MIDI note or a signed interval to the range 0–11. */
export function toPitchClass(semitones: number): number {
  return ((semitones % SEMITONES_PER_OCTAVE) + SEMITONES_PER_OCTAVE) % SEMITONES_PER_OCTAVE;
}

/** Returns the pitch class of a note name such as `F#`; 0 is C. */
export function getPitchClass(noteName: string): number {
  return chroma(noteName);
}

export function capitalizeNoteName(noteName: string): string {
  return noteName.charAt(0).toUpperCase() + noteName.slice(1);
}

/** Returns the ascending interval (0–11 semitones) from each note to the next. */
export function listAscendingIntervals(noteNames: readonly string[]): number[] {
  const pitchClasses = noteNames.map(getPitchClass);
  return pitchClasses
    .slice(1)
    .map((pitchClass, index) => toPitchClass(pitchClass - (pitchClasses[index] ?? 0)));
}

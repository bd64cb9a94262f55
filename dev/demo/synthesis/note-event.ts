export type StringVoice = 'acousticGuitar' | 'electricGuitar' | 'ukulele' | 'bass' | 'piano';
export type DrumVoice = 'kick' | 'snare' | 'hiHat' | 'tom' | 'crash';
export type Voice = StringVoice | DrumVoice | 'vocal';

export interface NoteEvent {
  voice: Voice;
  /** A fractional value detunes the note. Drum voices ignore it. */
  midiNote: number;
  atMs: number;
  durationMs: number;
  /** From 0 to 1. */
  velocity: number;
}

/** Adds one note to output, which starts at the note's onset. */
export type NoteRenderer = (output: Float32Array, note: NoteEvent, sampleRateHz: number) => void;

export function convertMidiToHz(midiNote: number): number {
  return 440 * 2 ** ((midiNote - 69) / 12);
}

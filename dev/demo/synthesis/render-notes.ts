import { DRUM_RENDERERS } from './drums';
import { applyOverdrive, applyReverb, normalizePeak } from './effects';
import type { NoteEvent, NoteRenderer, Voice } from './note-event';
import { STRING_RENDERERS } from './strings';
import { renderVocalNote } from './vocal';

const RENDERER_BY_VOICE: Record<Voice, NoteRenderer> = {
  ...STRING_RENDERERS,
  ...DRUM_RENDERERS,
  vocal: renderVocalNote,
};

/** Returns a deterministic mono mix of notes. */
export function renderNotes(
  notes: readonly NoteEvent[],
  durationMs: number,
  sampleRateHz: number,
): Float32Array {
  const getSampleIndex = (atMs: number): number => Math.round((atMs / 1000) * sampleRateHz);
  const cleanBus = new Float32Array(getSampleIndex(durationMs));
  const amplifierBus = new Float32Array(cleanBus.length);
  for (const note of notes) {
    const bus = note.voice === 'electricGuitar' ? amplifierBus : cleanBus;
    RENDERER_BY_VOICE[note.voice](bus.subarray(getSampleIndex(note.atMs)), note, sampleRateHz);
  }
  const mix = applyOverdrive(amplifierBus, sampleRateHz).map(
    (sample, index) => sample + (cleanBus[index] ?? 0),
  );
  return normalizePeak(applyReverb(mix, sampleRateHz));
}

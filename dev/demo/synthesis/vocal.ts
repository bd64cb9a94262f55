import { convertMidiToHz, type NoteRenderer } from './note-event';
import { addSignal } from './signal';

const HARMONIC_COUNT = 14;
const FADE_SECONDS = 0.07;
const VIBRATO_HZ = 5.4;
const VIBRATO_DEPTH = 0.012;
/** The vowel "oh". */
const FORMANTS = [
  { centerHz: 450, bandwidthHz: 160, gain: 1 },
  { centerHz: 830, bandwidthHz: 110, gain: 0.35 },
  { centerHz: 2830, bandwidthHz: 200, gain: 0.05 },
];

function computeFormantGain(frequencyHz: number): number {
  return FORMANTS.reduce(
    (sum, { centerHz, bandwidthHz, gain }) =>
      sum + gain / (1 + ((frequencyHz - centerHz) / bandwidthHz) ** 2),
    0,
  );
}

export const renderVocalNote: NoteRenderer = (output, note, sampleRateHz) => {
  const frequencyHz = convertMidiToHz(note.midiNote);
  const durationSeconds = note.durationMs / 1000 + FADE_SECONDS / 2;
  const gains = Array.from({ length: HARMONIC_COUNT }, (_, index) =>
    computeFormantGain(frequencyHz * (index + 1)),
  );
  let phase = 0;
  addSignal(output, durationSeconds, sampleRateHz, (timeSeconds) => {
    const vibrato =
      VIBRATO_DEPTH *
      Math.min(1, 2 * timeSeconds) *
      Math.sin(2 * Math.PI * VIBRATO_HZ * timeSeconds);
    phase += (2 * Math.PI * frequencyHz * (1 + vibrato)) / sampleRateHz;
    const envelope =
      Math.min(FADE_SECONDS, timeSeconds, durationSeconds - timeSeconds) / FADE_SECONDS;
    const sample = gains.reduce(
      (sum, gain, index) => sum + gain * Math.sin(phase * (index + 1)),
      0,
    );
    return 0.7 * note.velocity * envelope * sample;
  });
};

import type { Frames } from '../signal/frames';
import { getBinWidthHz, type Resolution } from '../signal/spectrogram';
import { allocateVector, createVector } from '../signal/vector';

/** A semitone spectrum spans seven octaves from C1, so `bin % 12` is the pitch class. */
export const LOWEST_MIDI_NOTE = 24;
export const SEMITONE_COUNT = 84;

export const A4_HZ = 440;
const A4_MIDI_NOTE = 69;
const FILTER_RADIUS_RATIO = 0.75 * (2 ** (1 / 12) - 1);

/** Returns spectra mapped by triangular filters to semitones that are shifted by offsetSemitones. */
export function mapToSemitones(
  spectra: Frames,
  resolution: Resolution,
  offsetSemitones: number,
): Frames {
  const filters = Array.from({ length: SEMITONE_COUNT }, (_, semitone) => {
    const midiNote = LOWEST_MIDI_NOTE + semitone + offsetSemitones;
    const centerBin = (A4_HZ * 2 ** ((midiNote - A4_MIDI_NOTE) / 12)) / getBinWidthHz(resolution);
    const radius = Math.max(1, FILTER_RADIUS_RATIO * centerBin);
    const firstBin = Math.ceil(centerBin - radius);
    const weights = createVector(
      Math.floor(centerBin + radius) - firstBin + 1,
      (index) => 1 - Math.abs(firstBin + index - centerBin) / radius,
    );
    return { semitone, firstBin, weights };
  });

  return spectra.map((spectrum) => {
    const semitones = allocateVector(SEMITONE_COUNT);
    for (const { semitone, firstBin, weights } of filters) {
      let sum = 0;
      for (let index = 0; index < weights.length; index++) {
        sum += (weights[index] ?? 0) * (spectrum[firstBin + index] ?? 0);
      }
      semitones[semitone] = sum;
    }
    return semitones;
  });
}

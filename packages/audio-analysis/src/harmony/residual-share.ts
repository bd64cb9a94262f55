import { LOWEST_MIDI_NOTE } from '../features/semitones';
import { allocateVector, findMaximum } from '../signal/vector';

/** Semitones from a fundamental to its first 12 harmonics. */
const HARMONIC_OFFSETS = Array.from({ length: 12 }, (_, index) =>
  Math.round(12 * Math.log2(index + 1)),
);
/** E2. The harmonics of a lower fundamental would explain a whole major chord. */
const LOWEST_FUNDAMENTAL_BIN = 40 - LOWEST_MIDI_NOTE;
const MIN_PEAK_SHARE = 0.05;

/** Returns the share of the spectrum's peak magnitude outside its strongest harmonic series. */
export function computeResidualShare(spectrum: Float32Array): number {
  const minMagnitude = MIN_PEAK_SHARE * findMaximum(spectrum);
  const seriesSums = allocateVector(spectrum.length);
  let peakSum = 0;
  spectrum.forEach((magnitude, bin) => {
    if (magnitude < Math.max(minMagnitude, spectrum[bin - 1] ?? 0, spectrum[bin + 1] ?? 0)) return;
    peakSum += magnitude;
    for (const offset of HARMONIC_OFFSETS) {
      if (bin - offset < LOWEST_FUNDAMENTAL_BIN) break;
      seriesSums[bin - offset] = (seriesSums[bin - offset] ?? 0) + magnitude;
    }
  });
  return peakSum === 0 ? 0 : 1 - findMaximum(seriesSums) / peakSum;
}

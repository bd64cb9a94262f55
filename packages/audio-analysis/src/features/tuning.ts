import { A4_HZ } from './semitones';
import type { Frames } from '../signal/frames';
import { getBinWidthHz, type Resolution } from '../signal/spectrogram';

const MIN_PEAK_HZ = 80;
const MAX_PEAK_HZ = 1500;
const MIN_PEAK_MAGNITUDE = 0.01;
/** Fretting and string stiffness raise the pitch, so an ambiguous offset resolves upward. */
const MIN_OFFSET_SEMITONES = -0.44;

/** Returns the position of a peak relative to its bin, by a parabola through the log magnitudes. */
function interpolatePeak(below: number, peak: number, above: number): number {
  return (0.5 * Math.log(below / above)) / Math.log((below * above) / peak ** 2);
}

/** Returns the offset from A440 in semitones: the circular mean of the spectral peaks' offsets. */
export function estimateTuningOffset(spectra: Frames, resolution: Resolution): number {
  const binWidthHz = getBinWidthHz(resolution);
  let sineSum = 0;
  let cosineSum = 0;
  for (const spectrum of spectra) {
    for (let bin = Math.ceil(MIN_PEAK_HZ / binWidthHz); bin < MAX_PEAK_HZ / binWidthHz; bin++) {
      const below = spectrum[bin - 1] ?? 0;
      const peak = spectrum[bin] ?? 0;
      const above = spectrum[bin + 1] ?? 0;
      if (peak <= Math.max(MIN_PEAK_MAGNITUDE, below, above) || below * above === 0) continue;
      const frequencyHz = (bin + interpolatePeak(below, peak, above)) * binWidthHz;
      const angle = 2 * Math.PI * 12 * Math.log2(frequencyHz / A4_HZ);
      sineSum += peak * Math.sin(angle);
      cosineSum += peak * Math.cos(angle);
    }
  }
  const offsetSemitones = Math.atan2(sineSum, cosineSum) / (2 * Math.PI);
  return offsetSemitones < MIN_OFFSET_SEMITONES ? offsetSemitones + 1 : offsetSemitones;
}

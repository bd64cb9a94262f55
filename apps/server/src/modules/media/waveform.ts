const WAVEFORM_PEAK_COUNT = 240;
const MAX_PEAK_VALUE = 255;
/** −60 dBFS. Quieter audio is not scaled up, so that silence is drawn flat. */
const MIN_FULL_SCALE_AMPLITUDE = 0.001;

/** Returns the peak of each of peakCount equal spans of samples, scaled so the largest is 255. */
export function computeWaveformPeaks(
  samples: Float32Array,
  peakCount = WAVEFORM_PEAK_COUNT,
): number[] {
  const spanLength = samples.length / peakCount;
  const amplitudes = Array.from({ length: peakCount }, (_, peakIndex) => {
    const endIndex = Math.round((peakIndex + 1) * spanLength);
    let amplitude = 0;
    for (let index = Math.round(peakIndex * spanLength); index < endIndex; index++) {
      const magnitude = Math.abs(samples[index] ?? 0);
      if (magnitude > amplitude) amplitude = magnitude;
    }
    return amplitude;
  });
  const fullScale = Math.max(MIN_FULL_SCALE_AMPLITUDE, ...amplitudes);
  return amplitudes.map((amplitude) => Math.round((amplitude / fullScale) * MAX_PEAK_VALUE));
}

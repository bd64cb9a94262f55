import FFT from 'fft.js';

import { allocateVector, createVector } from './vector';

/** Covers every partial that the analysis reads. Audio at another rate is resampled. */
export const ANALYSIS_SAMPLE_RATE_HZ = 11_025;

export interface Resolution {
  windowSize: number;
  hopSize: number;
}

export function getHopDurationMs({ hopSize }: Resolution): number {
  return (1000 * hopSize) / ANALYSIS_SAMPLE_RATE_HZ;
}

export function getBinWidthHz({ windowSize }: Resolution): number {
  return ANALYSIS_SAMPLE_RATE_HZ / windowSize;
}

/**
 * Returns Hann-windowed magnitude spectra, at least one. Frame n is centred on sample
 * n × hopSize, and a sinusoid of amplitude 1 has a peak of 1.
 */
export function computeSpectrogram(
  samples: Float32Array,
  { windowSize, hopSize }: Resolution,
): Float32Array[] {
  const fft = new FFT(windowSize);
  const window = createVector(
    windowSize,
    (index) => (2 - 2 * Math.cos((2 * Math.PI * index) / windowSize)) / windowSize,
  );
  const paddedSamples = new Float32Array(samples.length + windowSize);
  paddedSamples.set(samples, windowSize / 2);
  const input = new Float64Array(windowSize);
  const output = new Float64Array(2 * windowSize);

  return Array.from({ length: Math.floor(samples.length / hopSize) + 1 }, (_, frameIndex) => {
    for (let index = 0; index < windowSize; index++) {
      input[index] = (window[index] ?? 0) * (paddedSamples[frameIndex * hopSize + index] ?? 0);
    }
    fft.realTransform(output, input);
    const magnitudes = allocateVector(windowSize / 2);
    for (let bin = 0; bin < magnitudes.length; bin++) {
      const real = output[2 * bin] ?? 0;
      const imaginary = output[2 * bin + 1] ?? 0;
      magnitudes[bin] = Math.sqrt(real * real + imaginary * imaginary);
    }
    return magnitudes;
  });
}

import { createLowPassFilter } from './signal';

const REVERB_DELAYS_MS = [29.7, 37.1, 41.1, 43.7, 53.3, 61.9];
const REVERB_FEEDBACK = 0.72;
const REVERB_GAIN = 0.05;
const PEAK_AMPLITUDE = 0.8;

/** Returns samples soft-clipped and filtered as by a guitar amplifier. */
export function applyOverdrive(samples: Float32Array, sampleRateHz: number): Float32Array {
  const filterCabinet = createLowPassFilter(2800, sampleRateHz);
  return samples.map((sample) => 0.55 * filterCabinet(Math.tanh(4 * sample)));
}

/** Returns samples mixed with a bank of damped comb filters. */
export function applyReverb(samples: Float32Array, sampleRateHz: number): Float32Array {
  const combs = REVERB_DELAYS_MS.map((delayMs) => ({
    buffer: new Float32Array(Math.round((delayMs / 1000) * sampleRateHz)),
    filterDamping: createLowPassFilter(3500, sampleRateHz),
  }));
  return samples.map((sample, index) => {
    let reflections = 0;
    for (const { buffer, filterDamping } of combs) {
      const delayedSample = buffer[index % buffer.length] ?? 0;
      buffer[index % buffer.length] = sample + REVERB_FEEDBACK * filterDamping(delayedSample);
      reflections += delayedSample;
    }
    return sample + REVERB_GAIN * reflections;
  });
}

export function normalizePeak(samples: Float32Array): Float32Array {
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return peak === 0 ? samples : samples.map((sample) => (sample * PEAK_AMPLITUDE) / peak);
}

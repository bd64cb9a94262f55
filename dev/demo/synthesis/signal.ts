/** Adds computeSample(timeSeconds) to the first durationSeconds of output. */
export function addSignal(
  output: Float32Array,
  durationSeconds: number,
  sampleRateHz: number,
  computeSample: (timeSeconds: number) => number,
): void {
  const sampleCount = Math.min(output.length, Math.round(durationSeconds * sampleRateHz));
  for (let index = 0; index < sampleCount; index++) {
    output[index] = (output[index] ?? 0) + computeSample(index / sampleRateHz);
  }
}

/** Returns a seeded generator of uniform values from -1 to 1. */
export function createNoiseGenerator(seed: number): () => number {
  let state = Math.round(seed);
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) | 0;
    return state / 2 ** 31;
  };
}

/** Returns a one-pole low-pass filter. */
export function createLowPassFilter(
  cutoffHz: number,
  sampleRateHz: number,
): (sample: number) => number {
  const coefficient = 1 - Math.exp((-2 * Math.PI * cutoffHz) / sampleRateHz);
  let state = 0;
  return (sample) => (state += coefficient * (sample - state));
}

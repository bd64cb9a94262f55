import { computeSum, createVector, scaleVector } from './vector';

const ZERO_CROSSING_COUNT = 8;
const PHASE_COUNT = 128;

/** Returns samples converted from sourceRateHz to targetRateHz with a polyphase windowed sinc. */
export function resampleAudio(
  samples: Float32Array,
  sourceRateHz: number,
  targetRateHz: number,
): Float32Array {
  if (sourceRateHz === targetRateHz) return samples;
  const step = sourceRateHz / targetRateHz;
  const cutoff = 0.9 / Math.max(1, step);
  const radius = Math.ceil(ZERO_CROSSING_COUNT / cutoff);
  const kernels = Array.from({ length: PHASE_COUNT }, (_, phase) => {
    const kernel = createVector(2 * radius, (tap) => {
      const angle = Math.PI * (tap + 1 - radius - phase / PHASE_COUNT);
      const sinc = angle === 0 ? 1 : Math.sin(angle * cutoff) / (angle * cutoff);
      return sinc * (1 + Math.cos(angle / radius));
    });
    return scaleVector(kernel, 1 / computeSum(kernel));
  });

  return createVector(Math.floor(samples.length / step), (index) => {
    const position = index * step;
    const kernel = kernels[Math.floor((position % 1) * PHASE_COUNT)] ?? [];
    const firstIndex = Math.floor(position) + 1 - radius;
    const tapCount = Math.min(kernel.length, samples.length - firstIndex);
    let sum = 0;
    for (let tap = Math.max(0, -firstIndex); tap < tapCount; tap++) {
      sum += (kernel[tap] ?? 0) * (samples[firstIndex + tap] ?? 0);
    }
    return sum;
  });
}

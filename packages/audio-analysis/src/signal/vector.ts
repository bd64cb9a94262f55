/** Operations on Float32Array. An index outside a vector reads as 0 throughout this package. */

const SLAB_BYTES = 65_536;
let slab = new ArrayBuffer(SLAB_BYTES);
let usedBytes = 0;

/** Returns zeros. Short vectors share a buffer, since allocating one each dominates the run time. */
export function allocateVector(length: number): Float32Array {
  const byteCount = length * Float32Array.BYTES_PER_ELEMENT;
  if (byteCount > SLAB_BYTES) return new Float32Array(length);
  if (usedBytes + byteCount > SLAB_BYTES) {
    slab = new ArrayBuffer(SLAB_BYTES);
    usedBytes = 0;
  }
  usedBytes += byteCount;
  return new Float32Array(slab, usedBytes - byteCount, length);
}

export function copyVector(values: ArrayLike<number>): Float32Array {
  const vector = allocateVector(values.length);
  vector.set(values);
  return vector;
}

export function createVector(length: number, getValue: (index: number) => number): Float32Array {
  const vector = allocateVector(length);
  for (let index = 0; index < length; index++) vector[index] = getValue(index);
  return vector;
}

export function mapVector(vector: Float32Array, mapValue: (value: number) => number): Float32Array {
  const result = allocateVector(vector.length);
  for (let index = 0; index < vector.length; index++) result[index] = mapValue(vector[index] ?? 0);
  return result;
}

export function computeSum(vector: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < vector.length; index++) sum += vector[index] ?? 0;
  return sum;
}

/** Unrolled by four, since the networks spend most of their time here. */
export function computeDotProduct(left: Float32Array, right: Float32Array): number {
  const { length } = left;
  let sum = 0;
  let index = 0;
  for (; index < length - 3; index += 4) {
    sum +=
      (left[index] ?? 0) * (right[index] ?? 0) +
      (left[index + 1] ?? 0) * (right[index + 1] ?? 0) +
      (left[index + 2] ?? 0) * (right[index + 2] ?? 0) +
      (left[index + 3] ?? 0) * (right[index + 3] ?? 0);
  }
  for (; index < length; index++) sum += (left[index] ?? 0) * (right[index] ?? 0);
  return sum;
}

export function computeNorm(vector: Float32Array): number {
  return Math.sqrt(computeDotProduct(vector, vector));
}

/** Adds source × scale to target in place and returns target. */
export function addScaled(target: Float32Array, source: Float32Array, scale: number): Float32Array {
  for (let index = 0; index < target.length; index++) {
    target[index] = (target[index] ?? 0) + scale * (source[index] ?? 0);
  }
  return target;
}

export function scaleVector(vector: Float32Array, scale: number): Float32Array {
  return addScaled(allocateVector(vector.length), vector, scale);
}

const MIN_NORM = 1e-3;

/** Returns vector scaled to unit length. A vector shorter than MIN_NORM stays near zero. */
export function normalizeVector(vector: Float32Array): Float32Array {
  return scaleVector(vector, 1 / Math.max(MIN_NORM, computeNorm(vector)));
}

/** Returns the first index of the largest value, or 0 when values is empty. */
export function findMaximumIndex(values: ArrayLike<number>): number {
  let maximumIndex = 0;
  for (let index = 1; index < values.length; index++) {
    if ((values[index] ?? 0) > (values[maximumIndex] ?? 0)) maximumIndex = index;
  }
  return maximumIndex;
}

export function findMaximum(vector: Float32Array): number {
  let maximum = vector[0] ?? 0;
  for (let index = 1; index < vector.length; index++) {
    const value = vector[index] ?? 0;
    if (value > maximum) maximum = value;
  }
  return maximum;
}

/** A rank of 1 selects the maximum. */
export function findNthLargest(vector: Float32Array, rank: number): number {
  return vector.toSorted().at(-rank) ?? 0;
}

/** quantile is in the range 0–1. */
export function computeQuantile(vector: Float32Array, quantile: number): number {
  return vector.toSorted()[Math.round(quantile * (vector.length - 1))] ?? 0;
}

/** Returns the mean of the values within radius of each index; the window shrinks at both ends. */
function computeMovingAverage(vector: Float32Array, radius: number): Float32Array {
  let sum = computeSum(vector.subarray(0, radius));
  return createVector(vector.length, (index) => {
    sum += (vector[index + radius] ?? 0) - (index > radius ? (vector[index - radius - 1] ?? 0) : 0);
    return sum / (Math.min(vector.length, index + radius + 1) - Math.max(0, index - radius));
  });
}

/** Returns what exceeds `share` of the moving average, which keeps the peaks of vector. */
export function subtractBackground(vector: Float32Array, radius: number, share = 1): Float32Array {
  const background = computeMovingAverage(vector, radius);
  for (let index = 0; index < vector.length; index++) {
    background[index] = Math.max(0, (vector[index] ?? 0) - share * (background[index] ?? 0));
  }
  return background;
}

/** Returns each value as a multiple of the moving average, or of minBackground if that is higher. */
export function divideByBackground(
  vector: Float32Array,
  radius: number,
  minBackground: number,
): Float32Array {
  const background = computeMovingAverage(vector, radius);
  return createVector(
    vector.length,
    (index) => (vector[index] ?? 0) / Math.max(minBackground, background[index] ?? 0),
  );
}

export function computeSigmoid(logOdds: number): number {
  return 1 / (1 + Math.exp(-logOdds));
}

export function computeLogSoftmax(logits: Float32Array): Float32Array {
  const maximum = findMaximum(logits);
  const logSum = Math.log(logits.reduce((sum, logit) => sum + Math.exp(logit - maximum), 0));
  return mapVector(logits, (logit) => logit - maximum - logSum);
}

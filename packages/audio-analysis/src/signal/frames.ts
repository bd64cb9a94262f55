import { addScaled, allocateVector, copyVector } from './vector';

/** Vectors of equal length, evenly spaced in time. */
export type Frames = readonly Float32Array[];

/** Returns frames[index], with index clamped to the first and last frame. */
export function getFrame(frames: Frames, index: number): Float32Array {
  const frame = frames[Math.max(0, Math.min(frames.length - 1, index))];
  if (!frame) throw new RangeError(`frames (length ${frames.length}) has no index ${index}`);
  return frame;
}

/** Returns the element-wise mean of the frames from startIndex up to, not including, endIndex. */
export function computeMeanFrame(
  frames: Frames,
  startIndex: number,
  endIndex: number,
): Float32Array {
  const mean = allocateVector(getFrame(frames, 0).length);
  for (let index = startIndex; index < endIndex; index++) {
    addScaled(mean, getFrame(frames, index), 1 / (endIndex - startIndex));
  }
  return mean;
}

/** Returns the element-wise maximum of the frames from startIndex up to, not including, endIndex. */
export function computeMaximumFrame(
  frames: Frames,
  startIndex: number,
  endIndex: number,
): Float32Array {
  const maximum = copyVector(getFrame(frames, startIndex));
  for (let index = startIndex + 1; index < endIndex; index++) {
    const frame = getFrame(frames, index);
    for (let bin = 0; bin < frame.length; bin++) {
      maximum[bin] = Math.max(maximum[bin] ?? 0, frame[bin] ?? 0);
    }
  }
  return maximum;
}

/** Returns the element-wise sum of the frames before each index from 0 to frames.length. */
export function listPrefixSums(frames: Frames): Frames {
  const sum = allocateVector(getFrame(frames, 0).length);
  return [copyVector(sum), ...frames.map((frame) => copyVector(addScaled(sum, frame, 1)))];
}

/** Returns a function that sums the frames from startIndex up to endIndex, in constant time. */
export function createRangeSummer(
  frames: Frames,
): (startIndex: number, endIndex: number) => Float32Array {
  const prefixSums = listPrefixSums(frames);
  return (startIndex, endIndex) =>
    addScaled(copyVector(getFrame(prefixSums, endIndex)), getFrame(prefixSums, startIndex), -1);
}

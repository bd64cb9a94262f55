import { createVector } from '../signal/vector';

/** A triad index is 2 × rootPitchClass, plus 1 for a minor triad. */
export const TRIAD_COUNT = 24;

const ROOT_NAMES = ['C', 'C#', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'Ab', 'A', 'Bb', 'B'];

export function getTriadIndex(rootPitchClass: number, isMinor: boolean): number {
  return 2 * (rootPitchClass % 12) + Number(isMinor);
}

export function getRootPitchClass(triadIndex: number): number {
  return Math.floor(triadIndex / 2);
}

export function isMinorTriad(triadIndex: number): boolean {
  return triadIndex % 2 === 1;
}

/** Returns the triad with the same root and the other third. */
export function getParallelTriad(triadIndex: number): number {
  return triadIndex ^ 1;
}

export function getThirdPitchClass(triadIndex: number): number {
  return (getRootPitchClass(triadIndex) + (isMinorTriad(triadIndex) ? 3 : 4)) % 12;
}

/** Returns the dot product of pitchClassLevels with each triad's unit-length template. */
export function matchTriadTemplates(pitchClassLevels: Float32Array): Float32Array {
  return createVector(TRIAD_COUNT, (triadIndex) => {
    const root = getRootPitchClass(triadIndex);
    const sum =
      (pitchClassLevels[root] ?? 0) +
      (pitchClassLevels[getThirdPitchClass(triadIndex)] ?? 0) +
      (pitchClassLevels[(root + 7) % 12] ?? 0);
    return sum / Math.sqrt(3);
  });
}

export function formatChord(rootPitchClass: number, suffix: string): string {
  return `${ROOT_NAMES[rootPitchClass]}${suffix}`;
}

/** Returns the triad's chord symbol, or its root followed by suffix. */
export function formatTriad(
  triadIndex: number,
  suffix = isMinorTriad(triadIndex) ? 'm' : '',
): string {
  return formatChord(getRootPitchClass(triadIndex), suffix);
}

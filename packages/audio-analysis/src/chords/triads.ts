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

/** Returns the triad's chord symbol, or its root followed by suffix. */
export function formatTriad(
  triadIndex: number,
  suffix = isMinorTriad(triadIndex) ? 'm' : '',
): string {
  return `${ROOT_NAMES[getRootPitchClass(triadIndex)]}${suffix}`;
}

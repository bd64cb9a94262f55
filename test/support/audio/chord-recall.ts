import { type Chord, parseChordSymbol } from '@riffcue/music';

export interface ChordSpan {
  startMs: number;
  endMs: number;
  chord: string;
}

export interface ChordResult {
  expectedSpans: readonly ChordSpan[];
  /** Each mark holds until the next one. */
  marks: readonly { atMs: number; chord: string }[];
}

type ChordComparator = (expected: Chord, actual: Chord) => boolean;

/** A seventh matches its triad. A sus or power chord matches neither major nor minor. */
export const hasSameTriad: ChordComparator = (expected, actual) =>
  expected.rootPitchClass === actual.rootPitchClass && expected.quality === actual.quality;

export const hasSameName: ChordComparator = (expected, actual) =>
  expected.rootPitchClass === actual.rootPitchClass && expected.suffix === actual.suffix;

/** Returns the share of the expected spans' time in which the active mark matches. */
export function computeChordRecall(
  results: readonly ChordResult[],
  isMatch: ChordComparator,
): number {
  let matchedMs = 0;
  let totalMs = 0;
  for (const { expectedSpans, marks } of results) {
    for (const { startMs, endMs, chord } of expectedSpans) {
      totalMs += endMs - startMs;
      const expected = parseChordSymbol(chord);
      marks.forEach((mark, index) => {
        const overlapMs =
          Math.min(endMs, marks[index + 1]?.atMs ?? Infinity) - Math.max(startMs, mark.atMs);
        const actual = overlapMs > 0 && parseChordSymbol(mark.chord);
        if (expected && actual && isMatch(expected, actual)) matchedMs += overlapMs;
      });
    }
  }
  return matchedMs / totalMs;
}

import { MAX_STRING_COUNT, MIN_STRING_COUNT } from '../../instruments/string-notes';
import { listAscendingIntervals } from '../../pitch';
import { isNoteLabel, type StaffRow } from '../staff-row';

/** A guitar, a bass or a ukulele in any key, also with a dropped lowest string. */
const COMMON_INTERVALS_PATTERN = /^(?:[57]5{2,}(?:45)?|545)$/;

/** Returns the semitones between the labels of rows from the bottom, such as `555` for a bass. */
export function formatIntervals(rows: readonly StaffRow[]): string {
  const labels = rows.map(({ label }) => label).reverse();
  return labels.every(isNoteLabel) ? listAscendingIntervals(labels).join('') : '';
}

/** Returns the first row of each staff when all of rows form staves in common tunings. */
export function findStaffStarts(rows: readonly StaffRow[]): StaffRow[] {
  const startsByIndex = new Map<number, StaffRow[]>([[rows.length, []]]);
  for (const [index, row] of [...rows.entries()].reverse()) {
    // The largest match is kept, since a staff can start with the intervals of a smaller one.
    for (let stringCount = MIN_STRING_COUNT; stringCount <= MAX_STRING_COUNT; stringCount += 1) {
      const lowerStarts = startsByIndex.get(index + stringCount);
      if (!lowerStarts) continue;
      const intervals = formatIntervals(rows.slice(index, index + stringCount));
      if (COMMON_INTERVALS_PATTERN.test(intervals)) startsByIndex.set(index, [row, ...lowerStarts]);
    }
  }
  return startsByIndex.get(0) ?? [];
}

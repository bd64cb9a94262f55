import { countCharacters } from '../count-characters';
import { hasOpeningBar, type StaffRow } from '../staff-row';

const MAX_WIDTH_DIFFERENCE = 3;
/** The labels of common staves, from either side. */
const LABEL_SEQUENCES = [
  'e B G D A E',
  'e B G D A D',
  'eb Bb Gb Db Ab Eb',
  'e B G D A E B',
  'G D A E',
  'Gb Db Ab Eb',
  'G D A E B',
  'A E C G',
  '1 2 3 4',
  '1 2 3 4 5 6',
].flatMap((text) => [text.split(' '), text.split(' ').reverse()]);

/** Returns the common labels that rows spell once or several times. An empty label matches any. */
export function findLabelSequence(rows: readonly StaffRow[]): string[] | undefined {
  return LABEL_SEQUENCES.find(
    (labels) =>
      rows.length % labels.length === 0 &&
      rows.every(
        ({ label }, index) =>
          label === '' || label.toLowerCase() === labels[index % labels.length]?.toLowerCase(),
      ),
  );
}

function countClosingBars(row: StaffRow): number {
  return countCharacters(row.body, '|') - Number(hasOpeningBar(row));
}

/** True when two rows have the same bars and about the same width, which long dashes conceal. */
export function hasSameLayout(left: StaffRow, right: StaffRow): boolean {
  const widthDifference = Math.abs(left.body.trim().length - right.body.trim().length);
  return (
    countClosingBars(left) === countClosingBars(right) &&
    (widthDifference <= MAX_WIDTH_DIFFERENCE ||
      [left, right].every(({ body }) => /[–—]/.test(body)))
  );
}

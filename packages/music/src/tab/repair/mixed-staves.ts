import { isDrumStaff } from './drum-rows';
import { hasStandardLabels } from '../staff-groups';
import { isStringLabel, type StaffRow } from '../staff-row';

/** A guitar before a bass, whose labels are the guitar's last four. */
const STANDARD_STRING_COUNTS = [6, 4];

/** A string's label on adjacentRow would make it a further string of the staff beside it. */
function isAdjacentDrumStaff(rows: StaffRow[], adjacentRow: StaffRow | undefined): boolean {
  const hitRowCount = rows.filter(({ body }) => /[xo]/i.test(body)).length;
  return hitRowCount > 1 && !isStringLabel(adjacentRow?.label ?? '') && isDrumStaff(rows);
}

/** Splits the staves of two instruments that follow each other without a blank line. */
export function splitMixedStaves(rows: StaffRow[]): StaffRow[][] {
  for (const stringCount of STANDARD_STRING_COUNTS) {
    for (const splitIndex of [stringCount, rows.length - stringCount]) {
      if (splitIndex <= 0 || splitIndex >= rows.length) continue;
      const upperRows = rows.slice(0, splitIndex);
      const lowerRows = rows.slice(splitIndex);
      const isBoundary = hasStandardLabels(upperRows)
        ? hasStandardLabels(lowerRows) || isAdjacentDrumStaff(lowerRows, lowerRows[0])
        : hasStandardLabels(lowerRows) && isAdjacentDrumStaff(upperRows, rows[splitIndex - 1]);
      if (isBoundary) return [upperRows, lowerRows];
    }
  }
  return [rows];
}
